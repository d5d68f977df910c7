import { screen } from '@testing-library/react-native';
import { enterText, press } from '../../support/interactions.js';
import {
  findButton,
  launchEditor,
  launchJournal,
  listStoredEntries,
  saveNote,
} from '../../support/journalScreens.js';
import { setUpApiServer } from '../../support/setUpApiServer.js';

const server = setUpApiServer();

const LOCKED_ROW = 'Reflective prompts with Ritu Plus';

async function findShownPrompt({ account }) {
  await screen.findByText('A prompt for this phase');
  const { items } = await account.request('GET', '/v1/prompts');
  return items.find(prompt => screen.queryByText(prompt.text));
}

describe('with Ritu Plus', () => {
  const plan = 'active';

  test('shows a prompt for the phase of the entry, not of today', async () => {
    const phone = await launchJournal(server, {
      plan,
      entries: [{ entryDate: '2026-03-02', mood: 3 }],
    });

    await press(/^Monday 2 March/);

    expect((await findShownPrompt(phone)).phase).toBe('menstrual');
  });

  test('shows another prompt of the same phase on request', async () => {
    const phone = await launchEditor(server, { plan });
    const firstPrompt = await findShownPrompt(phone);

    await press('Another prompt');

    const secondPrompt = await findShownPrompt(phone);
    expect(secondPrompt.id).not.toBe(firstPrompt.id);
    expect(secondPrompt.phase).toBe('follicular');
  });

  test('stores the prompt with the text that answers it', async () => {
    const phone = await launchEditor(server, { plan });
    const { id, text } = await findShownPrompt(phone);

    await enterText('Your note', 'The herb garden.');
    await saveNote();

    expect(await listStoredEntries(phone)).toMatchObject([{ promptId: id, promptText: text }]);
  });

  test('stores no prompt with a mood alone', async () => {
    const phone = await launchEditor(server, { plan });

    await press('Another prompt');
    await press('Good', 'radio');
    await saveNote();

    expect(await listStoredEntries(phone)).toMatchObject([{ promptId: null, promptText: null }]);
  });

  test('adds no prompt to an earlier text that is being revised', async () => {
    const phone = await launchJournal(server, {
      plan,
      entries: [{ entryDate: '2026-03-10', text: 'Ligther.' }],
    });
    await press(/Ligther/);
    await findShownPrompt(phone);

    await enterText('Your note', 'Lighter.');
    await saveNote();

    expect(await listStoredEntries(phone)).toMatchObject([{ text: 'Lighter.', promptId: null }]);
  });
});

test('the locked row opens the Paywall, and the text is still there afterwards', async () => {
  await launchEditor(server);
  await enterText('Your note', 'Half a thought');

  await press(LOCKED_ROW);
  await findButton(/^Restore/);
  await press('Close');

  expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('Half a thought');
});

describe('with a lapsed plan', () => {
  const plan = 'expired';

  test('locks prompts in a new note', async () => {
    await launchEditor(server, { plan });

    expect(await findButton(LOCKED_ROW)).toBeOnTheScreen();
  });

  test('shows the prompt of an old entry, and offers no other', async () => {
    const entry = {
      entryDate: '2026-03-10',
      text: 'Tea.',
      promptId: 'p',
      promptText: 'What helped?',
    };
    await launchJournal(server, { plan, entries: [entry] });

    await press(/Tea/);

    expect(await screen.findByText('What helped?')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Another prompt' })).not.toBeOnTheScreen();
  });
});
