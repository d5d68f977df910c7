import { screen, waitFor } from '@testing-library/react-native';
import { createRecord, openConsole } from '../../support/editorConsole.js';
import { enterText, openTab, press } from '../../support/interactions.js';
import { launchSignedIn } from '../../support/launchApp.js';
import { setUpApiServer } from '../../support/setUpApiServer.js';

const server = setUpApiServer();

test('a member has no link to the console', async () => {
  await launchSignedIn(server);
  await press('Profile');

  await screen.findByRole('heading', { name: 'Profile' });
  expect(screen.queryByText('Editor console')).toBeNull();
});

test('search narrows the list', async () => {
  await openConsole(server, 'practices');
  await screen.findByText('A fresh page');

  await enterText('Search practices', 'wring');

  expect(await screen.findByText('Wring out the day')).toBeOnTheScreen();
  expect(screen.queryByText('A fresh page')).toBeNull();
});

test('the status filter leaves out records of another status', async () => {
  const draft = await createRecord(server, 'prompts');
  const publishedPrompt = await createRecord(server, 'prompts', { status: 'published' });
  await openConsole(server, 'prompts');
  await screen.findByText(publishedPrompt.name);

  await press('Draft', 'radio');

  await waitFor(() => expect(screen.queryByText(publishedPrompt.name)).toBeNull());
  expect(await screen.findByText(draft.name)).toBeOnTheScreen();
});

test('an empty search offers to clear the filters', async () => {
  await openConsole(server, 'practices');
  await enterText('Search practices', 'no such title');

  await press('Clear filters');

  expect(await screen.findByText('A fresh page')).toBeOnTheScreen();
});

test('a list that cannot load offline shows a retry', async () => {
  const phone = await openConsole(server, 'practices');
  await phone.setOnline(false);

  await openTab('Hints');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a revoked editor is told so', async () => {
  const { account } = await openConsole(server, 'practices');
  await server.query('UPDATE users SET is_editor = false WHERE id = ?', [account.user.id]);

  await openTab('Hints');

  expect(await screen.findByText('This is for editors')).toBeOnTheScreen();
});

test('coverage shows the free count of a phase and energy', async () => {
  const { account } = await openConsole(server, 'practices');
  const [{ freeCount }] = (await account.request('GET', '/v1/editor/coverage')).items;

  await press(/^Coverage/);

  expect(
    await screen.findByLabelText(`Menstrual, low energy: ${freeCount} free practices`)
  ).toBeOnTheScreen();
});
