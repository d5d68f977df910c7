import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { createAppStore } from '../../src/adapters/appStore.js';
import { APP_STORE_STATUS, startAppStoreMock } from '../support/appStoreMock.js';

const EXPIRES_DATE = Date.parse('2026-04-11T09:00:00Z');

const mock = await startAppStoreMock();
const appStore = createAppStore(mock.options);

beforeEach(() => mock.reset());
after(() => mock.close());

async function getNewSubscription(fields) {
  const { reference } = await mock.addSubscription({ expiresDate: EXPIRES_DATE, ...fields });
  return appStore.getSubscription(reference);
}

test('reports the plan, account and expiry of an active subscription', async () => {
  const accountId = randomUUID();
  const { reference, ...subscription } = await getNewSubscription({ appAccountToken: accountId });

  assert.deepEqual(subscription, {
    replacedReference: null,
    accountId,
    productId: 'ritu_plus_monthly',
    plan: 'monthly',
    status: 'active',
    expiresAt: new Date(EXPIRES_DATE),
    willRenew: true,
    needsAcknowledgement: false,
  });
});

for (const [storeStatus, expectedStatus] of [
  ['expired', 'lapsed'],
  ['billingRetry', 'lapsed'],
  ['grace', 'grace'],
  ['revoked', 'refunded'],
]) {
  test(`reports store status ${storeStatus} as ${expectedStatus}`, async () => {
    const subscription = await getNewSubscription({ status: APP_STORE_STATUS[storeStatus] });

    assert.equal(subscription.status, expectedStatus);
  });
}

test('uses the end of the grace period as the expiry', async () => {
  const gracePeriodExpiresDate = Date.parse('2026-04-27T09:00:00Z');
  const subscription = await getNewSubscription({
    status: APP_STORE_STATUS.grace,
    gracePeriodExpiresDate,
  });

  assert.deepEqual(subscription.expiresAt, new Date(gracePeriodExpiresDate));
});

test('falls back to the sandbox when production does not know the transaction', async () => {
  const subscription = await getNewSubscription({ environment: 'sandbox' });

  assert.equal(subscription.status, 'active');
  assert.deepEqual(mock.requestedEnvironments, ['production', 'sandbox']);
});

test('falls back to the sandbox when production answers 401', async () => {
  mock.statusOverrides.production = 401;

  assert.equal((await getNewSubscription({ environment: 'sandbox' })).status, 'active');
});

test('returns null when neither environment knows the transaction', async () => {
  assert.equal(await appStore.getSubscription('1'), null);
});

test("returns null for another app's subscription", async () => {
  assert.equal(await getNewSubscription({ bundleId: 'com.example.other' }), null);
});

test('returns null for an unknown product', async () => {
  assert.equal(await getNewSubscription({ productId: 'constructor' }), null);
});

test('rejects when both environments refuse the key', async () => {
  const misconfiguredStore = createAppStore({ ...mock.options, keyId: 'OTHERKEY' });

  await assert.rejects(misconfiguredStore.getSubscription('1'), /status 401/);
});

test('rejects on a server error without trying the sandbox', async () => {
  mock.statusOverrides.production = 500;

  await assert.rejects(getNewSubscription(), /status 500/);
  assert.deepEqual(mock.requestedEnvironments, ['production']);
});

test('rejects when the store does not answer within the timeout', async () => {
  mock.beforeResponse = () => new Promise(() => {});
  const store = createAppStore({ ...mock.options, timeoutMs: 50 });

  await assert.rejects(store.getSubscription('1'), { name: 'TimeoutError' });
});

test('reads no reference from a token whose transaction id is not a number', async () => {
  const purchaseToken = await mock.signPayload({ originalTransactionId: '../history/1' });

  assert.equal(appStore.readPurchaseReference(purchaseToken), null);
});
