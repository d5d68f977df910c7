import {
  createTestJournal,
  decodePhotoUri,
  findEntryStorageKey,
  importTestPhoto,
} from '../../../support/journal.js';

const ENTRY = { id: 'entry', entryDate: '2026-03-10', mood: 3 };

const listUris = ({ adapters }) => [...adapters.fileSystem.files.keys()];

test.each([
  ['full', 331776],
  ['thumbnail', 25600],
])('stores the reduced %s image', async (variant, expectedLength) => {
  const journal = createTestJournal();
  const photoId = await importTestPhoto(journal, ENTRY.id, 'p'.repeat(500000));

  const uri = await journal.restart().readPhotoUri({ entryId: ENTRY.id, photoId, variant });

  expect(decodePhotoUri(uri)).toBe('p'.repeat(expectedLength));
});

test('deletes the pick and the intermediate files', async () => {
  const journal = createTestJournal();

  await importTestPhoto(journal, ENTRY.id);

  expect(listUris(journal).filter(uri => uri.startsWith('file:///cache/'))).toEqual([]);
});

test('deletes the pick when it is not an image', async () => {
  const journal = createTestJournal();
  jest.spyOn(journal.adapters.imageProcessor, 'createJpeg').mockRejectedValue(new Error('decode'));

  await expect(importTestPhoto(journal, ENTRY.id)).rejects.toThrow('decode');
  expect(listUris(journal)).toEqual([]);
});

test('never deletes a library original', async () => {
  const { adapters, repository } = createTestJournal();
  const sourceUri = 'file:///storage/emulated/0/DCIM/Camera/IMG_0001.jpg';
  await adapters.fileSystem.writeFile(sourceUri, 'original');

  await repository.importPhoto({ entryId: ENTRY.id, sourceUri });

  expect(await adapters.fileSystem.readText(sourceUri)).toBe('original');
});

test('rejects a photo whose file was altered', async () => {
  const journal = createTestJournal();
  const photoId = await importTestPhoto(journal, ENTRY.id);
  journal.adapters.fileSystem.files.forEach(bytes => (bytes[30] ^= 1));

  await expect(
    journal.repository.readPhotoUri({ entryId: ENTRY.id, photoId, variant: 'full' })
  ).rejects.toThrow('failed authentication');
});

test('saving deletes the files of a removed photo', async () => {
  const journal = createTestJournal();
  const keptId = await importTestPhoto(journal, ENTRY.id);
  const removedId = await importTestPhoto(journal, ENTRY.id);
  await journal.repository.saveEntry({ ...ENTRY, photoIds: [keptId, removedId] });

  await journal.repository.saveEntry({ ...ENTRY, photoIds: [keptId] });

  expect(listUris(journal)).toEqual(Array(2).fill(expect.stringContaining(keptId)));
});

describe('sweep', () => {
  test.each(['ImagePicker', 'Camera', 'ImageManipulator'])('empties %s', async directoryName => {
    const journal = createTestJournal();
    await journal.adapters.fileSystem.writeFile(`file:///cache/${directoryName}/1.jpg`, 'photo');

    await journal.repository.sweep();

    expect(listUris(journal)).toEqual([]);
  });

  test('keeps the photos of a record that it cannot parse', async () => {
    const journal = createTestJournal();
    const photoIds = [await importTestPhoto(journal, 'corrupt')];
    await journal.repository.saveEntry({ ...ENTRY, id: 'corrupt', photoIds });
    journal.adapters.storage.values.set(findEntryStorageKey(journal.adapters, 'corrupt'), '{');

    await journal.restart().sweep();

    expect(listUris(journal)).toHaveLength(2);
  });

  test('removes no photo when the storage cannot be read', async () => {
    const journal = createTestJournal();
    const photoIds = [await importTestPhoto(journal, ENTRY.id)];
    await journal.repository.saveEntry({ ...ENTRY, photoIds });
    jest.spyOn(journal.adapters.storage, 'multiGet').mockRejectedValue(new Error('read failed'));

    await expect(journal.restart().sweep()).rejects.toThrow('read failed');
    expect(listUris(journal)).toHaveLength(2);
  });
});
