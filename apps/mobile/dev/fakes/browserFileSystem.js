import { createFakeFileSystem } from './fileSystem.js';

const DATABASE_NAME = 'ritu-files';
const STORE_NAME = 'files';

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openDatabase() {
  const request = globalThis.indexedDB.open(DATABASE_NAME);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  return waitForRequest(request);
}

async function fetchBytes(uri) {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

/**
 * The preview's file system. It keeps files in IndexedDB so that they survive a reload, and reads
 * the `blob:` and `data:` URIs that the browser's pickers and camera return.
 */
export function createBrowserFileSystem() {
  const databasePromise = openDatabase();

  async function runRequest(createRequest) {
    const database = await databasePromise;
    const store = database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
    return waitForRequest(createRequest(store));
  }

  return createFakeFileSystem({
    files: {
      get: uri =>
        /^(blob|data):/.test(uri) ? fetchBytes(uri) : runRequest(store => store.get(uri)),
      set: (uri, bytes) => runRequest(store => store.put(bytes, uri)),
      delete: uri => runRequest(store => store.delete(uri)),
      keys: () => runRequest(store => store.getAllKeys()),
    },
  });
}
