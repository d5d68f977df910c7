export const USER_COLUMNS_SQL = `
  users.id, users.email, users.is_editor AS "isEditor", users.locale,
  users.wants_event_updates AS "wantsEventUpdates", users.created_at AS "createdAt",
  users.sync_version AS "syncVersion",
  EXISTS (SELECT FROM cycle_settings WHERE user_id = users.id) AS "isOnboarded"
`;

export function findUserById(database, userId) {
  return database('users').where({ id: userId }).first(database.raw(USER_COLUMNS_SQL));
}

export function findUserByEmail(database, email) {
  return database('users').where({ email }).first(database.raw(USER_COLUMNS_SQL));
}

/** @param {string} email A normalised address. */
export async function findOrCreateUser(database, email) {
  await database('users').insert({ email }).onConflict('email').ignore();
  return findUserByEmail(database, email);
}

/** Updates the given fields and resolves with the user, or undefined when there is none. */
export async function updateUser(database, userId, { locale, wantsEventUpdates, isEditor }) {
  const [user] = await database('users')
    .where({ id: userId })
    .update({ locale, wants_event_updates: wantsEventUpdates, is_editor: isEditor })
    .returning(database.raw(USER_COLUMNS_SQL));
  return user;
}

/**
 * Serialises one user's writes, and resolves with undefined for a deleted user. Take it before any
 * event lock. It does not block the foreign key check of a push to this user, which runs under an
 * event lock and would otherwise deadlock with a deletion.
 */
export function lockUser(transaction, userId) {
  return transaction('users')
    .where({ id: userId })
    .forNoKeyUpdate()
    .first('id', 'email', { syncVersion: 'sync_version' });
}

/** Every table with a user id cascades. */
export async function deleteUser(transaction, userId) {
  await transaction('users').where({ id: userId }).delete();
}
