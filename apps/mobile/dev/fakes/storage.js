const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

/** An in-memory AsyncStorage. As on Android, a row over 2 MB can be written but not read. */
export function createFakeStorage() {
  const values = new Map();

  async function getItem(key) {
    const value = values.get(key) ?? null;
    if (value !== null && new Blob([value]).size > ANDROID_ROW_LIMIT_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: ${key}`);
    }
    return value;
  }

  return {
    values,
    getItem,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: keys => Promise.all(keys.map(async key => [key, await getItem(key)])),
    multiRemove: async keys => keys.forEach(key => values.delete(key)),
  };
}
