export async function updateSyncVersion(transaction, userId, version) {
  await transaction('users').where({ id: userId }).update({ sync_version: version });
}

/** Remembers the ids and resolves with the set of those that were not known before. */
export async function insertOperationIds(transaction, { userId, operationIds, receivedAt }) {
  const { rows } = await transaction.raw(
    `INSERT INTO sync_operations (user_id, operation_id, received_at)
     SELECT ?, unnest(?::text[]), ?
     ON CONFLICT DO NOTHING RETURNING operation_id`,
    [userId, operationIds, receivedAt]
  );
  return new Set(rows.map(row => row.operation_id));
}

export async function deleteOperationIdsBefore(database, cutoff) {
  await database('sync_operations').where('received_at', '<', cutoff).delete();
}
