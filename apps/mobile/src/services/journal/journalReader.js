import { createEntryMatcher } from '../../domain/journalSearch.js';
import { decryptRecord } from './recordFormat.js';
import { yieldToEventLoop } from './taskScheduling.js';

export const PAGE_SIZE = 20;

// Cost is counted in base64 characters of ciphertext; a slice is about 10 ms of work on a phone.
const MAX_COST_PER_SLICE = 12000;
const CACHED_ENTRY_COST_RATIO = 0.1;

/**
 * An entry has content, `updatedAt` and `revision` only when its status is 'readable'.
 *
 * @typedef {Partial<import('../../domain/journalEntry.js').EntryContent> & {
 *   id: string, entryDate: string, createdAt: string, updatedAt?: string, revision?: string,
 *   status: 'readable' | 'damaged' | 'keyLost',
 * }} JournalEntry
 */

/** The nonce changes on every save, so it doubles as the entry's revision. */
export function toReadableEntry({ id, entryDate, createdAt, updatedAt, nonce }, content) {
  return { ...content, id, entryDate, createdAt, updatedAt, revision: nonce, status: 'readable' };
}

/** The journal's queries. Each one rejects when the keystore or the storage cannot be read. */
export function createJournalReader({ keyStore, recordStore, photoStore }) {
  // In memory only. It saves a second decryption on each refresh and each search keystroke.
  const entryCache = new Map();

  function decryptEntry({ id, entryDate, createdAt, keyId }, record, key) {
    if (keyId !== key?.id) return { id, entryDate, createdAt, status: 'keyLost' };
    if (record && entryCache.get(id)?.revision === record.nonce) return entryCache.get(id);

    const content = record && decryptRecord(record, key);
    if (!content) return { id, entryDate, createdAt, status: 'damaged' };
    entryCache.set(id, toReadableEntry({ ...record, id, entryDate, createdAt }, content));
    return entryCache.get(id);
  }

  /** Passes the entries to `onEntries` in order, in slices short enough to keep the app smooth. */
  async function scanEntries(headers, { signal, onEntries }) {
    const key = await keyStore.readKey();
    let slice = [];
    let sliceCost = 0;

    for (let offset = 0; offset < headers.length; offset += PAGE_SIZE) {
      const pageHeaders = headers.slice(offset, offset + PAGE_SIZE);
      const records = await recordStore.readEntryRecords(pageHeaders);

      for (const [index, record] of records.entries()) {
        if (signal?.aborted) return;
        const costRatio = entryCache.has(record?.id) ? CACHED_ENTRY_COST_RATIO : 1;
        sliceCost += (record?.cipher.length ?? 0) * costRatio;
        slice.push(decryptEntry(pageHeaders[index], record, key));
        if (sliceCost >= MAX_COST_PER_SLICE) {
          onEntries(slice);
          slice = [];
          sliceCost = 0;
          await yieldToEventLoop();
        }
      }
    }
    if (!signal?.aborted) onEntries(slice);
  }

  async function readEntries(headers, signal) {
    const entries = [];
    await scanEntries(headers, { signal, onEntries: slice => entries.push(...slice) });
    return entries;
  }

  return {
    /**
     * A page of the entries under the current key, newest first, and how many others lost theirs.
     *
     * @returns {Promise<{ entries: JournalEntry[], hasMore: boolean, keyLostCount: number }>}
     */
    async listEntries({ offset = 0, limit = PAGE_SIZE } = {}) {
      const [key, allHeaders] = await Promise.all([keyStore.readKey(), recordStore.listHeaders()]);
      const headers = allHeaders.filter(header => header.keyId === key?.id);
      return {
        entries: await readEntries(headers.slice(offset, offset + limit)),
        hasMore: headers.length > offset + limit,
        keyLostCount: allHeaders.length - headers.length,
      };
    },

    /** @returns {Promise<JournalEntry | null>} */
    async readEntry(entryId) {
      const header = await recordStore.findHeader(entryId);
      const [entry = null] = await readEntries(header ? [header] : []);
      return entry;
    },

    /** Entries from `startDate` through `endDate`, oldest first. An abort resolves early. */
    async readRange({ startDate, endDate, signal }) {
      const headers = (await recordStore.listHeaders()).filter(
        ({ entryDate }) => entryDate >= startDate && entryDate <= endDate
      );
      return readEntries(headers.reverse(), signal);
    },

    /** Calls `onMatches` with each further group of matching entries, newest first. */
    async searchEntries({ query, signal, onMatches }) {
      const isMatch = createEntryMatcher(query);
      await scanEntries(await recordStore.listHeaders(), {
        signal,
        onEntries(slice) {
          const matches = slice.filter(entry => entry.status === 'readable' && isMatch(entry));
          if (matches.length > 0) onMatches(matches);
        },
      });
    },

    async listEntryDates() {
      return new Set((await recordStore.listHeaders()).map(header => header.entryDate));
    },

    countEntries: async () => (await recordStore.listHeaders()).length,

    /** @param {{ entryId: string, photoId: string, variant: 'thumbnail' | 'full' }} photo */
    async readPhotoUri(photo) {
      const key = await keyStore.readKey();
      if (!key) throw new Error(`no journal key to decrypt photo ${photo.photoId}`);
      return photoStore.readPhoto(photo, key);
    },

    clearCache: () => entryCache.clear(),
  };
}
