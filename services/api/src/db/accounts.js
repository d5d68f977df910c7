/**
 * Serialises one user's registrations and deletion, and resolves with undefined for a deleted user.
 * Take it before any event lock. It does not block the foreign key check of a push to this user,
 * which runs under an event lock and would otherwise deadlock with a deletion.
 */
export function lockAccount(transaction, userId) {
  return transaction('users').where({ id: userId }).forNoKeyUpdate().first('id', 'email');
}

/** Every table with a user id cascades. */
export async function deleteUser(transaction, userId) {
  await transaction('users').where({ id: userId }).delete();
}
