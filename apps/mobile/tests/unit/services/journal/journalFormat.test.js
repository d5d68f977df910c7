import fixture from '../../../fixtures/journal-v1.json';
import { createTestJournal, decodePhotoUri } from '../../../support/journal.js';

// The fixture is a journal as format version 1 stored it. It is never regenerated.
function openFixture() {
  const { adapters, restart } = createTestJournal();
  Object.entries(fixture.storage).forEach(row => adapters.storage.setItem(...row));
  Object.entries(fixture.secureStorage).forEach(row => adapters.secureStorage.setItem(...row));
  for (const [path, base64] of Object.entries(fixture.documents)) {
    const uri = adapters.fileSystem.getDocumentUri(path);
    adapters.fileSystem.files.set(uri, new Uint8Array(Buffer.from(base64, 'base64')));
  }
  return restart(fixture.userId);
}

test('opens a version 1 entry', async () => {
  const { entries } = await openFixture().listEntries();

  expect(entries).toMatchObject([
    {
      entryDate: '2026-03-10',
      mood: 5,
      tags: ['Rested', 'Curious'],
      text: 'Walked to the ridge 🌄 سلام',
      promptText: 'What would you like to begin?',
      practiceId: 'c1d7f0de-52a8-4a53-8f0b-6f3a4f1e9b20',
    },
  ]);
});

test('opens a version 1 draft', async () => {
  expect(await openFixture().listDrafts()).toMatchObject([{ text: 'Half a thought' }]);
});

test.each(['full', 'thumbnail'])('opens a version 1 %s photo after a sweep', async variant => {
  const repository = openFixture();
  await repository.sweep();
  const [{ id, photoIds }] = (await repository.listEntries()).entries;

  const uri = await repository.readPhotoUri({ entryId: id, photoId: photoIds[0], variant });

  expect(decodePhotoUri(uri)).toBe('JPEG bytes');
});
