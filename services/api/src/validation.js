import Ajv from 'ajv';
import addFormats from 'ajv-formats';

const MAX_VALUE_COUNT = 10_000;

// The stock formats accept values that PostgreSQL or Date refuses: "urn:uuid:" prefixes, the year
// 0000, leap seconds and offsets beyond 14 hours.
export const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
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

/**
 * Checks what no route's schema expresses: text that PostgreSQL refuses, and a number of values
 * that would make collecting every schema error slow.
 * @returns {string | null} A description of the first problem.
 */
export function findInputProblem(root) {
  // Iterative, because the nesting depth is the client's choice. The loop also visits added values.
  const values = [root];
  for (const value of values) {
    if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
      return 'Text must be valid Unicode without NUL';
    }
    const children = typeof value === 'object' && value !== null ? Object.values(value) : [];
    if (values.length + children.length > MAX_VALUE_COUNT) {
      return `A request must hold at most ${MAX_VALUE_COUNT} values`;
    }
    values.push(...children);
  }
  return null;
}
