// Keeps String.fromCharCode under the engine's limit on argument count.
const CHUNK_LENGTH = 8192;

export function encodeBase64(bytes) {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    binary += String.fromCharCode.apply(null, bytes.subarray(offset, offset + CHUNK_LENGTH));
  }
  return btoa(binary);
}

export function decodeBase64(base64) {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}
