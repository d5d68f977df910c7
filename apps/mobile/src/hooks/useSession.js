import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/**
 * Returns `{ apiClient, startSession, endSession, updateUser }`, with `user`, `store` and
 * `journalRepository` while signed in, and `endReason` after a session ended.
 */
export function useSession() {
  return useContext(SessionContext);
}
