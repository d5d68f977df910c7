import { createDraftStore } from './draftStore.js';
import { createJournalReader } from './journalReader.js';
import { sweepJournal } from './journalSweep.js';
import { createJournalWriter } from './journalWriter.js';
import { createKeyStore } from './keyStore.js';
import { createPhotoStore } from './photoStore.js';
import { createRecordStore } from './recordStore.js';
import { createTaskQueue } from './taskScheduling.js';

/**
 * One user's encrypted journal, and the only way into it. Writes run one at a time in call order,
 * so an autosave cannot overtake a save and the sweep cannot remove a photo that is being added.
 */
export function createJournalRepository({ adapters, userId }) {
  const { storage, secureStorage, fileSystem, imageProcessor, random, clock } = adapters;
  const keyStore = createKeyStore({ secureStorage, random, userId });
  const recordStore = createRecordStore({ storage, userId });
  const photoStore = createPhotoStore({ fileSystem, imageProcessor, random, userId });
  const draftStore = createDraftStore({ keyStore, recordStore, random, clock });
  const stores = { keyStore, recordStore, photoStore, draftStore };
  const { clearCache, ...queries } = createJournalReader(stores);
  const writer = createJournalWriter({ stores, random, clock });

  const enqueueTask = createTaskQueue();
  const listeners = { entries: new Set(), drafts: new Set() };
  let isDeleted = false;

  function serialiseWrite(write, changedTopics = []) {
    return (...parameters) =>
      enqueueTask(async () => {
        // A late autosave must not create a new key for an account that was just wiped.
        if (isDeleted) throw new Error(`the journal of user ${userId} has been deleted`);
        const result = await write(...parameters);
        changedTopics.forEach(topic => listeners[topic].forEach(listener => listener()));
        return result;
      });
  }

  return {
    ...queries,
    listDrafts: draftStore.listDrafts,

    saveEntry: serialiseWrite(writer.saveEntry, ['entries', 'drafts']),
    deleteEntry: serialiseWrite(writer.deleteEntry, ['entries', 'drafts']),
    deleteKeyLostEntries: serialiseWrite(writer.deleteKeyLostEntries, ['entries']),
    saveDraft: serialiseWrite(draftStore.writeDraft, ['drafts']),
    removeDraft: serialiseWrite(draftStore.removeDraft, ['drafts']),
    discardDraft: serialiseWrite(writer.discardDraft, ['drafts']),
    importPhoto: serialiseWrite(writer.importPhoto),
    discardPick: photoStore.removeTemporaryFile,

    /** Call at launch, before an editor can open. */
    sweep: serialiseWrite(() => sweepJournal(stores)),

    /** Removes the key, entries, drafts and photos. It can be repeated; other writes then fail. */
    deleteAll: () =>
      enqueueTask(() => {
        isDeleted = true;
        clearCache();
        return writer.deleteAll();
      }),

    /**
     * Calls `listener` after each change to `topic`, and returns a function that unsubscribes.
     *
     * @param {'entries' | 'drafts'} topic
     */
    subscribe(topic, listener) {
      listeners[topic].add(listener);
      return () => listeners[topic].delete(listener);
    },
  };
}
