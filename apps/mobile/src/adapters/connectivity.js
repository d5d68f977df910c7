import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // NetInfo's reachability probe contacts a third-party host; a failed API request says the same.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    /** Calls `listener(isConnected)` with the current value and on each change. */
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
