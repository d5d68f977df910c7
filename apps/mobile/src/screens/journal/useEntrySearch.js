import { useCallback, useState } from 'react';
import { useJournalQuery } from '../../hooks/useJournalQuery.js';

const NO_ENTRIES = [];

/**
 * Searches for `query` and returns the matches found so far. Those of the previous query stay until
 * the first new ones arrive, so that the list does not blink on each keystroke.
 */
export function useEntrySearch(query) {
  const [partialMatches, setPartialMatches] = useState(NO_ENTRIES);

  const searchEntries = useCallback(
    async (repository, signal) => {
      let matches = NO_ENTRIES;
      function appendMatches(newMatches) {
        matches = [...matches, ...newMatches];
        setPartialMatches(matches);
      }
      await repository.searchEntries({ query, signal, onMatches: appendMatches });
      if (!signal.aborted) setPartialMatches(matches);
      return matches;
    },
    [query]
  );
  const { data: allMatches, error, reload } = useJournalQuery(searchEntries, 'entries');

  return { matches: allMatches ?? partialMatches, isComplete: Boolean(allMatches), error, reload };
}
