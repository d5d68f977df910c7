import { useSession } from './useSession.js';

/** Returns the signed-in user's journal repository. */
export function useJournalRepository() {
  const { journalRepository } = useSession();
  return journalRepository;
}
