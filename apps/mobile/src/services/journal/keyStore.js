import { decodeBase64, encodeBase64 } from './base64.js';
import { getKeyId, KEY_LENGTH } from './cipher.js';
import { createTaskQueue } from './taskScheduling.js';

/** @typedef {{ id: string, bytes: Uint8Array }} JournalKey */

function parseKey(storedValue) {
  const bytes = decodeBase64(storedValue);
  if (bytes.length !== KEY_LENGTH) {
    throw new RangeError(`journal key must be ${KEY_LENGTH} bytes, received ${bytes.length}`);
  }
  return { id: getKeyId(bytes), bytes };
}

/**
 * One user's journal key. A read that throws is passed on and never taken for a missing key, since
 * generating a key then would overwrite the only one that opens the journal.
 */
export function createKeyStore({ secureStorage, random, userId }) {
  const itemName = `ritu.${userId}.journalKey`;
  const enqueueTask = createTaskQueue();
  let cachedKey = null;

  async function loadKey() {
    if (cachedKey) return cachedKey;
    const storedValue = await secureStorage.getItem(itemName);
    cachedKey = storedValue === null ? null : parseKey(storedValue);
    return cachedKey;
  }

  async function generateKey() {
    const generatedValue = encodeBase64(await random.getBytes(KEY_LENGTH));
    await secureStorage.setItem(itemName, generatedValue);
    if ((await secureStorage.getItem(itemName)) !== generatedValue) {
      throw new Error('secureStorage did not return the journal key that was just written');
    }
    cachedKey = parseKey(generatedValue);
    return cachedKey;
  }

  return {
    /** @returns {Promise<JournalKey | null>} */
    readKey: () => enqueueTask(loadKey),

    /** @returns {Promise<JournalKey>} */
    readOrCreateKey: () => enqueueTask(async () => (await loadKey()) ?? generateKey()),

    deleteKey: () =>
      enqueueTask(() => {
        cachedKey = null;
        return secureStorage.removeItem(itemName);
      }),
  };
}
