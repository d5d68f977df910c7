import { useEffect, useReducer, useState } from 'react';
import { useJournalRepository } from './useJournalRepository.js';

/**
 * Runs `query(repository, signal)`, and again whenever `topic` changes. The result lives in
 * component state alone, which keeps decrypted values out of the store and its persistence.
 *
 * @param {Function} query Must keep its identity between renders; a new one starts a new load.
 * @param {'entries' | 'drafts'} [topic]
 * @returns {{ data?: any, error?: Error, reload: () => void }} Both are undefined while loading.
 */
export function useJournalQuery(query, topic) {
  const repository = useJournalRepository();
  const [result, setResult] = useState({});
  const [reloadCount, reload] = useReducer(count => count + 1, 0);

  useEffect(() => topic && repository.subscribe(topic, reload), [repository, topic]);

  useEffect(() => {
    const controller = new AbortController();
    function publishResult(outcome) {
      if (!controller.signal.aborted) setResult({ query, ...outcome });
    }
    query(repository, controller.signal).then(
      data => publishResult({ data }),
      error => publishResult({ error })
    );
    return () => controller.abort();
  }, [repository, query, reloadCount]);

  const { data, error } = result.query === query ? result : {};
  return { data, error, reload };
}
