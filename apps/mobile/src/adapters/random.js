import { getRandomValues } from 'expo-crypto';
import { v4 as createUuidV4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

export function createRandom() {
  // expo-crypto's getRandomBytes can fall back to Math.random in development builds.
  const getBytes = length => getRandomValues(new Uint8Array(length));
  // Hermes has no global `crypto`, so uuid needs its bytes passed in.
  const createUuid = () => createUuidV4({ random: getBytes(UUID_BYTE_COUNT) });
  return { getBytes, createUuid };
}
