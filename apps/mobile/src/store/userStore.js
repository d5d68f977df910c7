import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { ApiError } from '../services/apiClient.js';
import { createRetryingTask } from '../services/retryingTask.js';
import { api } from './api.js';
import { catalogueReducer } from './catalogueSlice.js';
import { cycleNoticeReducer } from './cycleNoticeSlice.js';
import { deviceReducer, refreshClock } from './deviceSlice.js';
import { entitlementReducer } from './entitlementSlice.js';
import { lastImportReducer } from './lastImportSlice.js';
import { createPersistedReducers } from './persistence.js';
import { preferencesReducer } from './preferencesSlice.js';
import { queueReducer } from './queueSlice.js';
import { recordsReducer } from './recordsSlice.js';
import { fetchRemoteData } from './remoteData.js';
import { statusReducer, storageWriteFailed, taskFinished } from './statusSlice.js';
import { drainQueue } from './sync.js';

const reducers = {
  [api.reducerPath]: api.reducer,
  catalogue: catalogueReducer,
  cycleNotice: cycleNoticeReducer,
  device: deviceReducer,
  entitlement: entitlementReducer,
  lastImport: lastImportReducer,
  preferences: preferencesReducer,
  queue: queueReducer,
  records: recordsReducer,
  status: statusReducer,
};

/**
 * Opens one user's store from the phone's cache, without a request.
 *
 * @param {object} dependencies The thunks' extra argument: `adapters`, `apiClient`, `userId`,
 *   `journalRepository` and `onUserLoaded`.
 * @returns {Promise<{ store, flushStore, closeStore }>}
 */
export async function openUserStore(dependencies) {
  const { adapters, userId } = dependencies;

  function createBackgroundTask(taskName, createThunk) {
    return createRetryingTask(async () => {
      try {
        await store.dispatch(createThunk());
        store.dispatch(taskFinished({ taskName, errorCode: null }));
      } catch (error) {
        if (!(error instanceof ApiError)) adapters.crashReporter.captureError(error);
        store.dispatch(taskFinished({ taskName, errorCode: error.code ?? 'unexpected_error' }));
        throw error;
      }
    });
  }

  const syncTask = createBackgroundTask('sync', drainQueue);
  const refreshTask = createBackgroundTask('refresh', fetchRemoteData);

  const flushStore = () => persistor.flush();

  const store = configureStore({
    reducer: await createPersistedReducers({
      reducers,
      storage: adapters.storage,
      userId,
      onWriteError: () => store.dispatch(storageWriteFailed()),
    }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...dependencies, flushStore, syncTask, refreshTask } },
        // Both checks walk years of records on every action in development builds.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  store.dispatch(refreshClock());

  let persistor;
  await new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });

  async function closeStore() {
    syncTask.stop();
    refreshTask.stop();
    store.dispatch(api.util.resetApiState());
    persistor.pause();
    await flushStore();
  }

  return { store, closeStore, flushStore };
}
