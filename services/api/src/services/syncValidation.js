import { HOUR_MS } from '../constants.js';
import { findExistingPracticeIds } from '../db/catalogue.js';
import { dateTimeSchema } from '../schemas/common.js';
import { payloadSchemas } from '../schemas/sync.js';
import { createAjv } from '../validation.js';

const LATEST_UTC_OFFSET_MS = 14 * HOUR_MS;

const ajv = createAjv({ allErrors: false });
const validateTimestamp = ajv.compile(dateTimeSchema);
const payloadValidators = new Map(
  Object.entries(payloadSchemas).map(([type, schema]) => [type, ajv.compile(schema)])
);

function isFutureDated({ date, localDate }, now) {
  const latestDate = new Date(now + LATEST_UTC_OFFSET_MS).toISOString().slice(0, 10);
  return (date ?? localDate ?? latestDate) > latestDate;
}

function toRecord({ operationId, modifiedAt, payload }, now) {
  return {
    ...payload,
    // PostgreSQL returns UUIDs in lower case, and keys are compared as strings.
    ...(payload.id && { id: payload.id.toLowerCase() }),
    ...(payload.practiceId && { practiceId: payload.practiceId.toLowerCase() }),
    ...(payload.isLogged === false && { flow: null }),
    operationId,
    // A phone whose clock runs ahead must not win against later edits.
    modifiedAt: new Date(Math.min(Date.parse(modifiedAt), now)),
  };
}

function parseOperation(operation, now) {
  const { type, modifiedAt, payload } = operation;
  if (!payloadValidators.get(type)?.(payload) || !validateTimestamp(modifiedAt)) {
    return { rejectionCode: 'invalid_operation' };
  }
  if (isFutureDated(payload, now)) {
    return { rejectionCode: 'future_date' };
  }
  return { type, record: toRecord(operation, now) };
}

/** Resolves with `{ type, record }` or `{ rejectionCode }` for each operation, in order. */
export async function parseOperations(database, operations, now) {
  const parsedOperations = operations.map(operation => parseOperation(operation, now));
  const practiceIds = parsedOperations.map(({ record }) => record?.practiceId).filter(Boolean);
  if (practiceIds.length === 0) {
    return parsedOperations;
  }

  const existingIds = await findExistingPracticeIds(database, practiceIds);
  return parsedOperations.map(operation =>
    operation.record?.practiceId && !existingIds.has(operation.record.practiceId)
      ? { rejectionCode: 'unknown_practice' }
      : operation
  );
}
