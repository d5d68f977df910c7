import { findUserByEmail, updateUser } from '../../db/users.js';
import { normalizeEmail } from '../users.js';

/** Resolves with the updated user, or null when no account has that address. */
export async function setEditorFlag({ database }, { email, isEditor }) {
  const user = await findUserByEmail(database, normalizeEmail(email));
  return user ? updateUser(database, user.id, { isEditor }) : null;
}
