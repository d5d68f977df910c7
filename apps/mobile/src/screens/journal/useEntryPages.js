import { useCallback, useRef, useState } from 'react';
import { useJournalQuery } from '../../hooks/useJournalQuery.js';
import { useJournalRepository } from '../../hooks/useJournalRepository.js';
import { PAGE_SIZE } from '../../services/journal/journalReader.js';

/**
 * The entries loaded so far, as `list`: `{ entries, hasMore, keyLostCount }`. After a save or a
 * deletion it reloads as many as were loaded, so that the scroll position holds.
 */
export function useEntryPages() {
  const repository = useJournalRepository();
  const limitRef = useRef(PAGE_SIZE);
  const listLoadedEntries = useCallback(
    () => repository.listEntries({ limit: limitRef.current }),
    [repository]
  );
  const { data: baseList, error, reload } = useJournalQuery(listLoadedEntries, 'entries');
  const [extension, setExtension] = useState({});
  const list = extension.baseList === baseList ? extension.list : baseList;

  async function loadNextPage() {
    if (!list?.hasMore) return;
    const offset = list.entries.length;
    limitRef.current = offset + PAGE_SIZE;
    try {
      const page = await repository.listEntries({ offset });
      setExtension({ baseList, list: { ...page, entries: [...list.entries, ...page.entries] } });
    } catch {
      // A fault that lasts fails the reload too, which shows the retry state.
      reload();
    }
  }

  return { list, error, reload, loadNextPage };
}
