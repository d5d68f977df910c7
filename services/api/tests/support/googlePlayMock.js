import { generateKeyPairSync } from 'node:crypto';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';

const PACKAGE_NAME = 'app.ritu.mobile';
const APPLICATION_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}`;
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

function toPurchaseResource(subscription) {
  const { state, isAcknowledged, accountId, productId, expiresAt, willRenew } = subscription;
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: subscription.linkedPurchaseToken,
    externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
    lineItems: [
      {
        productId,
        expiryTime: new Date(expiresAt).toISOString(),
        autoRenewingPlan: willRenew ? { autoRenewEnabled: true } : {},
        latestSuccessfulOrderId: `GPA.${subscription.reference}`,
      },
    ],
  };
}

/**
 * Serves Google's token endpoint and the Play Developer API's subscriptions on loopback.
 * `statusOverrides.GET` and `statusOverrides.POST` force an HTTP status from the API.
 */
export async function startGooglePlayMock() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const subscriptions = new Map();
  const server = Fastify({ forceCloseConnections: true }).register(formbody);

  async function checkApiRequest(request, reply) {
    mock.requestCount += 1;
    const isAuthorised = request.headers.authorization === `Bearer ${mock.accessToken}`;
    const status = isAuthorised ? mock.statusOverrides[request.method] : 401;
    if (status) {
      return reply.code(status).send({ error: { code: status } });
    }
  }

  server.post('/token', async (request, reply) => {
    const { payload } = await jwtVerify(request.body.assertion, publicKey);
    return payload.scope === SCOPE
      ? { access_token: mock.accessToken, expires_in: 3600 }
      : reply.code(400).send({ error: 'invalid_scope' });
  });

  const apiOptions = { preHandler: checkApiRequest };
  server.get(
    `${APPLICATION_PATH}/purchases/subscriptionsv2/tokens/:token`,
    apiOptions,
    async (request, reply) => {
      const subscription = subscriptions.get(request.params.token);
      return subscription ? toPurchaseResource(subscription) : reply.code(400).send({ error: {} });
    }
  );
  server.post(
    `${APPLICATION_PATH}/purchases/subscriptions/:productId/tokens/:action`,
    apiOptions,
    async (request, reply) => {
      const [token, action] = request.params.action.split(':');
      const subscription = subscriptions.get(token);
      if (action !== 'acknowledge' || subscription.productId !== request.params.productId) {
        return reply.code(400).send({ error: {} });
      }
      subscription.isAcknowledged = true;
      return reply.code(204).send();
    }
  );
  server.get(`${APPLICATION_PATH}/orders/:orderId`, apiOptions, async request => ({
    state: subscriptions.get(request.params.orderId.replace('GPA.', '')).orderState,
  }));

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const mock = {
    accessToken: 'access-token-1',
    options: {
      packageName: PACKAGE_NAME,
      clientEmail: 'billing@ritu.test',
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      apiUrl: url,
      tokenUrl: `${url}/token`,
    },
    close: () => server.close(),

    reset() {
      Object.assign(mock, { requestCount: 0, statusOverrides: {} });
    },

    /** Sells a subscription and returns its record, which a test may change. */
    addSubscription(fields) {
      const reference = `token${subscriptions.size}.AO-J1Ox_y`;
      const subscription = {
        reference,
        receipt: { store: 'google_play', purchaseToken: reference },
        productId: 'ritu_plus_yearly',
        state: 'ACTIVE',
        orderState: 'PROCESSED',
        isAcknowledged: false,
        willRenew: true,
        ...fields,
      };
      subscriptions.set(reference, subscription);
      return subscription;
    },
  };
  mock.reset();
  return mock;
}
