import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { refreshRemoteData } from '../store/remoteData.js';

/** Reloads the catalogue and entitlement on request, and reports whether that is in progress. */
export function useRemoteRefresh() {
  const dispatch = useDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await dispatch(refreshRemoteData());
    setIsRefreshing(false);
  }, [dispatch]);

  return { isRefreshing, refresh };
}
