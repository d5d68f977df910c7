import { USER_COLUMNS_SQL } from './users.js';

const FIND_SESSION_USER_SQL = `
  SELECT ${USER_COLUMNS_SQL}, sessions.id AS "sessionId", sessions.expires_at AS "sessionExpiresAt"
  FROM sessions JOIN users ON users.id = sessions.user_id
  WHERE sessions.token_hash = ?
`;

export async function insertSession(database, { tokenHash, userId, createdAt, expiresAt }) {
  await database('sessions').insert({
    token_hash: tokenHash,
    user_id: userId,
    created_at: createdAt,
    expires_at: expiresAt,
  });
}

export async function findSessionUser(database, tokenHash) {
  // A named statement is planned once per connection; this one runs on every request.
  const { rows } = await database
    .raw(FIND_SESSION_USER_SQL, [tokenHash])
    .options({ name: 'find_session_user' });
  return rows[0];
}

export async function updateSessionExpiry(database, tokenHash, expiresAt) {
  await database('sessions').where({ token_hash: tokenHash }).update({ expires_at: expiresAt });
}

export async function deleteSession(database, tokenHash) {
  await database('sessions').where({ token_hash: tokenHash }).delete();
}

export async function moveSessionsToDeleted(database, userId, expiresAt) {
  await database.raw(
    `WITH removed AS (DELETE FROM sessions WHERE user_id = ? RETURNING token_hash)
     INSERT INTO deleted_sessions (token_hash, expires_at) SELECT token_hash, ? FROM removed`,
    [userId, expiresAt]
  );
}

export async function isDeletedSession(database, tokenHash, now) {
  const row = await database('deleted_sessions')
    .where({ token_hash: tokenHash })
    .where('expires_at', '>', now)
    .first('expires_at');
  return row !== undefined;
}

export async function deleteExpiredSessions(database, now) {
  await database('sessions').where('expires_at', '<=', now).delete();
  await database('deleted_sessions').where('expires_at', '<=', now).delete();
}
