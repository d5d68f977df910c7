import Ajv from 'ajv';
import addFormats from 'ajv-formats';

// The stock formats accept values that PostgreSQL or Date refuses: "urn:uuid:" prefixes, the year
// 0000, leap seconds and offsets beyond 14 hours.
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const DATE_PATTERN = /^(19|2\d)\d\d-/;
const TIME_PATTERN = /^T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

function isDate(value) {
  return DATE_PATTERN.test(value) && addFormats.get('date').validate(value);
}

function isDateTime(value) {
  return isDate(value.slice(0, 10)) && TIME_PATTERN.test(value.slice(10));
}

/** @param {import('ajv').Options} [options] */
export function createAjv(options) {
  const ajv = new Ajv({
    allErrors: true,
    allowUnionTypes: true,
    useDefaults: true,
    addUsedSchema: false,
    ...options,
  });
  addFormats(ajv);
  ajv.addFormat('uuid', UUID_PATTERN);
  ajv.addFormat('date', isDate);
  ajv.addFormat('date-time', isDateTime);
  return ajv;
}

/** Whether any string in `root` has a NUL or an unpaired surrogate, which PostgreSQL refuses. */
export function containsInvalidText(root) {
  // Iterative, because the nesting depth is the client's choice.
  const pendingValues = [root];
  while (pendingValues.length > 0) {
    const value = pendingValues.pop();
    if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
      return true;
    }
    if (typeof value === 'object' && value !== null) {
      Object.values(value).forEach(child => pendingValues.push(child));
    }
  }
  return false;
}
