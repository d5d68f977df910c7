import { cancelReminders } from '../services/reminderScheduler.js';
import { unregisterDeviceToken } from './deviceToken.js';

const REVOCATION_TIMEOUT_MS = 5000;

/** Stops reminders and pushes and revokes the session. Never rejects, so sign-out works offline. */
export function releaseSession() {
  return async (dispatch, getState, { adapters, apiClient }) => {
    await dispatch(unregisterDeviceToken());
    // A token that cannot be revoked now is erased from the phone and expires on the server.
    await apiClient
      .delete('/v1/auth/sessions/current', { timeout: REVOCATION_TIMEOUT_MS })
      .catch(() => {});
    // Last, because a sync or a return to the foreground during the requests schedules them again.
    await cancelReminders(adapters.notifications).catch(adapters.crashReporter.captureError);
  };
}
