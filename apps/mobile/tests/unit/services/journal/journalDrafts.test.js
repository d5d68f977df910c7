import { createTestJournal, decodePhotoUri, importTestPhoto } from '../../../support/journal.js';

const DRAFT = { id: 'entry', entryDate: '2026-03-10', text: 'Half a thought' };

test('a draft survives a restart and is not an entry', async () => {
  const { repository, restart } = createTestJournal();

  await repository.saveDraft(DRAFT);

  expect(await restart().listDrafts()).toMatchObject([DRAFT]);
  expect(await restart().countEntries()).toBe(0);
});

test('a draft may hold more text than an entry', async () => {
  const { repository } = createTestJournal();
  const text = 'a'.repeat(6000);

  await repository.saveDraft({ ...DRAFT, text });

  expect(await repository.listDrafts()).toMatchObject([{ text }]);
});

test('a draft over 20,000 characters is rejected', async () => {
  const { repository } = createTestJournal();

  await expect(repository.saveDraft({ ...DRAFT, text: 'a'.repeat(20001) })).rejects.toThrow(
    'at most 20000, received 20001'
  );
});

test('saving the entry removes its draft', async () => {
  const { adapters, repository } = createTestJournal();
  await repository.saveDraft(DRAFT);

  await repository.saveEntry(DRAFT);

  expect([...adapters.storage.values.keys()]).toEqual([expect.stringContaining('/entry/')]);
});

test('a draft of an earlier revision is not offered', async () => {
  const { repository } = createTestJournal();
  const entry = await repository.saveEntry(DRAFT);
  await repository.saveEntry({ ...entry, text: 'The whole thought' });

  await repository.saveDraft({ ...DRAFT, baseRevision: entry.revision });

  expect(await repository.listDrafts()).toEqual([]);
});

test('a draft of a deleted entry is not offered', async () => {
  const { repository } = createTestJournal();
  const entry = await repository.saveEntry(DRAFT);
  await repository.deleteEntry(entry.id);

  await repository.saveDraft({ ...DRAFT, baseRevision: entry.revision });

  expect(await repository.listDrafts()).toEqual([]);
});

test('the sweep keeps the photos of a draft', async () => {
  const journal = createTestJournal();
  const photoId = await importTestPhoto(journal, DRAFT.id, 'sunrise');
  await journal.repository.saveDraft({ ...DRAFT, photoIds: [photoId] });
  const repository = journal.restart();

  await repository.sweep();

  const uri = await repository.readPhotoUri({ entryId: DRAFT.id, photoId, variant: 'full' });
  expect(decodePhotoUri(uri)).toBe('sunrise');
});

test('discarding a draft removes the added photos and keeps the saved ones', async () => {
  const journal = createTestJournal();
  const { repository, adapters } = journal;
  const photoIds = [await importTestPhoto(journal, DRAFT.id)];
  const { revision } = await repository.saveEntry({ ...DRAFT, photoIds });
  const expectedUris = [...adapters.fileSystem.files.keys()];
  const addedPhotoIds = [await importTestPhoto(journal, DRAFT.id)];
  await repository.saveDraft({ ...DRAFT, baseRevision: revision, photoIds: addedPhotoIds });

  await repository.discardDraft(DRAFT.id);

  expect([...adapters.fileSystem.files.keys()]).toEqual(expectedUris);
});
