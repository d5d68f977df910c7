import { hkdfSync } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

const KEY_LENGTH_BYTES = 32;

function deriveKey(secret) {
  return new Uint8Array(hkdfSync('sha256', secret, '', 'refresh-token', KEY_LENGTH_BYTES));
}

export function encryptRefreshToken(secret, refreshToken) {
  return new CompactEncrypt(Buffer.from(refreshToken))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(secret));
}

export async function decryptRefreshToken(secret, encryptedRefreshToken) {
  const { plaintext } = await compactDecrypt(encryptedRefreshToken, deriveKey(secret));
  return Buffer.from(plaintext).toString();
}
