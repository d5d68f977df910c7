import { Platform } from 'react-native';

let deviceCount = 0;

function createToken() {
  deviceCount += 1;
  return `fake-${Date.now()}-${deviceCount}`;
}

/** `tap`, `receive` and `rotateToken` stand in for the system. */
export function createFakePush() {
  const listeners = { tokenChange: new Set(), message: new Set(), tap: new Set() };
  let token = createToken();
  let launchEventId = null;

  function subscribe(type, listener) {
    listeners[type].add(listener);
    return () => listeners[type].delete(listener);
  }

  function emit(type, eventId) {
    listeners[type].forEach(listener => listener(eventId));
  }

  return {
    register: async () => ({
      token,
      platform: Platform.OS === 'android' ? 'android' : 'ios',
      environment: 'sandbox',
    }),
    async unregister() {
      token = createToken();
    },
    subscribeToTokenChanges: listener => subscribe('tokenChange', listener),
    subscribeToMessages: listener => subscribe('message', listener),

    subscribeToTaps(listener) {
      if (launchEventId) listener(launchEventId);
      launchEventId = null;
      return subscribe('tap', listener);
    },

    /** A tap while the app is closed is reported at the next launch. */
    tap(eventId) {
      if (listeners.tap.size === 0) launchEventId = eventId;
      emit('tap', eventId);
    },

    receive: eventId => emit('message', eventId),

    rotateToken() {
      token = createToken();
      emit('tokenChange');
      return token;
    },
  };
}
