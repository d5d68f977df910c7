import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../../../hooks/useAdapters.js';
import { useJournalRepository } from '../../../hooks/useJournalRepository.js';

const AUTOSAVE_DELAY_MS = 500;

/**
 * Stores `draft` after a pause in editing, on leaving the foreground and on unmount; without
 * changes it removes the stored draft instead. Returns whether the last attempt failed.
 */
export function useDraftAutosave({ draft, hasChanges, isEnabled }) {
  const repository = useJournalRepository();
  const { appState } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);

  const writeDraft = useEffectEvent(async () => {
    if (!isEnabled) return;
    try {
      await (hasChanges ? repository.saveDraft(draft) : repository.removeDraft(draft.id));
      setHasFailed(false);
    } catch {
      setHasFailed(hasChanges);
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => writeDraft(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft, isEnabled]);

  useEffect(() => {
    const unsubscribe = appState.subscribe(state => state !== 'active' && writeDraft());
    return () => {
      unsubscribe();
      writeDraft();
    };
  }, [appState]);

  return hasFailed;
}
