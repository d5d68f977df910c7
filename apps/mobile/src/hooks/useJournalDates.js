import { useJournalQuery } from './useJournalQuery.js';

const NO_DATES = new Set();

const listEntryDates = repository => repository.listEntryDates();

/** Returns the Set of dates that have a journal entry. */
export function useJournalDates() {
  return useJournalQuery(listEntryDates, 'entries').data ?? NO_DATES;
}
