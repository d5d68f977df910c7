import { toEntryContent } from '../../domain/journalEntry.js';
import { decodeBase64, encodeBase64 } from './base64.js';
import { decryptBytes, encryptBytes } from './cipher.js';

const FORMAT_VERSION = 1;

/**
 * Builds the stored form of an entry or draft. `metadata` stays readable, and so do the photo ids,
 * which lets the sweep find orphan files without the key.
 */
export async function encryptRecord({ metadata, content }, { key, random }) {
  const plaintext = new TextEncoder().encode(JSON.stringify(content));
  const { nonce, ciphertext } = await encryptBytes(plaintext, { key, random });
  return {
    version: FORMAT_VERSION,
    ...metadata,
    keyId: key.id,
    photoIds: content.photoIds,
    nonce: encodeBase64(nonce),
    cipher: encodeBase64(ciphertext),
  };
}

/** Returns null for a stored value that is missing, malformed or of an unknown version. */
export function parseRecord(storedValue) {
  try {
    const record = JSON.parse(storedValue);
    const isWellFormed = Array.isArray(record.photoIds) && typeof record.cipher === 'string';
    return record.version === FORMAT_VERSION && isWellFormed ? record : null;
  } catch {
    return null;
  }
}

/** Returns the content, or null when it is damaged. The cause is dropped: it may quote plaintext. */
export function decryptRecord(record, key) {
  try {
    const encrypted = {
      nonce: decodeBase64(record.nonce),
      ciphertext: decodeBase64(record.cipher),
    };
    return toEntryContent(JSON.parse(new TextDecoder().decode(decryptBytes(encrypted, key))));
  } catch {
    return null;
  }
}
