import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify, SignJWT } from 'jose';

const BUNDLE_ID = 'app.ritu.mobile';
const ISSUER_ID = 'test-issuer';
const KEY_ID = 'TESTKEY123';

export const APP_STORE_STATUS = { active: 1, expired: 2, billingRetry: 3, grace: 4, revoked: 5 };

/**
 * Serves the App Store Server API's subscription statuses on loopback, for both environments.
 * `statusOverrides[environment]` forces an HTTP status; `beforeResponse` is awaited before answering.
 */
export async function startAppStoreMock() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptions = new Map();
  const server = Fastify({ forceCloseConnections: true });

  function signPayload(payload) {
    return new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);
  }

  async function isAuthorised(request) {
    try {
      const token = request.headers.authorization.replace('Bearer ', '');
      const { payload, protectedHeader } = await jwtVerify(token, publicKey, {
        issuer: ISSUER_ID,
        audience: 'appstoreconnect-v1',
        requiredClaims: ['iat', 'exp'],
      });
      return payload.bid === BUNDLE_ID && protectedHeader.kid === KEY_ID;
    } catch {
      return false;
    }
  }

  server.get('/:environment/inApps/v1/subscriptions/:transactionId', async (request, reply) => {
    const { environment, transactionId } = request.params;
    mock.requestedEnvironments.push(environment);
    const subscription = subscriptions.get(transactionId);
    await mock.beforeResponse?.();
    if (mock.statusOverrides[environment] || !(await isAuthorised(request))) {
      return reply.code(mock.statusOverrides[environment] ?? 401).send();
    }
    if (subscription?.environment !== environment) {
      return reply.code(404).send({ errorCode: 4040010 });
    }
    const { status, autoRenewStatus, gracePeriodExpiresDate, ...transaction } = subscription;
    const lastTransaction = {
      originalTransactionId: transactionId,
      status,
      signedTransactionInfo: await signPayload(transaction),
      signedRenewalInfo: await signPayload({ autoRenewStatus, gracePeriodExpiresDate }),
    };
    return { bundleId: BUNDLE_ID, data: [{ lastTransactions: [lastTransaction] }] };
  });

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const mock = {
    options: {
      issuerId: ISSUER_ID,
      keyId: KEY_ID,
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      bundleId: BUNDLE_ID,
      productionUrl: `${url}/production`,
      sandboxUrl: `${url}/sandbox`,
    },
    signPayload,
    close: () => server.close(),

    reset() {
      Object.assign(mock, { requestedEnvironments: [], statusOverrides: {}, beforeResponse: null });
    },

    /** Sells a subscription. Returns what the app and Apple would send about it. */
    async addSubscription(fields) {
      const reference = String(2_000_000_000 + subscriptions.size);
      subscriptions.set(reference, {
        environment: 'production',
        originalTransactionId: reference,
        bundleId: BUNDLE_ID,
        productId: 'ritu_plus_monthly',
        status: APP_STORE_STATUS.active,
        autoRenewStatus: 1,
        ...fields,
      });
      const purchaseToken = await signPayload({ originalTransactionId: reference });
      return {
        reference,
        receipt: { store: 'app_store', purchaseToken },
        signedPayload: await signPayload({ data: { signedTransactionInfo: purchaseToken } }),
        update: changes =>
          subscriptions.set(reference, { ...subscriptions.get(reference), ...changes }),
      };
    },
  };
  mock.reset();
  return mock;
}
