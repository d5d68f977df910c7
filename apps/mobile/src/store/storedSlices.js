import { isValidDate } from '../domain/dates.js';
import { RECORD_TYPES } from '../domain/syncRecords.js';
import { CATALOGUE_LIST_NAMES } from './catalogueSlice.js';

const isObject = value => typeof value === 'object' && value !== null;
const hasValuesMatching = (value, isValid) =>
  isObject(value) && Object.values(value).every(isValid);

function hasCollections(collections, isValidItem) {
  return (
    Object.keys(RECORD_TYPES).every(type => hasValuesMatching(collections?.[type], isValidItem)) &&
    Object.keys(collections.periodDay).every(isValidDate)
  );
}

function isValidOperation(operation) {
  return typeof operation?.operationId === 'string' && isObject(operation.payload);
}

/**
 * The persisted slices. A stored value that fails `isValid` is dropped. `isCache` marks those that
 * the server can supply again, which are also dropped when they cannot be read.
 */
export const STORED_SLICES = {
  records: {
    isCache: true,
    isValid: state => hasCollections(state, isObject),
  },
  catalogue: {
    isCache: true,
    isValid: state =>
      CATALOGUE_LIST_NAMES.every(
        name => Array.isArray(state[name]?.items) && state[name].items.every(isObject)
      ),
  },
  entitlement: {
    isCache: true,
    isValid: state => state.current === null || isObject(state.current?.capabilities),
  },
  queue: {
    isCache: false,
    isValid: state =>
      Number.isFinite(state.clockOffsetMs) && hasCollections(state.operations, isValidOperation),
  },
  preferences: {
    isCache: false,
    isValid: state => ['system', 'light', 'dark'].includes(state.appearance),
  },
};
