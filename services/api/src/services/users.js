import { updateUser } from '../db/users.js';
import { createAccountDeletedError } from './sessions.js';

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

export async function updateProfile({ database }, userId, { locale, wantsEventUpdates }) {
  const user = await updateUser(database, userId, { locale, wantsEventUpdates });
  if (!user) {
    throw createAccountDeletedError();
  }
  return user;
}
