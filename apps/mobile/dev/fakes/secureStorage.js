import { createFakeStorage } from './storage.js';

const VALID_KEY_PATTERN = /^[\w.-]+$/;

/** A keystore over `storage` that accepts the same keys as expo-secure-store. */
export function createFakeSecureStorage(storage = createFakeStorage()) {
  function toStorageKey(key) {
    if (!VALID_KEY_PATTERN.test(key)) throw new Error(`Invalid secure storage key: ${key}`);
    return `fakeKeystore:${key}`;
  }

  return {
    values: storage.values,
    getItem: async key => storage.getItem(toStorageKey(key)),
    setItem: async (key, value) => storage.setItem(toStorageKey(key), value),
    removeItem: async key => storage.removeItem(toStorageKey(key)),
  };
}
