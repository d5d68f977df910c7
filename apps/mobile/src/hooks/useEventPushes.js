import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsConnected } from '../store/deviceSlice.js';
import { registerDeviceToken } from '../store/deviceToken.js';
import { invalidateEvents } from '../store/eventsApi.js';
import { useAdapters } from './useAdapters.js';

/** Keeps the server's copy of the push token current, and opens the event of a tapped push. */
export function useEventPushes() {
  const { appState, push } = useAdapters();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isConnected = useSelector(selectIsConnected);

  useEffect(() => {
    if (!isConnected) return undefined;
    const registerToken = () => dispatch(registerDeviceToken());
    registerToken();
    const unsubscribeTokenChanges = push.subscribeToTokenChanges(registerToken);
    // The permission may have been granted in system settings.
    const unsubscribeAppState = appState.subscribe(state => state === 'active' && registerToken());
    return () => {
      unsubscribeTokenChanges();
      unsubscribeAppState();
    };
  }, [appState, dispatch, isConnected, push]);

  useEffect(() => push.subscribeToMessages(() => dispatch(invalidateEvents())), [dispatch, push]);

  useEffect(
    () =>
      push.subscribeToTaps(eventId => {
        dispatch(invalidateEvents());
        navigation.navigate('EventDetail', { eventId });
      }),
    [dispatch, navigation, push]
  );
}
