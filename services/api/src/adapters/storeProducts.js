/** The subscription products, which have the same ids in both stores and in the app. */
export const PLAN_BY_PRODUCT_ID = new Map([
  ['ritu_plus_monthly', 'monthly'],
  ['ritu_plus_yearly', 'yearly'],
]);

/**
 * What a store adapter's `getSubscription` reports.
 *
 * @typedef {object} StoreSubscription
 * @property {string} reference Apple's `originalTransactionId` or Google's purchase token.
 * @property {string | null} replacedReference The subscription that this one replaces.
 * @property {string | null} accountId The user id that the app attached to the purchase.
 * @property {string} productId
 * @property {'monthly' | 'yearly'} plan
 * @property {'active' | 'grace' | 'lapsed' | 'refunded'} status
 * @property {Date} expiresAt The end of the paid period, or of the grace period.
 * @property {boolean} willRenew
 * @property {boolean} needsAcknowledgement
 */
