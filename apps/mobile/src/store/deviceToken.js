const DEVICE_TOKEN_URL = '/v1/me/device-token';
const UNREGISTER_TIMEOUT_MS = 5000;

/**
 * Sends the phone's push token to the server if notifications are allowed. It never prompts and
 * never rejects: the next launch, foreground or reconnect tries again.
 */
export function registerDeviceToken() {
  return async (dispatch, getState, { adapters, apiClient }) => {
    try {
      if ((await adapters.notifications.getPermission()) === 'granted') {
        await apiClient.put(DEVICE_TOKEN_URL, await adapters.push.register());
      }
    } catch {
      // Expected without a connection, or on an Android phone without Google's services.
    }
  };
}

/** Shows the system's permission prompt if it is still unanswered, then registers the token. */
export function enablePushes() {
  return async (dispatch, getState, { adapters: { notifications } }) => {
    if ((await notifications.getPermission()) === 'undetermined') {
      await notifications.requestPermission();
    }
    await dispatch(registerDeviceToken());
  };
}

/** Stops pushes to this phone at sign-out. It never rejects. */
export function unregisterDeviceToken() {
  return async (dispatch, getState, { adapters, apiClient }) => {
    try {
      await apiClient.delete(DEVICE_TOKEN_URL, { timeout: UNREGISTER_TIMEOUT_MS });
    } catch {
      // The server still has the token, so the phone gives it up. Android needs a connection for
      // that too, and sign-out does not wait for one.
      adapters.push.unregister().catch(() => {});
    }
  };
}
