import { DAY_MS } from '../src/constants.js';
import { saveEntitlement } from '../src/db/entitlements.js';
import { findOrCreateUser, updateUser } from '../src/db/users.js';
import { normalizeEmail } from '../src/services/users.js';

export const TEST_LOGINS = [
  { email: 'member@ritu.test' },
  { email: 'plus@ritu.test', plan: 'active' },
  { email: 'lapsed@ritu.test', plan: 'expired' },
  { email: 'editor@ritu.test', isEditor: true },
];

export const TEST_PLANS = ['none', 'active', 'expired'];

/** @param {'none' | 'active' | 'expired'} plan */
export function setTestPlan({ database, adapters }, userId, plan) {
  const now = adapters.clock.now();
  const monthlyPlan = { plan: 'monthly', source: 'sandbox' };
  const entitlements = {
    none: { plan: 'none', status: 'none' },
    active: {
      ...monthlyPlan,
      status: 'active',
      expiresAt: new Date(now + 30 * DAY_MS),
      willRenew: true,
    },
    expired: { ...monthlyPlan, status: 'lapsed', expiresAt: new Date(now - DAY_MS) },
  };
  return saveEntitlement(database, userId, entitlements[plan]);
}

/** Creates the user if needed, and changes `isEditor` and `plan` only when they are given. */
export async function saveTestUser(context, { email, isEditor, plan }) {
  const user = await findOrCreateUser(context.database, normalizeEmail(email));
  if (plan !== undefined) {
    await setTestPlan(context, user.id, plan);
  }
  return isEditor === undefined ? user : updateUser(context.database, user.id, { isEditor });
}
