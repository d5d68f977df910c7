import { findUserByEmail } from '../db/users.js';
import { deleteAccount } from './accountDeletion.js';
import { consumeSignInCode } from './signInCodes.js';
import { normalizeEmail } from './users.js';

/** Resolves with whether the address had an account. Throws when `code` is not its valid code. */
export async function deleteAccountByCode(context, { email, code, ip }) {
  await consumeSignInCode(context, { email, code, ip, purpose: 'deleteAccount' });
  const user = await findUserByEmail(context.database, normalizeEmail(email));
  if (user) {
    await deleteAccount(context, user.id);
  }
  return Boolean(user);
}
