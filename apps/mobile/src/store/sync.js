import { createModifiedAt, getOperationKey } from '../domain/syncRecords.js';
import { exchangeChanges, MAX_BATCH_SIZE } from '../services/syncExchange.js';
import { operationsQueued, selectPendingOperations } from './queueSlice.js';
import { syncCompleted } from './recordsSlice.js';

/** Sends the queue in batches and pulls changes. Callers use `syncNow`, which never overlaps runs. */
export function drainQueue() {
  return async (dispatch, getState, { adapters, apiClient }) => {
    do {
      const exchange = await exchangeChanges({
        apiClient,
        clock: adapters.clock,
        cursor: getState().records.cursor,
        operations: selectPendingOperations(getState()).slice(0, MAX_BATCH_SIZE),
      });
      dispatch(syncCompleted(exchange));
    } while (selectPendingOperations(getState()).length > 0);
  };
}

/** Resolves with `{ error }`, null on success. A failed sync is retried in the background. */
export function syncNow() {
  return (dispatch, getState, { syncTask }) => syncTask.run();
}

/** Applies `edits` (`{ type, payload }`) on the phone at once and starts a sync. */
export function queueEdits(edits) {
  return (dispatch, getState, { adapters: { clock, random }, flushStore }) => {
    const { queue, records } = getState();
    const serverNowMs = clock.now() + queue.clockOffsetMs;

    const operations = edits.map(edit => {
      const key = getOperationKey(edit);
      const replacedValue = queue.operations[edit.type][key] ?? records[edit.type][key];
      const modifiedAt = createModifiedAt(serverNowMs, replacedValue?.modifiedAt);
      return { operationId: random.createUuid(), modifiedAt, ...edit };
    });
    dispatch(operationsQueued(operations));
    // redux-persist writes on a timer, and Android runs none while the app is in the background.
    flushStore();
    dispatch(syncNow());
  };
}
