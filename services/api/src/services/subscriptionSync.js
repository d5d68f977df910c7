import { saveEntitlement } from '../db/entitlements.js';
import {
  findBestSubscription,
  findOwnerId,
  lockSubscription,
  markSubscriptionReplaced,
  saveSubscription,
  setNextCheckTime,
} from '../db/storeSubscriptions.js';
import { lockUser } from '../db/users.js';
import { ApiError } from '../errors.js';
import { UUID_PATTERN } from '../validation.js';
import { getNextCheckTime } from './subscriptionSchedule.js';

const ADAPTER_KEYS = { app_store: 'appStore', google_play: 'googlePlay' };

export function listConfiguredStores(adapters) {
  return Object.keys(ADAPTER_KEYS).filter(store => adapters[ADAPTER_KEYS[store]]);
}

export function getStoreAdapter(adapters, store) {
  const adapter = adapters[ADAPTER_KEYS[store]];
  if (!adapter) {
    throw new ApiError(503, 'store_unavailable', `Store ${store} is not configured`);
  }
  return adapter;
}

/** Derives the user's entitlement from all of their subscriptions. */
export async function updateEntitlement(database, userId, now) {
  const subscription = await findBestSubscription(database, userId, new Date(now));
  await saveEntitlement(database, userId, subscription ?? { plan: 'none', status: 'none' });
}

async function fetchSubscription({ adapters, log }, { store, reference }) {
  const adapter = getStoreAdapter(adapters, store);
  const checkedAt = new Date(adapters.clock.now());
  try {
    const subscription = await adapter.getSubscription(reference);
    return subscription && { ...subscription, store, checkedAt };
  } catch (error) {
    log.error({ err: error, store }, 'Store request failed');
    throw new ApiError(503, 'store_unavailable', `Store ${store} did not answer`);
  }
}

/**
 * Locks and returns the first of `candidateIds` that names an existing user. A deleted account
 * leaves no row, so its subscription passes to the next candidate.
 */
async function lockFirstExistingUser(transaction, candidateIds) {
  for (const candidateId of candidateIds.filter(id => UUID_PATTERN.test(id))) {
    const user = await lockUser(transaction, candidateId);
    if (user) {
      return user.id;
    }
  }
  return null;
}

async function applySubscription(transaction, subscription, { claimantId, now }) {
  const replacedKey = { store: subscription.store, reference: subscription.replacedReference };
  await lockSubscription(transaction, subscription);
  const replacedOwnerId = replacedKey.reference && (await findOwnerId(transaction, replacedKey));
  const ownerId = await lockFirstExistingUser(transaction, [
    await findOwnerId(transaction, subscription),
    subscription.accountId,
    replacedOwnerId,
    claimantId,
  ]);
  if (!ownerId) {
    return null;
  }

  const nextCheckAt = getNextCheckTime(subscription, now);
  await saveSubscription(transaction, { ...subscription, userId: ownerId, nextCheckAt });
  if (replacedOwnerId) {
    await lockUser(transaction, replacedOwnerId);
    await markSubscriptionReplaced(transaction, replacedKey);
    await updateEntitlement(transaction, replacedOwnerId, now);
  }
  await updateEntitlement(transaction, ownerId, now);
  return ownerId;
}

/** A failure leaves the early next check that `getNextCheckTime` set, which tries again. */
async function acknowledgeSubscription({ database, adapters, log }, subscription) {
  try {
    await getStoreAdapter(adapters, subscription.store).acknowledgeSubscription(subscription);
  } catch (error) {
    log.error({ err: error, store: subscription.store }, 'Acknowledgement failed');
    return;
  }
  const acknowledged = { ...subscription, needsAcknowledgement: false };
  await setNextCheckTime(
    database,
    subscription,
    getNextCheckTime(acknowledged, adapters.clock.now())
  );
}

/**
 * Asks the store for a subscription's state and applies it to its owner's entitlement. Receipts
 * and scheduled checks both end here.
 *
 * @param {{ store: 'app_store' | 'google_play', reference: string }} key
 * @param {string} [claimantId] Becomes the owner only if no existing account has a claim.
 * @returns {Promise<string | null>} The owner's id; null when the store does not know the
 *   subscription or it has no owner.
 * @throws {ApiError} 503 `store_unavailable`.
 */
export async function syncSubscription(context, key, claimantId) {
  const subscription = await fetchSubscription(context, key);
  if (!subscription) {
    return null;
  }
  const ownerId = await context.database.transaction(transaction =>
    applySubscription(transaction, subscription, { claimantId, now: context.adapters.clock.now() })
  );
  if (ownerId && subscription.needsAcknowledgement) {
    await acknowledgeSubscription(context, subscription);
  }
  return ownerId;
}
