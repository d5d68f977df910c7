// A subscription's key is `{ store, reference }`.

const TABLE = 'store_subscriptions';

/** Serialises transactions on one subscription, including one that has no row yet. */
export async function lockSubscription(transaction, { store, reference }) {
  await transaction.raw('SELECT pg_advisory_xact_lock(hashtext(?), hashtext(?))', [
    store,
    reference,
  ]);
}

export async function findOwnerId(database, { store, reference }) {
  const row = await database(TABLE).where({ store, reference }).first('user_id');
  return row?.user_id;
}

/** Keeps the stored row when it comes from a later request to the store than `checkedAt`. */
export async function saveSubscription(database, subscription) {
  await database(TABLE)
    .insert({
      store: subscription.store,
      reference: subscription.reference,
      user_id: subscription.userId,
      plan: subscription.plan,
      status: subscription.status,
      expires_at: subscription.expiresAt,
      will_renew: subscription.willRenew,
      checked_at: subscription.checkedAt,
      next_check_at: subscription.nextCheckAt,
    })
    .onConflict(['store', 'reference'])
    .merge()
    .where(`${TABLE}.checked_at`, '<=', subscription.checkedAt);
}

export async function markSubscriptionReplaced(database, { store, reference }) {
  await database(TABLE).where({ store, reference }).update({ is_replaced: true });
}

export async function setNextCheckTime(database, { store, reference }, nextCheckAt) {
  await database(TABLE).where({ store, reference }).update({ next_check_at: nextCheckAt });
}

/** A check that is already overdue keeps its position in the queue. */
export async function markSubscriptionDue(database, key, now) {
  await setNextCheckTime(database, key, database.raw('least(next_check_at, ?)', [now]));
}

/** The subscription that gives the user the most: paid, then lapsed, then refunded. */
export function findBestSubscription(database, userId, now) {
  return database(TABLE)
    .where({ user_id: userId, is_replaced: false })
    .orderByRaw(`status IN ('active', 'grace') AND expires_at > ? DESC`, [now])
    .orderByRaw(`status = 'refunded'`)
    .orderBy('expires_at', 'desc')
    .first(
      'plan',
      'status',
      'expires_at as expiresAt',
      'will_renew as willRenew',
      'store as source'
    );
}

/** Claims due subscriptions by moving their next check to `retryAt`, in case this one fails. */
export function claimDueSubscriptions(database, { stores, now, retryAt, limit }) {
  const dueKeys = database(TABLE)
    .select('store', 'reference')
    .whereIn('store', stores)
    .where('next_check_at', '<=', now)
    .whereRaw('NOT is_replaced')
    .orderBy('next_check_at')
    .limit(limit)
    .forUpdate()
    .skipLocked();
  return database
    .withMaterialized('due_keys', dueKeys)
    .table(TABLE)
    .whereIn(['store', 'reference'], database('due_keys').select('store', 'reference'))
    .update({ next_check_at: retryAt })
    .returning(['store', 'reference', 'expires_at as expiresAt', 'will_renew as willRenew']);
}
