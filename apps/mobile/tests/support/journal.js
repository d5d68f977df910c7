import { randomBytes, randomUUID } from 'node:crypto';
import { createFakeFileSystem } from '../../dev/fakes/fileSystem.js';
import { createFakeImageProcessor } from '../../dev/fakes/imageProcessor.js';
import { createFakeSecureStorage } from '../../dev/fakes/secureStorage.js';
import { createFakeStorage } from '../../dev/fakes/storage.js';
import { createJournalRepository } from '../../src/services/journal/journalRepository.js';

export const JOURNAL_USER_ID = '5b0e7a52-6c1d-4f3b-9a44-2f1d8c9e0a11';

/** A journal over fakes. `restart()` returns a new repository over the same stored data. */
export function createTestJournal() {
  const fileSystem = createFakeFileSystem();
  let nowMs = Date.parse('2026-03-11T09:00:00Z');
  const adapters = {
    fileSystem,
    storage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(),
    imageProcessor: createFakeImageProcessor({ fileSystem }),
    random: { getBytes: length => new Uint8Array(randomBytes(length)), createUuid: randomUUID },
    clock: { now: () => (nowMs += 1000) },
  };
  const restart = (userId = JOURNAL_USER_ID) => createJournalRepository({ adapters, userId });
  return { adapters, repository: restart(), restart };
}

/** Writes `content` where the picker would, and imports it. Returns the photo's id. */
export async function importTestPhoto({ adapters, repository }, entryId, content = 'photo') {
  const sourceUri = adapters.fileSystem.getCacheUri(`ImagePicker/${randomUUID()}.jpg`);
  adapters.fileSystem.files.set(sourceUri, new Uint8Array(Buffer.from(content)));
  return repository.importPhoto({ entryId, sourceUri });
}

export function decodePhotoUri(dataUri) {
  return Buffer.from(dataUri.split(',')[1], 'base64').toString();
}

export function findEntryStorageKey({ storage }, entryId) {
  return [...storage.values.keys()].find(key => key.includes('/entry/') && key.includes(entryId));
}

export function readStoredRecord(adapters, entryId) {
  return JSON.parse(adapters.storage.values.get(findEntryStorageKey(adapters, entryId)));
}

/** Changes one character of an entry's ciphertext. */
export function damageEntry(adapters, entryId) {
  const record = readStoredRecord(adapters, entryId);
  const cipher = (record.cipher.startsWith('A') ? 'B' : 'A') + record.cipher.slice(1);
  const storageKey = findEntryStorageKey(adapters, entryId);
  adapters.storage.values.set(storageKey, JSON.stringify({ ...record, cipher }));
}

export function removeJournalKey({ secureStorage }, userId = JOURNAL_USER_ID) {
  return secureStorage.removeItem(`ritu.${userId}.journalKey`);
}
