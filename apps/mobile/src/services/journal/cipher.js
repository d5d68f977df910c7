import nacl from 'tweetnacl';

export const KEY_LENGTH = nacl.secretbox.keyLength;
export const NONCE_LENGTH = nacl.secretbox.nonceLength;

/** Encrypts and authenticates `plaintext` under a fresh random nonce. */
export async function encryptBytes(plaintext, { key, random }) {
  const nonce = await random.getBytes(NONCE_LENGTH);
  return { nonce, ciphertext: nacl.secretbox(plaintext, nonce, key.bytes) };
}

export function decryptBytes({ nonce, ciphertext }, key) {
  const plaintext = nacl.secretbox.open(ciphertext, nonce, key.bytes);
  if (!plaintext) throw new Error(`ciphertext failed authentication under key ${key.id}`);
  return plaintext;
}

/** Names a key without revealing it: the first four bytes of its SHA-512 hash, in hexadecimal. */
export function getKeyId(keyBytes) {
  const hashPrefix = Array.from(nacl.hash(keyBytes).subarray(0, 4));
  return hashPrefix.map(byte => byte.toString(16).padStart(2, '0')).join('');
}
