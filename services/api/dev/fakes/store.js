import { DAY_MS } from '../../src/constants.js';

const PURCHASE_TOKEN_PATTERN = /^dev\.(monthly|yearly)\.([\da-f-]{36})\.[\w-]{1,64}$/;
const PERIOD_MS = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

/**
 * Stands in for both stores. It accepts the tokens of the app's fake billing adapter,
 * `dev.<plan>.<user id>.<purchase id>`, as active from the moment that it first sees them.
 */
export function createFakeStore({ clock }) {
  const subscriptions = new Map();

  function createSubscription(reference) {
    const [, plan, accountId] = PURCHASE_TOKEN_PATTERN.exec(reference);
    return {
      reference,
      replacedReference: null,
      accountId,
      productId: `ritu_plus_${plan}`,
      plan,
      status: 'active',
      expiresAt: new Date(clock.now() + PERIOD_MS[plan]),
      willRenew: true,
      needsAcknowledgement: false,
    };
  }

  return {
    readPurchaseReference: token => (PURCHASE_TOKEN_PATTERN.test(token) ? token : null),
    readNotificationReference: () => null,

    async getSubscription(reference) {
      if (!subscriptions.has(reference)) {
        subscriptions.set(reference, createSubscription(reference));
      }
      return subscriptions.get(reference);
    },

    /** Sets the subscription to a new purchase with `changes`. Null makes it unknown. */
    setSubscription(reference, changes) {
      subscriptions.set(reference, changes && { ...createSubscription(reference), ...changes });
    },
  };
}
