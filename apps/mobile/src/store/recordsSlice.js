import { createAction, createReducer, original } from '@reduxjs/toolkit';
import { createEmptyCollections, mergeChanges, RECORD_TYPES } from '../domain/syncRecords.js';

/** Carries the result of `exchangeChanges` to the records and the queue in one step. */
export const syncCompleted = createAction('sync/completed');

const initialState = { cursor: null, ...createEmptyCollections() };

/** The member's data as the server last confirmed it, by operation type and key. */
export const recordsReducer = createReducer(initialState, builder => {
  builder.addCase(syncCompleted, (state, { payload: { cursor, changePages } }) => {
    state.cursor = cursor;
    for (const [type, { collection }] of Object.entries(RECORD_TYPES)) {
      const changedRecords = changePages.flatMap(changes => changes[collection]);
      state[type] = mergeChanges(type, original(state)[type], changedRecords);
    }
  });
});
