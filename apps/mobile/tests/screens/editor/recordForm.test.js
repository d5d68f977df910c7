import { screen, waitFor } from '@testing-library/react-native';
import { createRecord, findRecords, openConsole, openRecord } from '../../support/editorConsole.js';
import { enterText, press } from '../../support/interactions.js';
import { setUpApiServer } from '../../support/setUpApiServer.js';

const server = setUpApiServer();

async function openHint(overrides) {
  const hint = await createRecord(server, 'hints', overrides);
  return { hint, phone: await openRecord(server, hint) };
}

test('a new prompt is published and appears in the list', async () => {
  await openConsole(server, 'prompts');
  await press('New prompt');
  await press('Luteal', 'radio');
  await enterText('Text', 'What felt easy today?');

  await press('Publish');
  await screen.findByText('Published for members');
  await press('Back');

  expect(await screen.findByRole('button', { name: 'What felt easy today?' })).toBeOnTheScreen();
});

test('rewording a blocked term enables publishing again', async () => {
  const { hint } = await openHint();
  await enterText('Text', 'A cure for tiredness');
  await screen.findByText(/“cure” is on the blocked list/);

  await enterText('Text', 'A pause for tiredness');
  await press('Publish');

  await screen.findByText('Published for members');
  expect(await hint.read()).toMatchObject({ text: 'A pause for tiredness', status: 'published' });
});

test('unpublishing keeps the record as a draft', async () => {
  const { hint } = await openHint({ status: 'published' });

  await press('Unpublish');

  await screen.findByText('Unpublished and kept as a draft');
  expect((await hint.read()).status).toBe('draft');
});

test('text over the limit shows its error and is kept', async () => {
  await openHint();
  await enterText('Text', 'a'.repeat(161));

  await press('Save draft');

  expect(await screen.findByText('Shorten this to 160 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('a'.repeat(161));
});

test('a duplicate is a new draft and leaves the original unchanged', async () => {
  const { hint, phone } = await openHint({ status: 'published' });

  await press('Duplicate');
  await press('Save draft');

  await screen.findByText('Draft saved');
  const records = await findRecords(phone, 'hints', hint.name);
  expect(records.map(record => record.status)).toEqual(['draft', 'published']);
});

test('leaving with unsaved changes asks first', async () => {
  await openHint();
  await enterText('Text', 'Half a thought');

  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Half a thought');
});

test('a save that fails offline says so and keeps the text', async () => {
  const { phone } = await openHint();
  await enterText('Text', 'Written on a train');
  await phone.setOnline(false);

  await press('Save draft');

  expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Written on a train');
});

test('text typed during a save still counts as unsaved', async () => {
  const { phone } = await openHint();
  await enterText('Text', 'First');
  let releaseRequest;
  phone.network.intercept(async (config, send) => {
    if (config.method === 'patch') await new Promise(resolve => (releaseRequest = resolve));
    return send(config);
  });

  await press('Save draft');
  await enterText('Text', 'First and second');
  releaseRequest();
  await screen.findByText('Draft saved');
  await press('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

describe('after another editor has saved', () => {
  async function saveIntoConflict() {
    const { hint, phone } = await openHint();
    await enterText('Text', 'My text');
    await hint.update({ text: 'Their text' });
    // Returning to the app refetches the record, which must not hide the conflict.
    await phone.setAppState('background');
    await phone.setAppState('active');
    await press('Save draft');
    await screen.findByText('Another editor saved first');
    return hint;
  }

  test('the save is refused and the form keeps its text', async () => {
    const hint = await saveIntoConflict();

    await press('Keep editing');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('My text');
    expect((await hint.read()).text).toBe('Their text');
  });

  test('the editor can replace the other version', async () => {
    const hint = await saveIntoConflict();

    await press('Replace it with mine');

    await screen.findByText('Draft saved');
    expect((await hint.read()).text).toBe('My text');
  });

  test('the editor can load the other version', async () => {
    await saveIntoConflict();

    await press('Discard mine and use theirs');

    await waitFor(() => expect(screen.getByLabelText('Text')).toHaveDisplayValue('Their text'));
  });
});
