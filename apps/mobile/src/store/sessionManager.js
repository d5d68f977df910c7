import { createApiClient } from '../services/apiClient.js';
import { createJournalRepository } from '../services/journal/journalRepository.js';
import { createSessionStorage } from '../services/sessionStorage.js';
import { wipeUserData } from '../services/wipeUserData.js';
import { openUserStore } from './userStore.js';

/**
 * Owns who is signed in, and the store, API client and journal that exist for that time only.
 * Its state's `status` is 'loading', 'failed', 'signedOut' or 'signedIn'.
 */
export function createSessionManager(adapters) {
  const sessionStorage = createSessionStorage(adapters);
  const clientOptions = { apiUrl: adapters.config.apiUrl, httpAdapter: adapters.httpAdapter };
  const publicApiClient = createApiClient(clientOptions);
  const listeners = new Set();
  let state = { status: 'loading' };

  function setState(nextState) {
    state = nextState;
    listeners.forEach(listener => listener());
  }

  function showSignedOut(endReason) {
    setState({ status: 'signedOut', apiClient: publicApiClient, endReason });
  }

  async function updateUser(user) {
    if (state.user?.id !== user.id) return;
    setState({ ...state, user });
    await sessionStorage.writeUser(user);
  }

  async function openSession({ token, user }) {
    const apiClient = createApiClient({ ...clientOptions, token, onError: handleApiError });
    const journalRepository = createJournalRepository({ adapters, userId: user.id });

    function handleApiError(error) {
      if (state.apiClient !== apiClient) return;
      if (error.status === 401) endSession('expired');
      if (error.code === 'account_deleted') endSession('deleted');
    }

    const userStore = await openUserStore({
      adapters,
      apiClient,
      journalRepository,
      userId: user.id,
      onUserLoaded: updateUser,
    });
    setState({ status: 'signedIn', user, apiClient, journalRepository, ...userStore });
    journalRepository.sweep().catch(adapters.crashReporter.captureError);
  }

  async function completeWipe(userId) {
    await sessionStorage.clearSession();
    await wipeUserData({ adapters, userId });
    await sessionStorage.clearPendingWipe();
  }

  /**
   * Returns to Welcome. Only 'deleted' removes the user's data from the phone.
   * @param {'signedOut' | 'expired' | 'deleted'} endReason
   */
  async function endSession(endReason) {
    if (state.status !== 'signedIn') return;
    const { user, closeStore, journalRepository } = state;
    setState({ status: 'loading' });
    try {
      await closeStore();
      if (endReason === 'deleted') {
        // The marker lets the next launch finish a wipe that was interrupted.
        await sessionStorage.writePendingWipe(user.id);
        await journalRepository.deleteAll();
        await completeWipe(user.id);
      } else {
        await sessionStorage.clearSession();
      }
      showSignedOut(endReason);
    } catch (error) {
      adapters.crashReporter.captureError(error);
      setState({ status: 'failed' });
    }
  }

  async function restoreSession() {
    setState({ status: 'loading' });
    try {
      const pendingWipeUserId = await sessionStorage.readPendingWipe();
      if (pendingWipeUserId) await completeWipe(pendingWipeUserId);
      const session = await sessionStorage.readSession();
      if (session) await openSession(session);
      else showSignedOut();
    } catch (error) {
      adapters.crashReporter.captureError(error);
      setState({ status: 'failed' });
    }
  }

  /** Signs in with the `{ token, user }` that the server issued. */
  async function startSession(session) {
    await sessionStorage.writeSession(session);
    await openSession(session);
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    actions: { restoreSession, startSession, endSession, updateUser },
    dispose() {
      state.closeStore?.();
      // A response that is still on its way then no longer matches the session, and is ignored.
      setState({ status: 'loading' });
    },
  };
}
