import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { createGooglePlay } from '../../src/adapters/googlePlay.js';
import { startGooglePlayMock } from '../support/googlePlayMock.js';

const EXPIRES_AT = new Date('2027-03-11T09:00:00Z');

const mock = await startGooglePlayMock();
const googlePlay = createGooglePlay(mock.options);

beforeEach(() => mock.reset());
after(() => mock.close());

function getNewSubscription(fields) {
  const { reference } = mock.addSubscription({ expiresAt: EXPIRES_AT, ...fields });
  return googlePlay.getSubscription(reference);
}

test('reports the plan, account and expiry of an active subscription', async () => {
  const accountId = randomUUID();
  const { reference, ...subscription } = await getNewSubscription({
    accountId,
    linkedPurchaseToken: 'earlier-token',
  });

  assert.deepEqual(subscription, {
    replacedReference: 'earlier-token',
    accountId,
    productId: 'ritu_plus_yearly',
    plan: 'yearly',
    status: 'active',
    expiresAt: EXPIRES_AT,
    willRenew: true,
    needsAcknowledgement: true,
  });
});

for (const [state, expectedStatus] of [
  ['CANCELED', 'active'],
  ['IN_GRACE_PERIOD', 'grace'],
  ['ON_HOLD', 'lapsed'],
  ['PAUSED', 'lapsed'],
  ['EXPIRED', 'lapsed'],
]) {
  test(`reports state ${state} as ${expectedStatus}`, async () => {
    assert.equal((await getNewSubscription({ state })).status, expectedStatus);
  });
}

test('reports an expired subscription whose order was refunded as refunded', async () => {
  const subscription = await getNewSubscription({ state: 'EXPIRED', orderState: 'REFUNDED' });

  assert.equal(subscription.status, 'refunded');
});

for (const state of ['PENDING', 'PENDING_PURCHASE_CANCELED']) {
  test(`returns null for state ${state}`, async () => {
    assert.equal(await getNewSubscription({ state }), null);
  });
}

test('returns null for an unknown token', async () => {
  assert.equal(await googlePlay.getSubscription('unknown'), null);
});

test('returns null for an unknown product', async () => {
  assert.equal(await getNewSubscription({ productId: 'other_product' }), null);
});

test('rejects on a server error without naming the token', async () => {
  mock.statusOverrides.GET = 503;

  await assert.rejects(getNewSubscription(), { message: 'Google Play GET returned status 503' });
});

test('requests a new access token after a 401', async () => {
  await getNewSubscription();
  mock.accessToken = 'access-token-2';

  await assert.rejects(getNewSubscription(), /status 401/);
  assert.equal((await getNewSubscription()).status, 'active');
});

for (const purchaseToken of ['..', '../orders/1', 'token?alt=media', 'a'.repeat(1025)]) {
  test(`reads no reference from the malformed token ${purchaseToken.slice(0, 16)}`, () => {
    assert.equal(googlePlay.readPurchaseReference(purchaseToken), null);
  });
}
