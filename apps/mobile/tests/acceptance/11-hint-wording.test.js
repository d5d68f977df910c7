import { screen } from '@testing-library/react-native';
import { findRecords, openConsole } from '../support/editorConsole.js';
import { enterText, press } from '../support/interactions.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

test('a hint containing "disease" saves with a warning that blocks publishing', async () => {
  const phone = await openConsole(server, 'hints');
  await press('New hint');
  await enterText('Text', 'Tiredness is not a disease. Take today slowly.');

  await press('Save draft');

  await screen.findByText('Draft saved');
  expect(
    await screen.findByText('“disease” is on the blocked list. Reword it to publish.')
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  const [hint] = await findRecords(phone, 'hints', 'disease');
  expect(hint.status).toBe('draft');
  await expect(
    phone.account.request('PATCH', `/v1/editor/hints/${hint.id}`, { status: 'published' })
  ).rejects.toMatchObject({ response: { status: 422 } });
});
