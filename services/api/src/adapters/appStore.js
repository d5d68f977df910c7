import { createPrivateKey } from 'node:crypto';

import { decodeJwt, SignJWT } from 'jose';

import { PLAN_BY_PRODUCT_ID } from './storeProducts.js';

const PRODUCTION_URL = 'https://api.storekit.apple.com';
const SANDBOX_URL = 'https://api.storekit-sandbox.apple.com';
const TRANSACTION_NOT_FOUND = 4040010;
const INVALID_TRANSACTION_ID = 4000006;
const TRANSACTION_ID_PATTERN = /^\d{1,32}$/;

// Status 3 is billing retry without a grace period, which gives no access.
const STATUS_BY_CODE = { 1: 'active', 2: 'lapsed', 3: 'lapsed', 4: 'grace', 5: 'refunded' };

/** Reads a JWS payload without verifying it. Returns an empty object for any other value. */
function decodePayload(signedValue) {
  try {
    return decodeJwt(signedValue);
  } catch {
    return {};
  }
}

function readReference(signedTransaction) {
  const { originalTransactionId } = decodePayload(signedTransaction);
  const isValid =
    typeof originalTransactionId === 'string' && TRANSACTION_ID_PATTERN.test(originalTransactionId);
  return isValid ? originalTransactionId : null;
}

function toSubscription(lastTransaction, bundleId) {
  const transaction = decodeJwt(lastTransaction.signedTransactionInfo);
  const renewal = decodeJwt(lastTransaction.signedRenewalInfo);
  const plan = PLAN_BY_PRODUCT_ID.get(transaction.productId);
  if (transaction.bundleId !== bundleId || !plan) return null;

  const status = STATUS_BY_CODE[lastTransaction.status];
  if (!status) throw new Error(`App Store returned unknown status ${lastTransaction.status}`);
  const endByStatus = {
    grace: renewal.gracePeriodExpiresDate,
    refunded: transaction.revocationDate,
  };
  return {
    reference: transaction.originalTransactionId,
    replacedReference: null,
    accountId: transaction.appAccountToken ?? null,
    productId: transaction.productId,
    plan,
    status,
    expiresAt: new Date(endByStatus[status] ?? transaction.expiresDate),
    willRenew: renewal.autoRenewStatus === 1,
    needsAcknowledgement: false,
  };
}

/**
 * The App Store Server API. Purchase tokens and notifications only name a subscription, so their
 * signatures are not checked: its state always comes from Apple's own answer, over TLS.
 *
 * @param {object} options
 * @param {string} options.privateKey The in-app purchase key (.p8), in PEM.
 */
export function createAppStore({
  issuerId,
  keyId,
  privateKey,
  bundleId,
  productionUrl = PRODUCTION_URL,
  sandboxUrl = SANDBOX_URL,
  timeoutMs = 5000,
}) {
  const signingKey = createPrivateKey(privateKey);

  async function requestStatuses(baseUrl, reference) {
    const token = await new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(signingKey);
    const response = await fetch(`${baseUrl}/inApps/v1/subscriptions/${reference}`, {
      headers: { authorization: `Bearer ${token}` },
      signal: AbortSignal.timeout(timeoutMs),
    });
    // A 401 has no JSON body.
    const body = await response.json().catch(() => ({}));
    return { status: response.status, body };
  }

  return {
    /** The reference in the app's purchase token, or null when the token is malformed. */
    readPurchaseReference: readReference,

    /** The reference in a version 2 server notification, or null when it names none. */
    readNotificationReference(signedPayload) {
      return readReference(decodePayload(signedPayload).data?.signedTransactionInfo);
    },

    /** @returns {Promise<import('./storeProducts.js').StoreSubscription | null>} */
    async getSubscription(reference) {
      let response = await requestStatuses(productionUrl, reference);
      // Production answers 401 until the app's first release; App Review buys in the sandbox.
      if (response.status === 401 || response.body.errorCode === TRANSACTION_NOT_FOUND) {
        response = await requestStatuses(sandboxUrl, reference);
      }
      const { status, body } = response;
      if ([TRANSACTION_NOT_FOUND, INVALID_TRANSACTION_ID].includes(body.errorCode)) return null;
      if (status !== 200 || !body.data) {
        throw new Error(`App Store returned status ${status}, errorCode ${body.errorCode}`);
      }
      const lastTransaction = body.data
        .flatMap(group => group.lastTransactions)
        .find(candidate => candidate.originalTransactionId === reference);
      return lastTransaction ? toSubscription(lastTransaction, bundleId) : null;
    },
  };
}
