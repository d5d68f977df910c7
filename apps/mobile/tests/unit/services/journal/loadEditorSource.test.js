import { loadEditorSource } from '../../../../src/screens/journal/editor/loadEditorSource.js';
import { createTestJournal } from '../../../support/journal.js';

const DRAFT = { id: 'draft', entryDate: '2026-03-11', text: 'Half a thought' };
const NEW_ENTRY_REQUEST = { newEntryId: 'new', entryDate: '2026-03-11' };

async function loadWithDraft(request) {
  const { repository } = createTestJournal();
  await repository.saveDraft(DRAFT);
  return loadEditorSource(repository, { ...NEW_ENTRY_REQUEST, ...request });
}

test('starts a new entry with the mood and practice, leaving the draft alone', async () => {
  const content = { mood: 4, practiceId: 'practice' };

  expect(await loadWithDraft(content)).toMatchObject({
    id: 'new',
    content: { ...content, text: '' },
  });
});

test('does not resume the draft of another date', async () => {
  expect(await loadWithDraft({ entryDate: '2026-03-02' })).toMatchObject({ id: 'new' });
});

test('returns null for an entry that no longer exists', async () => {
  expect(await loadWithDraft({ entryId: 'deleted' })).toBeNull();
});

test('opens an entry with its unsaved changes', async () => {
  const { repository } = createTestJournal();
  const entry = await repository.saveEntry(DRAFT);
  await repository.saveDraft({ ...DRAFT, text: 'Edited', baseRevision: entry.revision });

  const source = await loadEditorSource(repository, { entryId: entry.id });

  expect(source).toMatchObject({
    savedEntry: entry,
    content: { text: 'Edited' },
    isDraftRestored: true,
  });
});
