import { yieldToEventLoop } from './taskScheduling.js';

/**
 * Removes the photos of one entry that neither its record nor `draftPhotoIds` refers to. A record
 * that cannot be parsed keeps all of its photos, because a failed read must not destroy data.
 */
export async function pruneEntryPhotos({ entryId, header, draftPhotoIds = [] }, stores) {
  const [record] = header ? await stores.recordStore.readEntryRecords([header]) : [];
  if (header && !record) return;
  await stores.photoStore.prunePhotos(entryId, [...(record?.photoIds ?? []), ...draftPhotoIds]);
}

/** Removes what an interrupted write left behind. It decrypts nothing and never reads the key. */
export async function sweepJournal(stores) {
  const { recordStore, draftStore, photoStore } = stores;
  await photoStore.removeTemporaryDirectories();

  const { current, stale } = await draftStore.partitionDraftRecords();
  await recordStore.removeDraftRecords(stale.map(draft => draft.id));

  const headersById = new Map((await recordStore.listHeaders()).map(header => [header.id, header]));
  for (const entryId of await photoStore.listEntryIds()) {
    const draftPhotoIds = current.find(draft => draft.id === entryId)?.photoIds;
    await pruneEntryPhotos({ entryId, header: headersById.get(entryId), draftPhotoIds }, stores);
    await yieldToEventLoop();
  }
}
