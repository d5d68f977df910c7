import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../store/api.js';
import { connectivityChanged, refreshClock } from '../store/deviceSlice.js';
import { refreshRemoteData } from '../store/remoteData.js';
import { syncNow } from '../store/sync.js';
import { useAdapters } from './useAdapters.js';
import { useSession } from './useSession.js';

const MINUTE_MS = 60_000;

/** Keeps `today` current, and contacts the server at launch, on foreground and on reconnect. */
export function useDeviceEvents() {
  const { appState, clock, connectivity } = useAdapters();
  const { flushStore } = useSession();
  const dispatch = useDispatch();

  useEffect(() => {
    let timer;
    function scheduleClockRefresh() {
      const delayMs = MINUTE_MS - (clock.now() % MINUTE_MS);
      timer = setTimeout(() => {
        dispatch(refreshClock());
        scheduleClockRefresh();
      }, delayMs);
    }
    scheduleClockRefresh();
    return () => clearTimeout(timer);
  }, [clock, dispatch]);

  useEffect(() => {
    function contactServer() {
      dispatch(syncNow());
      dispatch(refreshRemoteData());
    }

    const unsubscribeAppState = appState.subscribe(state => {
      if (state !== 'active') {
        flushStore();
        return;
      }
      dispatch(refreshClock());
      dispatch(api.internalActions.onFocus());
      contactServer();
    });

    let wasConnected = true;
    const unsubscribeConnectivity = connectivity.subscribe(isConnected => {
      dispatch(connectivityChanged(isConnected));
      if (isConnected && !wasConnected) {
        dispatch(api.internalActions.onOnline());
        contactServer();
      }
      wasConnected = isConnected;
    });

    contactServer();
    return () => {
      unsubscribeAppState();
      unsubscribeConnectivity();
    };
  }, [appState, connectivity, dispatch, flushStore]);
}
