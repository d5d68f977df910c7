export function findIdentity(database, { provider, subject }) {
  return database('identities').where({ provider, subject }).first('user_id AS userId');
}

/** Keeps the stored refresh token when `encryptedRefreshToken` is null. */
export function saveIdentity(database, { provider, subject, userId, encryptedRefreshToken }) {
  return database('identities')
    .insert({ provider, subject, user_id: userId, encrypted_refresh_token: encryptedRefreshToken })
    .onConflict(['provider', 'subject'])
    .merge({
      encrypted_refresh_token: database.raw(
        'coalesce(excluded.encrypted_refresh_token, identities.encrypted_refresh_token)'
      ),
    });
}
