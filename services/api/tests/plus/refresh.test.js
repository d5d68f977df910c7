import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../src/constants.js';
import { RETRY_DELAY_MS } from '../../src/services/subscriptionSchedule.js';
import { getEntitlement, setUpStoreTestApp, submitReceipt } from '../support/storeTestApp.js';
import { createTestUser } from '../support/testApp.js';

const { app, googlePlay, getTimeInDays, buyFromGooglePlay } = await setUpStoreTestApp();

async function createSubscriber(fields) {
  const user = await createTestUser(app);
  const purchase = buyFromGooglePlay(user, fields);
  await submitReceipt(user, purchase);
  googlePlay.reset();
  return { user, purchase };
}

function refreshAfter(durationMs) {
  app.adapters.clock.advance(durationMs);
  return app.runJob('refreshDueSubscriptions');
}

test('does not call the store before a check is due', async () => {
  await createSubscriber();

  await refreshAfter(23 * HOUR_MS);

  assert.equal(googlePlay.requestCount, 0);
});

test('finds a refund within a day', async () => {
  const { user, purchase } = await createSubscriber();
  Object.assign(purchase, { state: 'EXPIRED', orderState: 'REFUNDED' });

  await refreshAfter(DAY_MS);

  assert.equal((await getEntitlement(user)).status, 'refunded');
});

test('finds a renewal at the moment of expiry', async () => {
  const { user, purchase } = await createSubscriber({ expiresAt: getTimeInDays(0) + HOUR_MS });
  purchase.expiresAt = getTimeInDays(30);

  await refreshAfter(HOUR_MS);

  assert.equal((await getEntitlement(user)).status, 'active');
});

test('finds a renewal that the store records shortly after expiry', async () => {
  const { user, purchase } = await createSubscriber({ expiresAt: getTimeInDays(0) + HOUR_MS });
  await refreshAfter(HOUR_MS);
  purchase.expiresAt = getTimeInDays(30);

  await refreshAfter(RETRY_DELAY_MS);

  assert.equal((await getEntitlement(user)).status, 'active');
});

test('a cancelled subscription stays active until its expiry', async () => {
  const { user, purchase } = await createSubscriber();
  Object.assign(purchase, { state: 'CANCELED', willRenew: false });

  await refreshAfter(DAY_MS);

  const { status, willRenew } = await getEntitlement(user);
  assert.deepEqual({ status, willRenew }, { status: 'active', willRenew: false });
});

test('a payment recovered from account hold reopens Plus', async () => {
  const { user, purchase } = await createSubscriber({
    state: 'ON_HOLD',
    expiresAt: getTimeInDays(-20),
  });
  Object.assign(purchase, { state: 'ACTIVE', expiresAt: getTimeInDays(30) });

  await refreshAfter(DAY_MS);

  assert.equal((await getEntitlement(user)).status, 'active');
});

test('stops checking 60 days after expiry', async () => {
  await createSubscriber({ state: 'EXPIRED', expiresAt: getTimeInDays(-60) });

  await refreshAfter(7 * DAY_MS);

  assert.equal(googlePlay.requestCount, 0);
});

test('retries a failed acknowledgement', async () => {
  googlePlay.statusOverrides.POST = 503;
  const { purchase } = await createSubscriber();
  assert.equal(purchase.isAcknowledged, false);

  await refreshAfter(RETRY_DELAY_MS);

  assert.equal(purchase.isAcknowledged, true);
});

test('retries a check after a store outage', async () => {
  const { user, purchase } = await createSubscriber();
  purchase.state = 'IN_GRACE_PERIOD';
  googlePlay.statusOverrides.GET = 503;
  await refreshAfter(DAY_MS);
  googlePlay.reset();

  await refreshAfter(RETRY_DELAY_MS);

  assert.equal((await getEntitlement(user)).status, 'grace');
});

test('keeps a paid period when the store denies knowing the token', async () => {
  const { user } = await createSubscriber();
  googlePlay.statusOverrides.GET = 404;

  await refreshAfter(DAY_MS);

  assert.equal((await getEntitlement(user)).status, 'active');
});

test('concurrent runs check each subscription once', async () => {
  for (let index = 0; index < 12; index += 1) {
    await createSubscriber();
  }

  await Promise.all([refreshAfter(DAY_MS), refreshAfter(0), refreshAfter(0)]);

  assert.equal(googlePlay.requestCount, 12);
});
