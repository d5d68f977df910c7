import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../src/constants.js';
import { verifyPurchase } from '../src/services/purchases.js';
import { getStoreAdapter, updateEntitlement } from '../src/services/subscriptionSync.js';

export const TEST_PLANS = ['none', 'active', 'cancelled', 'grace', 'expired', 'refunded'];

function getStoreChanges(plan, now) {
  const ended = { expiresAt: new Date(now - DAY_MS), willRenew: false };
  return {
    active: {},
    cancelled: { willRenew: false },
    grace: { status: 'grace', expiresAt: new Date(now + 6 * DAY_MS) },
    expired: { status: 'lapsed', ...ended },
    refunded: { status: 'refunded', ...ended },
  }[plan];
}

/**
 * Changes the user's subscriptions in the fake store, buying one if there is none, and sends them
 * through the receipt check.
 * @param {string} plan One of TEST_PLANS.
 */
export async function setPlan(context, userId, plan) {
  const { database, adapters } = context;
  const now = adapters.clock.now();
  const keys = await database('store_subscriptions')
    .where({ user_id: userId })
    .select('store', 'reference');

  if (plan === 'none') {
    keys.forEach(key => getStoreAdapter(adapters, key.store).setSubscription(key.reference, null));
    await database('store_subscriptions').where({ user_id: userId }).delete();
    await updateEntitlement(database, userId, now);
    return;
  }

  if (keys.length === 0) {
    keys.push({ store: 'app_store', reference: `dev.monthly.${userId}.${randomUUID()}` });
  }
  for (const { store, reference } of keys) {
    getStoreAdapter(adapters, store).setSubscription(reference, getStoreChanges(plan, now));
    await verifyPurchase(context, userId, { store, purchaseToken: reference });
  }
}
