import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RETRY_DELAY_MS } from '../../src/services/subscriptionSchedule.js';
import { APP_STORE_STATUS } from '../support/appStoreMock.js';
import { getEntitlement, setUpStoreTestApp, submitReceipt } from '../support/storeTestApp.js';
import { createTestUser } from '../support/testApp.js';

const { app, appStore, getTimeInDays, buyFromAppStore } = await setUpStoreTestApp();

function sendNotification({ signedPayload }) {
  const url = '/v1/store-notifications/app-store';
  return app.inject({ method: 'POST', url, payload: { signedPayload } });
}

async function applyNotification(notification) {
  await sendNotification(notification);
  await app.runJob('refreshDueSubscriptions');
}

async function createSubscriber(fields) {
  const user = await createTestUser(app);
  const purchase = await buyFromAppStore(user, fields);
  await submitReceipt(user, purchase);
  return { user, purchase };
}

test('a renewal extends the entitlement', async () => {
  const { user, purchase } = await createSubscriber();
  purchase.update({ expiresDate: getTimeInDays(60) });

  await applyNotification(purchase);

  assert.equal(Date.parse((await getEntitlement(user)).expiresAt), getTimeInDays(60));
});

test('a grace period keeps Plus open after the paid period', async () => {
  const { user, purchase } = await createSubscriber();
  purchase.update({
    status: APP_STORE_STATUS.grace,
    expiresDate: getTimeInDays(-1),
    gracePeriodExpiresDate: getTimeInDays(15),
  });

  await applyNotification(purchase);

  const { status, active } = await getEntitlement(user);
  assert.deepEqual({ status, active }, { status: 'grace', active: true });
});

test('a refund locks premium practices', async () => {
  const { user, purchase } = await createSubscriber();
  purchase.update({ status: APP_STORE_STATUS.revoked, revocationDate: getTimeInDays(0) });

  await applyNotification(purchase);

  assert.equal((await getEntitlement(user)).capabilities.premiumPractices.isOpen, false);
});

test('a notification for an unknown transaction causes no request to the store', async () => {
  const user = await createTestUser(app);

  await applyNotification(await buyFromAppStore(user));

  assert.deepEqual(appStore.requestedEnvironments, []);
});

test('repeated notifications cause one request to the store', async () => {
  const { purchase } = await createSubscriber();
  appStore.reset();

  await Promise.all([1, 2, 3].map(() => sendNotification(purchase)));
  await app.runJob('refreshDueSubscriptions');

  assert.deepEqual(appStore.requestedEnvironments, ['production']);
});

test('a notification reopens a subscription whose scheduled checks have ended', async () => {
  const { user, purchase } = await createSubscriber({
    status: APP_STORE_STATUS.expired,
    expiresDate: getTimeInDays(-90),
  });
  purchase.update({ status: APP_STORE_STATUS.active, expiresDate: getTimeInDays(30) });

  await applyNotification(purchase);

  assert.equal((await getEntitlement(user)).status, 'active');
});

test('a notification that the store does not confirm changes nothing', async () => {
  const { user, purchase } = await createSubscriber();
  const signedPayload = await appStore.signPayload({
    notificationType: 'REFUND',
    data: { status: 5, signedTransactionInfo: purchase.receipt.purchaseToken },
  });

  await applyNotification({ signedPayload });

  assert.equal((await getEntitlement(user)).status, 'active');
});

test('a notification for a deleted account stores nothing', async () => {
  const { user, purchase } = await createSubscriber();
  await app.database('users').where({ id: user.id }).delete();

  const response = await sendNotification(purchase);

  assert.equal(response.statusCode, 200);
  assert.deepEqual(await app.database('store_subscriptions'), []);
});

test('answers 200 without calling the store when the payload names no transaction', async () => {
  const response = await sendNotification({ signedPayload: 'not a JWS' });

  assert.equal(response.statusCode, 200);
  assert.deepEqual(appStore.requestedEnvironments, []);
});

test('a notification during a store outage is applied by the retry', async () => {
  const { user, purchase } = await createSubscriber();
  purchase.update({ status: APP_STORE_STATUS.revoked });
  appStore.statusOverrides.production = 503;

  await applyNotification(purchase);
  appStore.reset();
  app.adapters.clock.advance(RETRY_DELAY_MS);
  await app.runJob('refreshDueSubscriptions');

  assert.equal((await getEntitlement(user)).status, 'refunded');
});
