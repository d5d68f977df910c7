import fc from 'fast-check';
import { addDays } from '../../../../src/domain/dates.js';
import {
  createTestJournal,
  findEntryStorageKey,
  importTestPhoto,
  readStoredRecord,
} from '../../../support/journal.js';

const ENTRY_DATE = '2026-03-10';

const listTexts = entries => entries.map(entry => entry.text);

async function saveDailyEntries(repository, count, createText = String) {
  for (let index = 0; index < count; index += 1) {
    await repository.saveEntry({
      entryDate: addDays('2023-01-01', index),
      text: createText(index),
    });
  }
}

describe('saveEntry', () => {
  test('stores every content field', async () => {
    const { repository, restart } = createTestJournal();
    const values = {
      entryDate: ENTRY_DATE,
      mood: 4,
      tags: ['Calm'],
      text: 'Lighter.',
      promptId: 'prompt-1',
      promptText: 'What would you like to begin?',
      practiceId: 'practice-1',
    };

    const { id } = await repository.saveEntry(values);

    expect(await restart().readEntry(id)).toMatchObject(values);
  });

  test('round-trips any text', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), async text => {
        const { repository, restart } = createTestJournal();
        const { id } = await repository.saveEntry({ entryDate: ENTRY_DATE, mood: 3, text });
        expect((await restart().readEntry(id)).text).toBe(text);
      }),
      { seed: 1, examples: [['\uD83C'], ['\uFEFF\0']] }
    ));

  test('uses a fresh nonce when the same content is saved again', async () => {
    const { adapters, repository } = createTestJournal();
    const entry = await repository.saveEntry({ entryDate: ENTRY_DATE, mood: 3 });
    const firstNonce = readStoredRecord(adapters, entry.id).nonce;

    await repository.saveEntry(entry);

    expect(readStoredRecord(adapters, entry.id).nonce).not.toBe(firstNonce);
  });

  test('replaces the content of an edited entry and keeps its creation time', async () => {
    const { repository } = createTestJournal();
    const entry = await repository.saveEntry({ entryDate: ENTRY_DATE, text: 'Before' });
    await repository.listEntries();

    await repository.saveEntry({ ...entry, text: 'After' });

    const { entries } = await repository.listEntries();
    expect(entries).toMatchObject([{ text: 'After', createdAt: entry.createdAt }]);
  });

  test.each([
    ['empty', { text: ' \n' }],
    ['invalidMood', { mood: 6 }],
    ['textTooLong', { text: 'a'.repeat(5001) }],
    ['tooManyPhotos', { photoIds: ['1', '2', '3', '4', '5'] }],
    ['entryDate', { mood: 3, entryDate: '2026-02-30' }],
  ])('rejects invalid input: %s', async (expectedMessage, values) => {
    const { repository } = createTestJournal();

    await expect(repository.saveEntry({ entryDate: ENTRY_DATE, ...values })).rejects.toThrow(
      expectedMessage
    );
  });
});

describe('listEntries', () => {
  test('orders by entry date, then by creation time, newest first', async () => {
    const { repository } = createTestJournal();
    await repository.saveEntry({ entryDate: '2026-03-10', text: 'morning' });
    await repository.saveEntry({ entryDate: '2026-03-02', text: 'backdated' });
    await repository.saveEntry({ entryDate: '2026-03-10', text: 'evening' });

    const { entries } = await repository.listEntries();

    expect(listTexts(entries)).toEqual(['evening', 'morning', 'backdated']);
  });

  test('reads only the records of the requested page', async () => {
    const { adapters, repository, restart } = createTestJournal();
    await saveDailyEntries(repository, 45);
    const multiGet = jest.spyOn(adapters.storage, 'multiGet');

    const page = await restart().listEntries();

    expect(page.hasMore).toBe(true);
    expect(multiGet.mock.calls.flat(2)).toHaveLength(20);
  });

  test('ends at the oldest entry', async () => {
    const { repository } = createTestJournal();
    await saveDailyEntries(repository, 22);

    const page = await repository.listEntries({ offset: 20 });

    expect(page).toMatchObject({ entries: [{ text: '1' }, { text: '0' }], hasMore: false });
  });

  test.each(['{"version":1', 'null', '{"version":2}', '{"version":1,"photoIds":[]}'])(
    'marks the stored value %s as damaged',
    async storedValue => {
      const { adapters, repository, restart } = createTestJournal();
      const { id } = await repository.saveEntry({ entryDate: ENTRY_DATE, mood: 3 });
      adapters.storage.values.set(findEntryStorageKey(adapters, id), storedValue);

      expect((await restart().listEntries()).entries).toMatchObject([{ id, status: 'damaged' }]);
    }
  );
});

test('readRange includes both end dates, oldest first', async () => {
  const { repository } = createTestJournal();
  await saveDailyEntries(repository, 5);

  const entries = await repository.readRange({ startDate: '2023-01-02', endDate: '2023-01-04' });

  expect(listTexts(entries)).toEqual(['1', '2', '3']);
});

test('listEntryDates does not need the key', async () => {
  const { adapters, repository, restart } = createTestJournal();
  await saveDailyEntries(repository, 2);
  jest.spyOn(adapters.secureStorage, 'getItem').mockRejectedValue(new Error('locked'));

  expect(await restart().listEntryDates()).toEqual(new Set(['2023-01-01', '2023-01-02']));
});

describe('searchEntries', () => {
  const createLongText = index => `${'word '.repeat(500)}${index}`;

  test('reports matches in several groups, with other tasks between them', async () => {
    const { repository } = createTestJournal();
    await saveDailyEntries(repository, 12, createLongText);
    const events = [];

    await repository.searchEntries({
      query: 'word',
      onMatches(matches) {
        events.push(matches.length);
        setTimeout(() => events.push('task'), 0);
      },
    });

    expect(events).toEqual([4, 'task', 4, 'task', 4, 'task']);
  });

  test('stops when its signal is aborted', async () => {
    const { repository } = createTestJournal();
    await saveDailyEntries(repository, 12, createLongText);
    const controller = new AbortController();
    const onMatches = jest.fn(() => controller.abort());

    await repository.searchEntries({ query: 'word', signal: controller.signal, onMatches });

    expect(onMatches).toHaveBeenCalledTimes(1);
  });
});

describe('accounts', () => {
  test('a second user sees no entry of the first', async () => {
    const { repository, restart } = createTestJournal();
    await saveDailyEntries(repository, 1);

    expect(await restart('other').listEntries()).toMatchObject({ entries: [], keyLostCount: 0 });
  });

  test('deleteAll leaves no key, record or file', async () => {
    const journal = createTestJournal();
    const { storage, secureStorage, fileSystem } = journal.adapters;
    const photoIds = [await importTestPhoto(journal, 'entry')];
    await journal.repository.saveEntry({ id: 'entry', entryDate: ENTRY_DATE, photoIds });
    await journal.repository.saveDraft({ id: 'draft', entryDate: ENTRY_DATE, text: 'Unsaved' });

    await journal.repository.deleteAll();

    expect([...storage.values, ...secureStorage.values, ...fileSystem.files]).toEqual([]);
  });

  test('deleteAll leaves the journal of another user intact', async () => {
    const { repository, restart } = createTestJournal();
    await saveDailyEntries(restart('other'), 1);

    await repository.deleteAll();

    expect(listTexts((await restart('other').listEntries()).entries)).toEqual(['0']);
  });

  test('an autosave after deleteAll is rejected', async () => {
    const { repository } = createTestJournal();
    await repository.deleteAll();

    await expect(repository.saveDraft({ id: 'draft', entryDate: ENTRY_DATE })).rejects.toThrow(
      'has been deleted'
    );
  });
});
