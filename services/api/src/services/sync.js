import { DAY_MS } from '../constants.js';
import {
  findStoredRecords,
  listChanges,
  RECORD_TYPES,
  upsertRecords,
} from '../db/syncedRecords.js';
import {
  deleteOperationIdsBefore,
  insertOperationIds,
  updateSyncVersion,
} from '../db/syncOperations.js';
import { runAccountTransaction } from './accountTransaction.js';
import { parseOperations } from './syncValidation.js';

const MAX_CHANGE_COUNT = 2000;
const OPERATION_ID_RETENTION_MS = 90 * DAY_MS;
const NO_CHANGES = Object.fromEntries(
  Object.values(RECORD_TYPES).map(({ listName }) => [listName, []])
);

function isLaterWrite(record, otherRecord) {
  const differenceMs = record.modifiedAt - otherRecord.modifiedAt;
  return differenceMs === 0 ? record.operationId > otherRecord.operationId : differenceMs > 0;
}

function selectLatestRecords(type, records) {
  const { keyField } = RECORD_TYPES[type];
  const latestByKey = new Map();
  for (const record of records) {
    const key = keyField && record[keyField];
    if (!latestByKey.has(key) || isLaterWrite(record, latestByKey.get(key))) {
      latestByKey.set(key, record);
    }
  }
  return [...latestByKey.values()];
}

/** Resolves with the user's new version and the status of each of `operations`. */
async function writeOperations(transaction, { lockedUser, operations, now }) {
  const userId = lockedUser.id;
  let version = lockedUser.syncVersion;

  const unseenIds = await insertOperationIds(transaction, {
    userId,
    operationIds: operations.map(({ record }) => record.operationId),
    receivedAt: new Date(now),
  });
  // Removing each id as it is met also makes a repeat within the batch a duplicate.
  const newOperations = operations.filter(({ record }) => unseenIds.delete(record.operationId));

  const statuses = new Map(operations.map(operation => [operation, 'duplicate']));
  for (const type of new Set(newOperations.map(operation => operation.type))) {
    const typeOperations = newOperations.filter(operation => operation.type === type);
    const records = typeOperations.map(({ record }) => record);
    const storedRecords = await findStoredRecords(transaction, { userId, type, records });
    // A stored record that wins also gets a new version, so that the losing phone receives it.
    const winners = selectLatestRecords(type, [...storedRecords, ...records]);
    await upsertRecords(transaction, { userId, type, records: winners, afterVersion: version });
    version += winners.length;

    for (const operation of typeOperations) {
      statuses.set(operation, winners.includes(operation.record) ? 'applied' : 'superseded');
    }
  }
  await updateSyncVersion(transaction, userId, version);
  return { version, statuses };
}

async function pushOperations(context, { user, operations, now }) {
  const parsedOperations = await parseOperations(context.database, operations, now);
  const validOperations = parsedOperations.filter(({ rejectionCode }) => !rejectionCode);
  const { version, statuses } =
    validOperations.length === 0
      ? { version: user.syncVersion, statuses: new Map() }
      : await runAccountTransaction(context, user.id, ({ database }, lockedUser) =>
          writeOperations(database, { lockedUser, operations: validOperations, now })
        );

  const results = parsedOperations.map((operation, index) => ({
    operationId: operations[index].operationId,
    status: statuses.get(operation) ?? 'rejected',
    code: operation.rejectionCode,
  }));
  return { version, results };
}

/**
 * Every version up to `version` is committed, because versions are assigned under the user's row
 * lock. A record that is rewritten during the read moves above the range and arrives next time.
 */
async function pullChanges(database, { userId, afterVersion, version }) {
  const throughVersion = Math.min(version, afterVersion + MAX_CHANGE_COUNT);
  const changes =
    afterVersion === throughVersion
      ? NO_CHANGES
      : await listChanges(database, { userId, afterVersion, throughVersion });
  return { cursor: throughVersion, hasMore: throughVersion < version, changes };
}

/** Applies `operations` (last write wins per key) and returns a page of changes after `cursor`. */
export async function syncRecords(context, user, { cursor, operations }) {
  const { database, adapters } = context;
  const now = adapters.clock.now();
  const { version, results } = await pushOperations(context, { user, operations, now });
  // A cursor ahead of the version before this push predates a database restore: start again.
  const afterVersion = cursor > user.syncVersion ? 0 : (cursor ?? 0);
  const page = await pullChanges(database, { userId: user.id, afterVersion, version });
  return { ...page, results, serverTime: new Date(now) };
}

export function deleteExpiredOperationIds({ database, adapters }) {
  const cutoff = new Date(adapters.clock.now() - OPERATION_ID_RETENTION_MS);
  return deleteOperationIdsBefore(database, cutoff);
}
