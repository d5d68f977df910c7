import { AppState } from 'react-native';

export function createAppState() {
  return {
    getState: () => AppState.currentState,
    /** Calls `listener('active' | 'inactive' | 'background')` on each change. */
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
  };
}
