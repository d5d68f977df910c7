import { AppState, Platform } from 'react-native';
import { isSystemScreenOpen } from './systemScreen.js';

// Android has no 'inactive' state, and reports a system screen above the app as 'background'.
function toAppState(nativeState) {
  const isUnderSystemScreen = Platform.OS === 'android' && isSystemScreenOpen();
  return nativeState === 'background' && isUnderSystemScreen ? 'inactive' : nativeState;
}

export function createAppState() {
  return {
    getState: () => toAppState(AppState.currentState),
    /** Calls `listener('active' | 'inactive' | 'background')` on each change. */
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state =>
        listener(toAppState(state))
      );
      return () => subscription.remove();
    },
  };
}
