import { getStoredState, persistReducer } from 'redux-persist';
import { STORED_SLICES } from './storedSlices.js';

const CACHE_FORMAT_VERSION = 1;

async function readSlice(persistConfig) {
  const { isCache, isValid } = STORED_SLICES[persistConfig.key];
  try {
    const state = await getStoredState(persistConfig);
    return state && isValid(state) ? state : undefined;
  } catch (error) {
    const isCorrupt = error instanceof SyntaxError || error instanceof TypeError;
    if (isCache || isCorrupt) return undefined;
    throw error;
  }
}

/**
 * Returns `reducers` with each of STORED_SLICES persisted under its own key, so that an edit
 * rewrites only the queue. The slices are read here first, because redux-persist treats a failed
 * read as empty and would overwrite unsynced edits; this rejects instead.
 */
export async function createPersistedReducers({ reducers, storage, userId, onWriteError }) {
  const entries = await Promise.all(
    Object.keys(STORED_SLICES).map(async key => {
      const persistConfig = {
        key,
        keyPrefix: `ritu/${userId}/state/`,
        version: CACHE_FORMAT_VERSION,
        storage,
        timeout: 0,
        writeFailHandler: onWriteError,
      };
      const storedState = await readSlice(persistConfig);
      const readStoredState = async () => storedState;
      return [
        key,
        persistReducer({ ...persistConfig, getStoredState: readStoredState }, reducers[key]),
      ];
    })
  );
  return { ...reducers, ...Object.fromEntries(entries) };
}
