import { createGoogleAccessTokenProvider } from './googleAccessToken.js';
import { PLAN_BY_PRODUCT_ID } from './storeProducts.js';

const API_URL = 'https://androidpublisher.googleapis.com';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PURCHASE_TOKEN_PATTERN = /^\w[\w.-]{0,1023}$/;
// 400: malformed or another app's token. 404: unknown. 410: expired more than 60 days ago.
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

// The pending states are absent: they have not been paid for.
const STATUS_BY_STATE = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'lapsed',
  SUBSCRIPTION_STATE_PAUSED: 'lapsed',
  SUBSCRIPTION_STATE_EXPIRED: 'lapsed',
};

/**
 * The Google Play Developer API.
 *
 * @param {object} options
 * @param {string} options.clientEmail `client_email` of the service account's key file.
 * @param {string} options.privateKey `private_key` of that file, in PEM.
 */
export function createGooglePlay({
  packageName,
  clientEmail,
  privateKey,
  apiUrl = API_URL,
  tokenUrl,
  timeoutMs = 5000,
}) {
  const applicationUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}`;
  const tokenProvider = createGoogleAccessTokenProvider({
    clientEmail,
    privateKey,
    scope: SCOPE,
    tokenUrl,
    timeoutMs,
  });

  /** Resolves to the response body, or to null for one of `absentStatuses`. */
  async function sendRequest(method, path, absentStatuses = []) {
    const response = await fetch(`${applicationUrl}/${path}`, {
      method,
      headers: { authorization: `Bearer ${await tokenProvider.getAccessToken()}` },
      signal: AbortSignal.timeout(timeoutMs),
    });
    const text = await response.text();
    if (response.status === 401) tokenProvider.invalidateAccessToken();
    if (absentStatuses.includes(response.status)) return null;
    if (!response.ok) throw new Error(`Google Play ${method} returned status ${response.status}`);
    return text ? JSON.parse(text) : {};
  }

  /** A revoked subscription reads as expired; only its last order shows the refund. */
  async function getStatus(purchase, lineItem) {
    const orderId = lineItem.latestSuccessfulOrderId;
    if (purchase.subscriptionState === 'SUBSCRIPTION_STATE_EXPIRED' && orderId) {
      const order = await sendRequest('GET', `orders/${encodeURIComponent(orderId)}`, [404]);
      if (order?.state === 'REFUNDED') return 'refunded';
    }
    return STATUS_BY_STATE[purchase.subscriptionState];
  }

  return {
    /** The purchase token is its own reference. Null when it is malformed. */
    readPurchaseReference(purchaseToken) {
      return PURCHASE_TOKEN_PATTERN.test(purchaseToken) ? purchaseToken : null;
    },

    /** @returns {Promise<import('./storeProducts.js').StoreSubscription | null>} */
    async getSubscription(reference) {
      const path = `purchases/subscriptionsv2/tokens/${reference}`;
      const purchase = await sendRequest('GET', path, UNKNOWN_TOKEN_STATUSES);
      const lineItem = purchase?.lineItems.find(
        item => PLAN_BY_PRODUCT_ID.has(item.productId) && item.expiryTime
      );
      const status = lineItem && (await getStatus(purchase, lineItem));
      if (!status) return null;
      return {
        reference,
        replacedReference: purchase.linkedPurchaseToken ?? null,
        accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
        productId: lineItem.productId,
        plan: PLAN_BY_PRODUCT_ID.get(lineItem.productId),
        status,
        expiresAt: new Date(lineItem.expiryTime),
        willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled === true,
        needsAcknowledgement:
          purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' &&
          (status === 'active' || status === 'grace'),
      };
    },

    /** Google refunds a purchase that is not acknowledged within three days. */
    async acknowledgeSubscription({ productId, reference }) {
      await sendRequest(
        'POST',
        `purchases/subscriptions/${productId}/tokens/${reference}:acknowledge`
      );
    },
  };
}
