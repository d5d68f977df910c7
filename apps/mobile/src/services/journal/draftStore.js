import { MAX_DRAFT_TEXT_LENGTH, toEntryContent } from '../../domain/journalEntry.js';
import { decryptRecord, encryptRecord } from './recordFormat.js';

/**
 * Unsaved content for the entry `id`. `baseRevision` is the revision that was being edited, and
 * null for an entry that has never been saved.
 *
 * @typedef {import('../../domain/journalEntry.js').EntryContent & {
 *   id: string, entryDate: string, updatedAt: string, baseRevision: string | null,
 * }} JournalDraft
 */

export function createDraftStore({ keyStore, recordStore, random, clock }) {
  // A draft is stale once its entry is saved or deleted, even if removing the draft then failed.
  async function isDraftStale(draftRecord) {
    const header = await recordStore.findHeader(draftRecord.id);
    if (!header) return draftRecord.baseRevision !== null;
    const [entryRecord] = await recordStore.readEntryRecords([header]);
    return entryRecord !== null && entryRecord.nonce !== draftRecord.baseRevision;
  }

  async function partitionDraftRecords() {
    const partitions = { current: [], stale: [] };
    for (const record of await recordStore.readDraftRecords()) {
      partitions[(await isDraftStale(record)) ? 'stale' : 'current'].push(record);
    }
    return partitions;
  }

  return {
    partitionDraftRecords,

    /** @returns {Promise<JournalDraft[]>} The readable drafts, last edited first. */
    async listDrafts() {
      const [key, { current }] = await Promise.all([keyStore.readKey(), partitionDraftRecords()]);
      return current
        .flatMap(record => {
          const { id, entryDate, updatedAt, baseRevision } = record;
          const content = key && decryptRecord(record, key);
          return content ? [{ ...content, id, entryDate, updatedAt, baseRevision }] : [];
        })
        .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
    },

    removeDraft: entryId => recordStore.removeDraftRecords([entryId]),

    async writeDraft({ id, entryDate, baseRevision = null, ...values }) {
      const content = toEntryContent(values);
      if (content.text.length > MAX_DRAFT_TEXT_LENGTH) {
        throw new RangeError(
          `text length must be at most ${MAX_DRAFT_TEXT_LENGTH}, received ${content.text.length}`
        );
      }
      const key = await keyStore.readOrCreateKey();
      const updatedAt = new Date(clock.now()).toISOString();
      const metadata = { id, entryDate, updatedAt, baseRevision };
      await recordStore.writeDraftRecord(
        await encryptRecord({ metadata, content }, { key, random })
      );
    },
  };
}
