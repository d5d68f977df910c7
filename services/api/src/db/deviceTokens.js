/** Replaces the session's token. A token that another user registered moves to this one. */
export async function saveDeviceToken(transaction, device) {
  await deleteSessionDeviceToken(transaction, device.sessionId);
  // Selecting from sessions stores nothing if the session ended during the request.
  await transaction.raw(
    `INSERT INTO device_tokens (token, user_id, session_id, platform, environment, registered_at)
     SELECT :token, user_id, id, :platform, :environment, :registeredAt
     FROM sessions WHERE id = :sessionId FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE SET
       user_id = excluded.user_id, session_id = excluded.session_id, platform = excluded.platform,
       environment = excluded.environment, registered_at = excluded.registered_at`,
    device
  );
}

export async function deleteSessionDeviceToken(database, sessionId) {
  await database('device_tokens').where({ session_id: sessionId }).delete();
}

/** Keeps a token that the phone registered again after the vendor saw it become invalid. */
export async function deleteInvalidDeviceToken(database, { token, invalidSince }) {
  await database('device_tokens')
    .where({ token })
    .where('registered_at', '<=', invalidSince)
    .delete();
}

export function listActiveDevices(database, userId, now) {
  return database('device_tokens')
    .join('sessions', 'sessions.id', 'device_tokens.session_id')
    .where('device_tokens.user_id', userId)
    .where('sessions.expires_at', '>', now)
    .select('device_tokens.id', 'token', 'platform', 'environment');
}
