import { createSlice } from '@reduxjs/toolkit';
import { syncCompleted } from './recordsSlice.js';

/** How the background tasks and storage writes last went. Never persisted. */
const statusSlice = createSlice({
  name: 'status',
  initialState: {
    errors: { sync: null, refresh: null },
    rejectedOperationCount: 0,
    failedWriteCount: 0,
  },
  reducers: {
    taskFinished(state, { payload: { taskName, errorCode } }) {
      state.errors[taskName] = errorCode ? { code: errorCode } : null;
    },
    storageWriteFailed(state) {
      state.failedWriteCount += 1;
    },
  },
  extraReducers: builder => {
    builder.addCase(syncCompleted, (state, { payload: { results } }) => {
      state.rejectedOperationCount += results.filter(({ status }) => status === 'rejected').length;
    });
  },
});

export const statusReducer = statusSlice.reducer;
export const { taskFinished, storageWriteFailed } = statusSlice.actions;

/** `{ code }` of the last sync if it failed, else null. */
export const selectSyncError = state => state.status.errors.sync;
/** `{ code }` of the last reload of the catalogue and entitlement if it failed, else null. */
export const selectRefreshError = state => state.status.errors.refresh;
export const selectRejectedOperationCount = state => state.status.rejectedOperationCount;
export const selectFailedWriteCount = state => state.status.failedWriteCount;
