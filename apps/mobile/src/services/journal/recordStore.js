import { parseRecord } from './recordFormat.js';

/**
 * What an entry's storage key says about it.
 *
 * @typedef {object} EntryHeader
 * @property {string} storageKey
 * @property {string} entryDate
 * @property {string} createdAt
 * @property {string} id
 * @property {string} keyId
 */

/**
 * One user's encrypted records, one per storage key. An entry's key holds its header, so the
 * sorted key list is the index and a save is a single write that cannot leave the two apart.
 */
export function createRecordStore({ storage, userId }) {
  const journalPrefix = `ritu/${userId}/journal/`;
  const entryPrefix = `${journalPrefix}entry/`;
  const draftPrefix = `${journalPrefix}draft/`;

  async function listKeys(prefix) {
    return (await storage.getAllKeys()).filter(storageKey => storageKey.startsWith(prefix));
  }

  async function removeKeys(storageKeys) {
    if (storageKeys.length > 0) await storage.multiRemove(storageKeys);
  }

  function parseHeader(storageKey) {
    const [entryDate, createdAt, id, keyId] = storageKey.slice(entryPrefix.length).split('/');
    return { storageKey, entryDate, createdAt, id, keyId };
  }

  /** @returns {Promise<EntryHeader[]>} Newest first. */
  async function listHeaders() {
    return (await listKeys(entryPrefix)).sort().reverse().map(parseHeader);
  }

  /** Returns one record per key, with null for a record that cannot be parsed. */
  async function readRecords(storageKeys) {
    if (storageKeys.length === 0) return [];
    const storedValues = new Map(await storage.multiGet(storageKeys));
    return storageKeys.map(storageKey => parseRecord(storedValues.get(storageKey)));
  }

  return {
    listHeaders,
    findHeader: async entryId => (await listHeaders()).find(({ id }) => id === entryId) ?? null,
    readEntryRecords: headers => readRecords(headers.map(header => header.storageKey)),

    writeEntryRecord(record) {
      const header = [record.entryDate, record.createdAt, record.id, record.keyId].join('/');
      return storage.setItem(entryPrefix + header, JSON.stringify(record));
    },

    removeEntryRecords: headers => removeKeys(headers.map(header => header.storageKey)),

    readDraftRecords: async () => (await readRecords(await listKeys(draftPrefix))).filter(Boolean),
    writeDraftRecord: record => storage.setItem(draftPrefix + record.id, JSON.stringify(record)),
    removeDraftRecords: entryIds => removeKeys(entryIds.map(entryId => draftPrefix + entryId)),

    removeAllRecords: async () => removeKeys(await listKeys(journalPrefix)),
  };
}
