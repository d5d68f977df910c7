import { createTestJournal, damageEntry, removeJournalKey } from '../../../support/journal.js';

const ENTRY = { entryDate: '2026-03-10', text: 'Lighter.' };

describe('with no key and no entries', () => {
  test('generates one 256-bit key under concurrent saves', async () => {
    const { adapters, repository } = createTestJournal();
    const setItem = jest.spyOn(adapters.secureStorage, 'setItem');

    await Promise.all([1, 2, 3].map(() => repository.saveEntry(ENTRY)));

    expect(setItem).toHaveBeenCalledTimes(1);
    expect(Buffer.from(setItem.mock.calls[0][1], 'base64')).toHaveLength(32);
  });

  test('stores no entry when the new key cannot be read back', async () => {
    const { adapters, repository } = createTestJournal();
    jest.spyOn(adapters.secureStorage, 'setItem').mockResolvedValue();

    await expect(repository.saveEntry(ENTRY)).rejects.toThrow('did not return the journal key');
    expect(adapters.storage.values.size).toBe(0);
  });
});

describe('when the keystore throws', () => {
  async function createLockedJournal() {
    const { adapters, repository, restart } = createTestJournal();
    await repository.saveEntry(ENTRY);
    jest.spyOn(adapters.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));
    return { adapters, repository: restart() };
  }

  test('generates no key', async () => {
    const { adapters, repository } = await createLockedJournal();
    const expectedValues = new Map(adapters.secureStorage.values);

    await expect(repository.saveEntry(ENTRY)).rejects.toThrow('locked');
    expect(adapters.secureStorage.values).toEqual(expectedValues);
  });

  test('lists the entries on a retry', async () => {
    const { repository } = await createLockedJournal();

    await expect(repository.listEntries()).rejects.toThrow('locked');
    expect((await repository.listEntries()).entries).toMatchObject([ENTRY]);
  });

  test('deletes no entry as having lost its key', async () => {
    const { repository } = await createLockedJournal();

    await expect(repository.deleteKeyLostEntries()).rejects.toThrow('locked');
    expect(await repository.countEntries()).toBe(1);
  });
});

test('does not overwrite a stored key of the wrong length', async () => {
  const { adapters, repository } = createTestJournal();
  jest.spyOn(adapters.secureStorage, 'getItem').mockResolvedValue(btoa('short'));

  await expect(repository.saveEntry(ENTRY)).rejects.toThrow('must be 32 bytes, received 5');
  expect(adapters.secureStorage.values.size).toBe(0);
});

describe('when the key is lost', () => {
  async function createKeyLostJournal() {
    const { adapters, repository, restart } = createTestJournal();
    const oldEntry = await repository.saveEntry(ENTRY);
    await removeJournalKey(adapters);
    return { adapters, oldEntry, repository: restart() };
  }

  test('counts the old entries without generating a key', async () => {
    const { adapters, repository } = await createKeyLostJournal();

    expect(await repository.listEntries()).toMatchObject({ entries: [], keyLostCount: 1 });
    expect(adapters.secureStorage.values.size).toBe(0);
  });

  test('keeps the old entries beside new ones under a new key', async () => {
    const { repository } = await createKeyLostJournal();

    await repository.saveEntry({ ...ENTRY, text: 'New' });
    await repository.sweep();

    expect(await repository.listEntries()).toMatchObject({
      entries: [{ text: 'New' }],
      keyLostCount: 1,
    });
  });

  test('refuses to overwrite an old entry', async () => {
    const { repository, oldEntry } = await createKeyLostJournal();

    await expect(repository.saveEntry(oldEntry)).rejects.toThrow('is encrypted under key');
  });

  test('deletes only the old entries on request', async () => {
    const { repository } = await createKeyLostJournal();
    await repository.saveEntry({ ...ENTRY, text: 'New' });

    await repository.deleteKeyLostEntries();

    expect(await repository.listEntries()).toMatchObject({
      entries: [{ text: 'New' }],
      keyLostCount: 0,
    });
  });
});

test('marks only the entry that fails to decrypt', async () => {
  const { adapters, repository, restart } = createTestJournal();
  const damagedEntry = await repository.saveEntry(ENTRY);
  await repository.saveEntry(ENTRY);
  damageEntry(adapters, damagedEntry.id);

  const { entries } = await restart().listEntries();

  expect(entries.map(entry => entry.status)).toEqual(['readable', 'damaged']);
});
