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
