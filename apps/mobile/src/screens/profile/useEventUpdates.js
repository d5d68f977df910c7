import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';
import { isOfflineError } from '../../services/apiClient.js';
import { registerDeviceToken } from '../../store/deviceToken.js';

/** The server sends these pushes, so the setting lives there and needs a connection. */
export function useEventUpdates() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { apiClient, user, updateUser } = useSession();
  const [pendingValue, setPendingValue] = useState(null);

  async function saveEventUpdates(wantsEventUpdates) {
    setPendingValue(wantsEventUpdates);
    try {
      const { data } = await apiClient.patch('/v1/me', { wantsEventUpdates });
      await updateUser(data);
      if (wantsEventUpdates) dispatch(registerDeviceToken());
    } catch (error) {
      const cause = isOfflineError(error) ? "You're offline" : 'Something went wrong';
      showToast({ message: `${cause}, so event updates did not change.` });
    } finally {
      setPendingValue(null);
    }
  }

  return {
    wantsEventUpdates: pendingValue ?? user.wantsEventUpdates,
    isSaving: pendingValue !== null,
    saveEventUpdates,
  };
}
