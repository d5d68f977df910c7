import { findOrCreateUser, updateUser } from '../src/db/users.js';
import { normalizeEmail } from '../src/services/users.js';
import { setPlan } from './planControls.js';

export const TEST_LOGINS = [
  { email: 'member@ritu.test' },
  { email: 'plus@ritu.test', plan: 'active' },
  { email: 'lapsed@ritu.test', plan: 'expired' },
  { email: 'editor@ritu.test', isEditor: true },
];

/** Creates the user if needed, and changes `isEditor` and `plan` only when they are given. */
export async function saveTestUser(context, { email, isEditor, plan }) {
  const user = await findOrCreateUser(context.database, normalizeEmail(email));
  if (plan !== undefined) {
    await setPlan(context, user.id, plan);
  }
  return isEditor === undefined ? user : updateUser(context.database, user.id, { isEditor });
}
