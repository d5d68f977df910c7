import { createTestJournal, decodePhotoUri, importTestPhoto } from '../../../support/journal.js';

const ENTRY = { id: 'entry', entryDate: '2026-03-10' };
const OLD_STATE = { text: 'old', photos: ['kept', 'replaced'] };

const WRITE_METHODS = {
  storage: ['setItem', 'removeItem', 'multiRemove'],
  secureStorage: ['setItem', 'removeItem'],
  fileSystem: ['writeFile', 'remove'],
};

/** Which writes fail, given the index of each write and of the first one to fail. */
const FAILURE_MODES = {
  'one write fails': (writeIndex, failingIndex) => writeIndex === failingIndex,
  'the app is killed at a write': (writeIndex, failingIndex) => writeIndex >= failingIndex,
};

async function saveAsEditor(journal, { text, keptPhotoIds = [], addedPhotos, baseRevision }) {
  const photoIds = [...keptPhotoIds];
  for (const content of addedPhotos) {
    photoIds.push(await importTestPhoto(journal, ENTRY.id, content));
    await journal.repository.saveDraft({ ...ENTRY, text, photoIds, baseRevision });
  }
  return journal.repository.saveEntry({ ...ENTRY, text, photoIds });
}

const saveOldEntry = journal =>
  saveAsEditor(journal, { text: OLD_STATE.text, addedPhotos: OLD_STATE.photos });

const OPERATIONS = {
  save: {
    setUp: async () => null,
    run: saveOldEntry,
    oldState: null,
    newState: OLD_STATE,
  },
  edit: {
    setUp: saveOldEntry,
    run: (journal, { photoIds, revision }) =>
      saveAsEditor(journal, {
        text: 'new',
        keptPhotoIds: [photoIds[0]],
        addedPhotos: ['added'],
        baseRevision: revision,
      }),
    oldState: OLD_STATE,
    newState: { text: 'new', photos: ['kept', 'added'] },
  },
  delete: {
    setUp: saveOldEntry,
    run: journal => journal.repository.deleteEntry(ENTRY.id),
    oldState: OLD_STATE,
    newState: null,
  },
};

function injectWriteFailures(adapters, shouldFail) {
  const counter = { writeCount: 0 };
  for (const [adapterName, methodNames] of Object.entries(WRITE_METHODS)) {
    for (const methodName of methodNames) {
      const write = adapters[adapterName][methodName];
      jest.spyOn(adapters[adapterName], methodName).mockImplementation(async (...parameters) => {
        counter.writeCount += 1;
        if (shouldFail(counter.writeCount - 1)) throw new Error('injected write failure');
        return write(...parameters);
      });
    }
  }
  return counter;
}

async function readState(repository) {
  const entry = await repository.readEntry(ENTRY.id);
  if (!entry) return null;
  const photos = [];
  for (const photoId of entry.photoIds) {
    const uri = await repository.readPhotoUri({ entryId: ENTRY.id, photoId, variant: 'full' });
    photos.push(decodePhotoUri(uri));
  }
  return { text: entry.text, photos };
}

async function listOrphanUris({ fileSystem }, repository) {
  const { entries } = await repository.listEntries();
  const photoIds = [...entries, ...(await repository.listDrafts())].flatMap(item => item.photoIds);
  return [...fileSystem.files.keys()].filter(uri => !photoIds.some(id => uri.includes(id)));
}

async function runAndRelaunch(operation, shouldFail) {
  const journal = createTestJournal();
  const oldEntry = await operation.setUp(journal);
  const counter = injectWriteFailures(journal.adapters, shouldFail);
  const [{ status }] = await Promise.allSettled([operation.run(journal, oldEntry)]);
  jest.restoreAllMocks();

  const repository = journal.restart();
  await repository.sweep();
  return {
    writeCount: counter.writeCount,
    isAcknowledged: status === 'fulfilled',
    state: await readState(repository),
    orphanUris: await listOrphanUris(journal.adapters, repository),
  };
}

async function failEachWrite(operation, isFailing) {
  const { writeCount } = await runAndRelaunch(operation, () => false);
  const outcomes = [];
  for (let failingIndex = 0; failingIndex < writeCount; failingIndex += 1) {
    outcomes.push(await runAndRelaunch(operation, index => isFailing(index, failingIndex)));
  }
  return outcomes;
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  describe.each(Object.entries(FAILURE_MODES))('when %s', (_mode, isFailing) => {
    let outcomes;

    beforeAll(async () => {
      outcomes = await failEachWrite(operation, isFailing);
    });

    test('fails both before and after the write that takes effect', () => {
      const acknowledgements = new Set(outcomes.map(outcome => outcome.isAcknowledged));
      expect(acknowledgements).toEqual(new Set([true, false]));
    });

    test('leaves the new entry if it reported success, and the old entry if not', () => {
      const expectedStates = outcomes.map(({ isAcknowledged }) =>
        isAcknowledged ? operation.newState : operation.oldState
      );
      expect(outcomes.map(outcome => outcome.state)).toEqual(expectedStates);
    });

    test('leaves no orphan file after the next launch', () => {
      expect(outcomes.flatMap(outcome => outcome.orphanUris)).toEqual([]);
    });
  });
});
