export async function insertPendingRevocations(transaction, { userId, expiresAt }) {
  await transaction.raw(
    `INSERT INTO pending_revocations (provider, encrypted_refresh_token, expires_at)
     SELECT provider, encrypted_refresh_token, :expiresAt FROM identities
     WHERE user_id = :userId AND encrypted_refresh_token IS NOT NULL`,
    { userId, expiresAt }
  );
}

/** Claims due revocations by moving their next attempt to `retryAt`, in case this one fails. */
export async function claimDueRevocations(database, { now, retryAt, limit }) {
  const { rows } = await database.raw(
    `WITH due AS (
       SELECT id FROM pending_revocations WHERE next_attempt_at <= :now
       ORDER BY next_attempt_at, id LIMIT :limit
       FOR UPDATE SKIP LOCKED
     )
     UPDATE pending_revocations SET next_attempt_at = :retryAt
     FROM due WHERE pending_revocations.id = due.id
     RETURNING due.id, provider, encrypted_refresh_token AS "encryptedRefreshToken"`,
    { now, retryAt, limit }
  );
  return rows;
}

export async function deletePendingRevocation(database, revocationId) {
  await database('pending_revocations').where({ id: revocationId }).delete();
}

export async function deleteExpiredRevocations(database, now) {
  await database('pending_revocations').where('expires_at', '<=', now).delete();
}
