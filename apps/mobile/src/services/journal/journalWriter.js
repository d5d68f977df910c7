import { isValidDate } from '../../domain/dates.js';
import { findContentError, toEntryContent } from '../../domain/journalEntry.js';
import { toReadableEntry } from './journalReader.js';
import { pruneEntryPhotos } from './journalSweep.js';
import { encryptRecord } from './recordFormat.js';

function validateEntry(entryDate, content) {
  if (!isValidDate(entryDate)) {
    throw new RangeError(`entryDate must be a YYYY-MM-DD date, received ${entryDate}`);
  }
  const contentError = findContentError(content);
  if (contentError) throw new RangeError(`entry content is invalid: ${contentError}`);
}

/**
 * The journal's changes. Each takes effect with one storage write; files are written before it and
 * removed after it. Cleanup that fails afterwards is left to the sweep and is not an error.
 */
export function createJournalWriter({ stores, random, clock }) {
  const { keyStore, recordStore, photoStore } = stores;

  function cleanUpEntry(entryId, retainedPhotoIds) {
    return Promise.allSettled([
      recordStore.removeDraftRecords([entryId]),
      photoStore.prunePhotos(entryId, retainedPhotoIds),
    ]);
  }

  return {
    /** Creates the entry, or replaces the content of the entry `id`, whose dates never change. */
    async saveEntry({ id = random.createUuid(), entryDate, ...values }) {
      const content = toEntryContent(values);
      validateEntry(entryDate, content);

      const header = await recordStore.findHeader(id);
      const key = await keyStore.readOrCreateKey();
      if (header && header.keyId !== key.id) {
        throw new Error(`entry ${id} is encrypted under key ${header.keyId}, not ${key.id}`);
      }

      const now = new Date(clock.now()).toISOString();
      const metadata = {
        id,
        entryDate: header?.entryDate ?? entryDate,
        createdAt: header?.createdAt ?? now,
        updatedAt: now,
      };
      const record = await encryptRecord({ metadata, content }, { key, random });
      await recordStore.writeEntryRecord(record);
      await cleanUpEntry(id, content.photoIds);
      return toReadableEntry(record, content);
    },

    async deleteEntry(entryId) {
      const header = await recordStore.findHeader(entryId);
      await recordStore.removeDraftRecords([entryId]);
      await recordStore.removeEntryRecords(header ? [header] : []);
      await cleanUpEntry(entryId, []);
    },

    /** Deletes the entries and drafts that were encrypted under a key that no longer exists. */
    async deleteKeyLostEntries() {
      const key = await keyStore.readKey();
      const isKeyLost = ({ keyId }) => keyId !== key?.id;
      const headers = (await recordStore.listHeaders()).filter(isKeyLost);
      const drafts = (await recordStore.readDraftRecords()).filter(isKeyLost);
      await recordStore.removeEntryRecords(headers);
      for (const { id } of [...headers, ...drafts]) await cleanUpEntry(id, []);
    },

    /** Removes the draft, and the photos that were added since the entry was last saved. */
    async discardDraft(entryId) {
      const header = await recordStore.findHeader(entryId);
      await recordStore.removeDraftRecords([entryId]);
      await Promise.allSettled([pruneEntryPhotos({ entryId, header }, stores)]);
    },

    /** Encrypts a pick or camera picture for the entry, deletes it, and returns the photo's id. */
    async importPhoto({ entryId, sourceUri }) {
      try {
        const key = await keyStore.readOrCreateKey();
        return await photoStore.writePhoto({ entryId, sourceUri, key });
      } finally {
        await Promise.allSettled([photoStore.removeTemporaryFile(sourceUri)]);
      }
    },

    // The key goes first: whatever a later failure leaves behind can no longer be read.
    async deleteAll() {
      await keyStore.deleteKey();
      await recordStore.removeAllRecords();
      await photoStore.removeAllPhotos();
      await photoStore.removeTemporaryDirectories();
    },
  };
}
