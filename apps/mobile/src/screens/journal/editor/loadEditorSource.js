import { toEntryContent } from '../../../domain/journalEntry.js';

/**
 * What the editor opens with.
 *
 * @typedef {object} EditorSource
 * @property {string} id
 * @property {string} entryDate
 * @property {import('../../../services/journal/journalReader.js').JournalEntry | null} savedEntry
 * @property {import('../../../domain/journalEntry.js').EntryContent} content
 * @property {boolean} isDraftRestored
 * @property {boolean} [isFirstEntry]
 */

function createSource({ savedEntry = null, draft }) {
  const values = draft ?? savedEntry;
  const { id, entryDate } = values;
  return { id, entryDate, savedEntry, content: toEntryContent(values), isDraftRestored: !!draft };
}

/**
 * Opens the entry or draft `entryId`. Without one it resumes the unsaved draft of `entryDate`,
 * except after a practice or a chosen mood, which start a new entry under `newEntryId`.
 *
 * @returns {Promise<EditorSource | null>} Null when `entryId` no longer exists.
 */
export async function loadEditorSource(
  repository,
  { entryId, newEntryId, entryDate, mood, practiceId }
) {
  const drafts = await repository.listDrafts();

  if (entryId) {
    const savedEntry = await repository.readEntry(entryId);
    const draft = drafts.find(({ id }) => id === entryId);
    return savedEntry || draft ? createSource({ savedEntry, draft }) : null;
  }

  const draft = drafts.find(item => item.baseRevision === null && item.entryDate === entryDate);
  if (draft && !mood && !practiceId) return createSource({ draft });

  const content = toEntryContent({ mood, practiceId });
  const isFirstEntry = (await repository.countEntries()) === 0;
  return {
    id: newEntryId,
    entryDate,
    savedEntry: null,
    content,
    isDraftRestored: false,
    isFirstEntry,
  };
}
