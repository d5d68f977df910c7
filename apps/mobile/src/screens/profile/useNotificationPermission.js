import { useEffect, useState } from 'react';
import { useAdapters } from '../../hooks/useAdapters.js';

/** `permission` is null until it is read, and is read again on return from system settings. */
export function useNotificationPermission() {
  const { appState, crashReporter, notifications } = useAdapters();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    function readPermission() {
      notifications.getPermission().then(setPermission, crashReporter.captureError);
    }

    readPermission();
    return appState.subscribe(state => state === 'active' && readPermission());
  }, [appState, crashReporter, notifications]);

  /** Prompts if the member has not yet decided, and resolves with whether it is granted. */
  async function ensurePermission() {
    const result = await notifications.requestPermission();
    setPermission(result);
    return result === 'granted';
  }

  return { permission, ensurePermission };
}
