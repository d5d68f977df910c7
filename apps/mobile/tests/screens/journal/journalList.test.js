import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from '../../../src/domain/dates.js';
import { enterText, press } from '../../support/interactions.js';
import { damageEntry, removeJournalKey } from '../../support/journal.js';
import {
  findButton,
  launchJournal,
  listStoredEntries,
  openStoredJournal,
  saveNote,
} from '../../support/journalScreens.js';
import { setUpApiServer } from '../../support/setUpApiServer.js';

const server = setUpApiServer();

const entries = [
  { entryDate: '2026-03-10', mood: 5, text: 'Walked to the ridge.' },
  { entryDate: '2026-03-02', mood: 3, tags: ['Tired'], text: 'Tea, early night.' },
  { entryDate: '2025-12-24', text: 'A walk in the snow.' },
];

const getListedTexts = () => screen.getByTestId('journal-list').props.data.map(entry => entry.text);

describe('list', () => {
  test('shows date, cycle day, text, tags and mood, newest first', async () => {
    await launchJournal(server, { entries });

    const cards = await screen.findAllByRole('button', { name: /ridge|night|snow/ });

    expect(cards.map(card => card.props.accessibilityLabel)).toEqual([
      'Yesterday, Day 10 · Follicular, Walked to the ridge., Bright',
      'Monday 2 March, Day 2 · Menstrual, Tea, early night., Tired, Okay',
      '24 December 2025, A walk in the snow.',
    ]);
  });

  test('groups entries by month', async () => {
    await launchJournal(server, { entries });

    const headings = await screen.findAllByRole('heading', { name: /^(March|December 2025)$/ });

    expect(headings.map(heading => heading.props.children)).toEqual(['March', 'December 2025']);
  });

  test('loads older entries at the end of the list', async () => {
    const dailyEntries = Array.from({ length: 25 }, (_, index) => ({
      entryDate: addDays('2026-03-10', -index),
      text: `Note ${index}`,
    }));
    await launchJournal(server, { entries: dailyEntries });
    await screen.findByText('Note 0');
    expect(getListedTexts()).toHaveLength(20);

    await act(async () => fireEvent(screen.getByTestId('journal-list'), 'endReached'));

    await waitFor(() => expect(getListedTexts()).toEqual(dailyEntries.map(({ text }) => text)));
  });
});

describe('search', () => {
  test('shows only the matching entries', async () => {
    await launchJournal(server, { entries });

    await enterText('Search your notes', 'WALK');

    await waitFor(() =>
      expect(getListedTexts()).toEqual(['Walked to the ridge.', 'A walk in the snow.'])
    );
  });

  test('says when nothing matches', async () => {
    await launchJournal(server, { entries });

    await enterText('Search your notes', 'harbour');

    expect(await screen.findByText('No notes match')).toBeOnTheScreen();
  });

  test('drops an entry that no longer matches after an edit', async () => {
    await launchJournal(server, { entries });
    await enterText('Search your notes', 'ridge');
    await press(/ridge/);

    await enterText('Your note', 'Stayed home.');
    await saveNote();

    expect(await screen.findByText('No notes match')).toBeOnTheScreen();
  });
});

describe('when the keystore throws', () => {
  test('shows the entries after a retry', async () => {
    let isLocked = true;
    await launchJournal(server, {
      entries,
      beforeLaunch({ adapters: { secureStorage } }) {
        const { getItem } = secureStorage;
        secureStorage.getItem = name =>
          isLocked && name.endsWith('journalKey')
            ? Promise.reject(new Error('locked'))
            : getItem(name);
      },
    });
    await screen.findByText('Your journal did not open');
    isLocked = false;

    await press('Try again');

    expect(await screen.findByText('Walked to the ridge.')).toBeOnTheScreen();
  });
});

describe('when the key is lost', () => {
  const beforeLaunch = ({ adapters, account }) => removeJournalKey(adapters, account.user.id);

  test('says that the old entries cannot be read, beside a new entry', async () => {
    await launchJournal(server, { entries, beforeLaunch });

    await press('Write a note');
    await enterText('Your note', 'Starting again.');
    await saveNote();

    expect(await findButton(/Starting again/)).toBeOnTheScreen();
    expect(screen.getByText('3 older notes cannot be read')).toBeOnTheScreen();
  });

  test('removes the old entries after a confirmation', async () => {
    const phone = await launchJournal(server, { entries, beforeLaunch });

    await press('Remove unreadable notes');
    await press('Remove');

    await waitFor(() => expect(screen.queryByText(/older notes cannot/)).not.toBeOnTheScreen());
    expect(await openStoredJournal(phone).countEntries()).toBe(0);
  });
});

describe('when one entry is damaged', () => {
  const beforeLaunch = ({ adapters }, [newestEntry]) => damageEntry(adapters, newestEntry.id);

  test('marks that entry only', async () => {
    await launchJournal(server, { entries, beforeLaunch });

    expect(await findButton(/^Yesterday.*This note cannot be read$/)).toBeOnTheScreen();
    expect(screen.getByText('Tea, early night.')).toBeOnTheScreen();
  });

  test('offers no editing', async () => {
    await launchJournal(server, { entries, beforeLaunch });

    await press(/cannot be read/);

    await screen.findByText(/It was damaged/);
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  test('deletes it on request', async () => {
    const phone = await launchJournal(server, { entries, beforeLaunch });

    await press(/cannot be read/);
    await press('Delete note');
    await press('Delete');

    await waitFor(async () => expect(await listStoredEntries(phone)).toHaveLength(2));
  });
});
