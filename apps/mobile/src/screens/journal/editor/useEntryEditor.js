import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import {
  findContentError,
  isContentEqual,
  MAX_TEXT_LENGTH,
  toEntryContent,
} from '../../../domain/journalEntry.js';
import { useAdapters } from '../../../hooks/useAdapters.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useJournalRepository } from '../../../hooks/useJournalRepository.js';
import { useToast } from '../../../hooks/useToast.js';
import { useDraftAutosave } from './useDraftAutosave.js';

const NO_PROMPT = { promptId: null, promptText: null };

const WRITE_FAILED_MESSAGE =
  'Your note was not saved, and it is still here. Your phone may be low on space. Please try again.';
const AUTOSAVE_FAILED_MESSAGE = 'Your draft is not being kept just now. Save before you leave.';

/**
 * The content being edited, and every way of finishing with it. The screen closes only after the
 * write has succeeded.
 *
 * @param {import('./loadEditorSource.js').EditorSource} source
 */
export function useEntryEditor({ id, entryDate, savedEntry, content: initialContent }) {
  const navigation = useNavigation();
  const repository = useJournalRepository();
  const showToast = useToast();
  const { haptics } = useAdapters();
  const { formatNumber } = useFormatters();
  const [content, setContent] = useState(initialContent);
  const [status, setStatus] = useState('editing');
  const [errorMessage, setErrorMessage] = useState(null);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  const hasChanges = !isContentEqual(content, toEntryContent(savedEntry ?? {}));
  const baseRevision = savedEntry?.revision ?? null;
  const draft = useMemo(
    () => ({ ...content, id, entryDate, baseRevision }),
    [content, id, entryDate, baseRevision]
  );
  const hasAutosaveFailed = useDraftAutosave({
    draft,
    hasChanges,
    isEnabled: status === 'editing',
  });

  usePreventRemove(hasChanges && status !== 'finished', () => setIsConfirmingClose(true));

  useEffect(() => {
    if (status === 'finished') navigation.goBack();
  }, [navigation, status]);

  async function finishEditing(
    write,
    { successMessage, failureMessage = WRITE_FAILED_MESSAGE } = {}
  ) {
    if (status !== 'editing') return;
    setIsConfirmingClose(false);
    setErrorMessage(null);
    setStatus('writing');
    try {
      await write();
      if (successMessage) showToast({ message: successMessage });
      setStatus('finished');
    } catch {
      setErrorMessage(failureMessage);
      setStatus('editing');
    }
  }

  function saveEntry() {
    const contentError = findContentError(content);
    if (contentError === 'empty') {
      setErrorMessage('Choose a mood or write one word, then save.');
    } else if (contentError === 'textTooLong') {
      const limitText = formatNumber(MAX_TEXT_LENGTH);
      setErrorMessage(`A note can hold ${limitText} characters. Shorten it a little, then save.`);
    } else {
      const hasAnswer = content.text.trim() !== '';
      const writeEntry = async () => {
        await repository.saveEntry({ ...content, ...(!hasAnswer && NO_PROMPT), id, entryDate });
        haptics.trigger('success');
      };
      finishEditing(writeEntry, { successMessage: 'Note saved' });
    }
  }

  return {
    content,
    isWriting: status !== 'editing',
    isConfirmingClose,
    errorMessage: errorMessage ?? (hasAutosaveFailed ? AUTOSAVE_FAILED_MESSAGE : null),

    /** @param {object | ((content: object) => object)} changes */
    updateContent(changes) {
      setErrorMessage(null);
      setContent(current => ({
        ...current,
        ...(typeof changes === 'function' ? changes(current) : changes),
      }));
    },

    saveEntry,
    cancelClose: () => setIsConfirmingClose(false),
    keepDraft: () => finishEditing(() => repository.saveDraft(draft)),
    // Leaving must stay possible when storage fails. A draft that remains shows in the Journal.
    discardChanges: () => finishEditing(() => Promise.allSettled([repository.discardDraft(id)])),
    deleteEntry: () =>
      finishEditing(() => repository.deleteEntry(id), {
        successMessage: 'Note deleted',
        failureMessage: 'Your note was not deleted. Please try again.',
      }),
  };
}
