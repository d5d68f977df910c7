import {
  claimDueSubscriptions,
  markSubscriptionDue,
  setNextCheckTime,
} from '../db/storeSubscriptions.js';
import { ApiError } from '../errors.js';
import { getAccess } from './access.js';
import { getNextCheckTime, RETRY_DELAY_MS } from './subscriptionSchedule.js';
import { getStoreAdapter, listConfiguredStores, syncSubscription } from './subscriptionSync.js';

const REFRESH_BATCH_SIZE = 5;
const MAX_BATCHES_PER_RUN = 20;

/** Checks a purchase token with its store, and resolves with the user's entitlement. */
export async function verifyPurchase(context, userId, { store, purchaseToken }) {
  const reference = getStoreAdapter(context.adapters, store).readPurchaseReference(purchaseToken);
  const ownerId = reference && (await syncSubscription(context, { store, reference }, userId));
  if (!ownerId) {
    throw new ApiError(422, 'invalid_receipt', `purchaseToken is not a paid ${store} subscription`);
  }
  if (ownerId !== userId) {
    throw new ApiError(409, 'owned_by_another_account', 'The subscription has another owner');
  }
  return getAccess(context, userId);
}

/**
 * Makes the check of a stored subscription due. Anyone can post a notification, so the request to
 * Apple is left to the refresh job, whose rate is bounded.
 */
export async function handleAppStoreNotification({ database, adapters }, signedPayload) {
  const reference = adapters.appStore?.readNotificationReference(signedPayload);
  if (reference) {
    await markSubscriptionDue(
      database,
      { store: 'app_store', reference },
      new Date(adapters.clock.now())
    );
  }
}

/** Resolves to false when the store is unavailable, a failure that is already logged. */
async function tryStoreOperation(operation) {
  try {
    await operation();
    return true;
  } catch (error) {
    if (error.code === 'store_unavailable') {
      return false;
    }
    throw error;
  }
}

async function refreshSubscription(context, subscription) {
  if (!(await syncSubscription(context, subscription))) {
    // A wrong setting also makes a store deny a subscription, so its schedule continues.
    const nextCheckAt = getNextCheckTime(subscription, context.adapters.clock.now());
    await setNextCheckTime(context.database, subscription, nextCheckAt);
  }
}

/** Checks the subscriptions that are due. Stops early when a store is unavailable. */
export async function refreshDueSubscriptions(context) {
  const { database, adapters } = context;
  for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_RUN; batchIndex += 1) {
    const now = adapters.clock.now();
    const subscriptions = await claimDueSubscriptions(database, {
      stores: listConfiguredStores(adapters),
      now: new Date(now),
      retryAt: new Date(now + RETRY_DELAY_MS),
      limit: REFRESH_BATCH_SIZE,
    });
    const results = await Promise.all(
      subscriptions.map(item => tryStoreOperation(() => refreshSubscription(context, item)))
    );
    if (!results.includes(true)) {
      return;
    }
  }
}
