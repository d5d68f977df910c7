import { createSelector, createSlice } from '@reduxjs/toolkit';
import { createEmptyCollections, getOperationKey } from '../domain/syncRecords.js';
import { syncCompleted } from './recordsSlice.js';

/** Edits that the server has not acknowledged: the latest operation for each type and key. */
const queueSlice = createSlice({
  name: 'queue',
  initialState: { clockOffsetMs: 0, operations: createEmptyCollections() },
  reducers: {
    operationsQueued(state, { payload: operations }) {
      for (const operation of operations) {
        state.operations[operation.type][getOperationKey(operation)] = operation;
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(syncCompleted, (state, { payload: { results, clockOffsetMs } }) => {
      state.clockOffsetMs = clockOffsetMs;
      // Matching by id keeps an edit that replaced the sent operation during the request.
      const answeredIds = new Set(results.map(result => result.operationId));
      for (const operationsByKey of Object.values(state.operations)) {
        for (const [key, { operationId }] of Object.entries(operationsByKey)) {
          if (answeredIds.has(operationId)) delete operationsByKey[key];
        }
      }
    });
  },
});

export const queueReducer = queueSlice.reducer;
export const { operationsQueued } = queueSlice.actions;

export const selectPendingOperations = createSelector(
  state => state.queue.operations,
  operations => Object.values(operations).flatMap(Object.values)
);

export const selectPendingOperationCount = state => selectPendingOperations(state).length;
