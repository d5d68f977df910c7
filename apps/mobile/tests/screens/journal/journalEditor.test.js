import { screen, waitFor } from '@testing-library/react-native';
import { enterText, openTab, press } from '../../support/interactions.js';
import {
  findButton,
  launchEditor,
  launchJournal,
  listStoredEntries,
  openStoredJournal,
  saveNote,
  waitForEditorToClose,
} from '../../support/journalScreens.js';
import { setUpApiServer } from '../../support/setUpApiServer.js';

const server = setUpApiServer();

async function launchSavedEntry() {
  const phone = await launchJournal(server, {
    entries: [{ entryDate: '2026-03-10', text: 'Lighter.' }],
  });
  await press(/Lighter/);
  return phone;
}

const listStoredDrafts = phone => openStoredJournal(phone).listDrafts();

function waitForDraft(phone, text) {
  return waitFor(async () => expect(await listStoredDrafts(phone)).toMatchObject([{ text }]));
}

function failJournalWrites({ adapters }, methodName) {
  const write = adapters.storage[methodName];
  return jest
    .spyOn(adapters.storage, methodName)
    .mockImplementation((keys, value) =>
      String(keys).includes('/journal/')
        ? Promise.reject(new Error('disk full'))
        : write(keys, value)
    );
}

describe('saving', () => {
  test('stores a mood alone, offline', async () => {
    const phone = await launchEditor(server);
    await phone.setOnline(false);

    await press('Tender', 'radio');
    await saveNote();

    expect(await listStoredEntries(phone)).toMatchObject([
      { entryDate: '2026-03-11', mood: 2, text: '' },
    ]);
  });

  test('stores tags from behind "More"', async () => {
    const phone = await launchEditor(server);

    await press('Calm', 'checkbox');
    await press('More tags');
    await press('Grateful', 'checkbox');
    await saveNote();

    expect(await listStoredEntries(phone)).toMatchObject([{ tags: ['Calm', 'Grateful'] }]);
  });

  test('explains an empty note', async () => {
    await launchEditor(server);

    await press('Save');

    expect(screen.getByText('Choose a mood or write one word, then save.')).toBeOnTheScreen();
  });

  test('refuses 5,001 characters and cuts none', async () => {
    await launchEditor(server);

    await enterText('Your note', 'a'.repeat(5001));
    await press('Save');

    expect(screen.getByText(/A note can hold 5,000 characters/)).toBeOnTheScreen();
    expect(screen.getByText('5,001 / 5,000')).toBeOnTheScreen();
  });

  test('keeps the text after a failed write, for another try', async () => {
    const phone = await launchEditor(server);
    const setItem = failJournalWrites(phone, 'setItem');
    await enterText('Your note', 'Lighter.');
    await press('Save');
    await screen.findByText(/Your note was not saved/);
    setItem.mockRestore();

    await saveNote();

    expect(await listStoredEntries(phone)).toMatchObject([{ text: 'Lighter.' }]);
  });

  test('shows an edit in the list', async () => {
    await launchSavedEntry();

    await enterText('Your note', 'Much lighter.');
    await saveNote();

    expect(await findButton(/^Yesterday.*Much lighter/)).toBeOnTheScreen();
  });

  test('keeps the date on which the note was begun, past midnight', async () => {
    const phone = await launchEditor(server);
    await enterText('Your note', 'Late.');
    phone.setTime('2026-03-12T00:05:00Z');
    await phone.setAppState('active');

    await saveNote();

    expect(await listStoredEntries(phone)).toMatchObject([
      { entryDate: '2026-03-11', text: 'Late.' },
    ]);
  });
});

describe('drafts', () => {
  test('are stored after a pause in typing', async () => {
    const phone = await launchEditor(server);

    await enterText('Your note', 'Half a thought');

    await waitForDraft(phone, 'Half a thought');
  });

  test('are stored at once when the app leaves the foreground', async () => {
    const phone = await launchEditor(server);
    await enterText('Your note', 'Half a thought');

    await phone.setAppState('background');

    expect(await listStoredDrafts(phone)).toMatchObject([{ text: 'Half a thought' }]);
  });

  test('resume from the Journal after a restart on a later day', async () => {
    const phone = await launchEditor(server);
    await enterText('Your note', 'Half a thought');
    phone.setTime('2026-03-12T09:00:00Z');
    await phone.restart();

    await openTab('Journal');
    await press('Draft · Yesterday, Half a thought');

    expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('Half a thought');
  });

  test('resume in the next new note of the same day', async () => {
    await launchEditor(server);
    await enterText('Your note', 'Half a thought');
    await press('Close');
    await press('Keep as a draft');
    await waitForEditorToClose();

    await press('Write a note');

    expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('Half a thought');
  });

  test('are removed when the text is cleared', async () => {
    const phone = await launchEditor(server);
    await enterText('Your note', 'Half a thought');
    await waitForDraft(phone, 'Half a thought');

    await enterText('Your note', '');

    await waitFor(async () => expect(await listStoredDrafts(phone)).toEqual([]));
  });

  test('say when they cannot be stored', async () => {
    const phone = await launchEditor(server);
    failJournalWrites(phone, 'setItem');

    await enterText('Your note', 'Half a thought');

    expect(await screen.findByText(/Your draft is not being kept/)).toBeOnTheScreen();
  });
});

describe('closing', () => {
  test('asks nothing without changes', async () => {
    await launchSavedEntry();
    await screen.findByLabelText('Your note');

    await press('Close');

    expect(await findButton(/Lighter/)).toBeOnTheScreen();
  });

  test('discards changes and keeps the saved entry', async () => {
    const phone = await launchSavedEntry();
    await enterText('Your note', 'Heavier.');
    await waitForDraft(phone, 'Heavier.');

    await press('Close');
    await press('Discard changes');

    await waitForEditorToClose();
    expect(await listStoredDrafts(phone)).toEqual([]);
    expect(await listStoredEntries(phone)).toMatchObject([{ text: 'Lighter.' }]);
  });

  test('stays open when the draft cannot be kept', async () => {
    const phone = await launchEditor(server);
    failJournalWrites(phone, 'setItem');
    await enterText('Your note', 'Half a thought');

    await press('Close');
    await press('Keep as a draft');

    await screen.findByText(/Your note was not saved/);
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Half a thought');
  });
});

describe('deleting', () => {
  test('keeps the entry when the question is declined', async () => {
    const phone = await launchSavedEntry();

    await press('Delete note');
    await press('Keep');

    expect(await listStoredEntries(phone)).toHaveLength(1);
  });

  test('removes the entry after a confirmation', async () => {
    await launchSavedEntry();

    await press('Delete note');
    await press('Delete');

    expect(await screen.findByText('Your first note can be one word.')).toBeOnTheScreen();
  });

  test('says when it failed', async () => {
    const phone = await launchSavedEntry();
    failJournalWrites(phone, 'multiRemove');

    await press('Delete note');
    await press('Delete');

    expect(await screen.findByText(/Your note was not deleted/)).toBeOnTheScreen();
  });
});
