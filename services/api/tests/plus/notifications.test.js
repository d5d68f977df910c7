import assert from 'node:assert/strict';
import { test } from 'node:test';
import { APP_STORE_STATUS } from '../support/appStoreMock.js';
import { getEntitlement, setUpStoreTestApp, submitReceipt } from '../support/storeTestApp.js';
import { createTestUser } from '../support/testApp.js';

const { app, appStore, getTimeInDays, buyFromAppStore } = await setUpStoreTestApp();

function sendNotification({ signedPayload }) {
  const url = '/v1/store-notifications/app-store';
  return app.inject({ method: 'POST', url, payload: { signedPayload } });
}

async function createSubscriber() {
  const user = await createTestUser(app);
  const purchase = await buyFromAppStore(user);
  await submitReceipt(user, purchase);
  return { user, purchase };
}

test('a renewal extends the entitlement', async () => {
  const { user, purchase } = await createSubscriber();
  purchase.update({ expiresDate: getTimeInDays(60) });

  await sendNotification(purchase);

  assert.equal(Date.parse((await getEntitlement(user)).expiresAt), getTimeInDays(60));
});

test('a grace period keeps Plus open after the paid period', async () => {
  const { user, purchase } = await createSubscriber();
  purchase.update({
    status: APP_STORE_STATUS.grace,
    expiresDate: getTimeInDays(-1),
    gracePeriodExpiresDate: getTimeInDays(15),
  });

  await sendNotification(purchase);

  const { status, active } = await getEntitlement(user);
  assert.deepEqual({ status, active }, { status: 'grace', active: true });
});

test('a refund locks premium practices', async () => {
  const { user, purchase } = await createSubscriber();
  purchase.update({ status: APP_STORE_STATUS.revoked, revocationDate: getTimeInDays(0) });

  await sendNotification(purchase);

  assert.equal((await getEntitlement(user)).capabilities.premiumPractices.isOpen, false);
});

test('a purchase whose receipt never arrived reaches the account that bought it', async () => {
  const user = await createTestUser(app);

  await sendNotification(await buyFromAppStore(user));

  assert.equal((await getEntitlement(user)).status, 'active');
});

test('a notification that the store does not confirm changes nothing', async () => {
  const { user, purchase } = await createSubscriber();
  const signedPayload = await appStore.signPayload({
    notificationType: 'REFUND',
    data: { status: 5, signedTransactionInfo: purchase.receipt.purchaseToken },
  });

  await sendNotification({ signedPayload });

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

test('a notification during a store outage is applied by the next refresh', async () => {
  const { user, purchase } = await createSubscriber();
  purchase.update({ status: APP_STORE_STATUS.revoked });
  appStore.statusOverrides.production = 503;

  const response = await sendNotification(purchase);
  appStore.reset();
  await app.runJob('refreshDueSubscriptions');

  assert.equal(response.statusCode, 200);
  assert.equal((await getEntitlement(user)).status, 'refunded');
});
