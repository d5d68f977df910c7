import * as SecureStore from 'expo-secure-store';

// Keeps the journal key and the session token out of backups and off other devices.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createSecureStorage() {
  return {
    getItem: key => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    removeItem: key => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
