import assert from 'node:assert/strict';
import { test } from 'node:test';
import { APP_STORE_STATUS } from '../support/appStoreMock.js';
import { getEntitlement, setUpStoreTestApp, submitReceipt } from '../support/storeTestApp.js';
import { createTestUser } from '../support/testApp.js';

const { app, appStore, googlePlay, getTimeInDays, buyFromAppStore, buyFromGooglePlay } =
  await setUpStoreTestApp();

for (const [source, buySubscription] of [
  ['app_store', buyFromAppStore],
  ['google_play', buyFromGooglePlay],
]) {
  test(`${source}: a valid receipt opens Plus until the store's expiry`, async () => {
    const user = await createTestUser(app);

    const entitlement = (await submitReceipt(user, await buySubscription(user))).json();

    assert.equal(entitlement.source, source);
    assert.deepEqual(entitlement.capabilities.pdfExport, {
      isOpen: true,
      until: new Date(getTimeInDays(30)).toISOString(),
    });
  });

  test(`${source}: a repeated receipt gives the same entitlement`, async () => {
    const user = await createTestUser(app);
    const purchase = await buySubscription(user);
    const firstResponse = await submitReceipt(user, purchase);

    assert.deepEqual((await submitReceipt(user, purchase)).json(), firstResponse.json());
  });

  test(`${source}: returns 409 for a receipt that another account bought`, async () => {
    const [buyer, otherUser] = [await createTestUser(app), await createTestUser(app)];

    const response = await submitReceipt(otherUser, await buySubscription(buyer));

    assert.equal(response.statusCode, 409);
    assert.equal(response.json().code, 'owned_by_another_account');
    assert.equal((await getEntitlement(otherUser)).status, 'none');
  });

  test(`${source}: one of five simultaneous claims of an unowned receipt succeeds`, async () => {
    const users = await Promise.all(Array.from({ length: 5 }, () => createTestUser(app)));
    const purchase = await buySubscription(null);

    const responses = await Promise.all(users.map(user => submitReceipt(user, purchase)));

    const statusCodes = responses.map(response => response.statusCode).sort();
    assert.deepEqual(statusCodes, [200, 409, 409, 409, 409]);
  });

  test(`${source}: a receipt passes to a new account once its owner is deleted`, async () => {
    const [buyer, newUser] = [await createTestUser(app), await createTestUser(app)];
    const purchase = await buySubscription(buyer);
    await submitReceipt(buyer, purchase);
    await app.database('users').where({ id: buyer.id }).delete();

    assert.equal((await submitReceipt(newUser, purchase)).json().status, 'active');
  });

  test(`${source}: returns 422 for a token that the store does not know`, async () => {
    const user = await createTestUser(app);

    const response = await submitReceipt(user, { receipt: { store: source, purchaseToken: 'x' } });

    assert.equal(response.statusCode, 422);
    assert.equal(response.json().code, 'invalid_receipt');
  });
}

test("ignores the expiry that a client's token claims", async () => {
  const user = await createTestUser(app);
  const { reference } = await buyFromAppStore(user, {
    status: APP_STORE_STATUS.expired,
    expiresDate: getTimeInDays(-1),
  });
  const purchaseToken = await appStore.signPayload({
    originalTransactionId: reference,
    expiresDate: getTimeInDays(365),
  });

  const response = await submitReceipt(user, { receipt: { store: 'app_store', purchaseToken } });

  assert.equal(response.json().status, 'lapsed');
});

test('keeps the first owner when the store names another existing account', async () => {
  const [owner, otherUser] = [await createTestUser(app), await createTestUser(app)];
  const purchase = await buyFromAppStore(owner);
  await submitReceipt(owner, purchase);
  purchase.update({ appAccountToken: otherUser.id });

  assert.equal((await submitReceipt(otherUser, purchase)).statusCode, 409);
});

test('treats an account id that is not a UUID as absent', async () => {
  const user = await createTestUser(app);

  const response = await submitReceipt(user, buyFromGooglePlay(null, { accountId: 'other-id' }));

  assert.equal(response.json().status, 'active');
});

test('returns 503 and changes nothing when the store fails', async () => {
  const user = await createTestUser(app);
  const purchase = buyFromGooglePlay(user);
  const entitlement = (await submitReceipt(user, purchase)).json();
  googlePlay.statusOverrides.GET = 500;

  const response = await submitReceipt(user, purchase);

  assert.equal(response.statusCode, 503);
  assert.equal(response.json().code, 'store_unavailable');
  assert.deepEqual(await getEntitlement(user), entitlement);
});

test('acknowledges a Google Play purchase', async () => {
  const user = await createTestUser(app);
  const purchase = buyFromGooglePlay(user);

  await submitReceipt(user, purchase);

  assert.equal(purchase.isAcknowledged, true);
});

test('grants nothing for a pending Google Play payment', async () => {
  const user = await createTestUser(app);

  await submitReceipt(user, buyFromGooglePlay(user, { state: 'PENDING' }));

  assert.equal((await getEntitlement(user)).status, 'none');
});

test('a replaced Google Play token no longer counts, even when sent again', async () => {
  const user = await createTestUser(app);
  const yearly = buyFromGooglePlay(user, { expiresAt: getTimeInDays(365) });
  await submitReceipt(user, yearly);
  await submitReceipt(
    user,
    buyFromGooglePlay(user, {
      productId: 'ritu_plus_monthly',
      linkedPurchaseToken: yearly.reference,
    })
  );

  assert.equal((await submitReceipt(user, yearly)).json().plan, 'monthly');
});

test('a replacement without an account id belongs to the owner of the replaced token', async () => {
  const [owner, otherUser] = [await createTestUser(app), await createTestUser(app)];
  const original = buyFromGooglePlay(owner);
  await submitReceipt(owner, original);
  const replacement = buyFromGooglePlay(null, { linkedPurchaseToken: original.reference });

  assert.equal((await submitReceipt(otherUser, replacement)).statusCode, 409);
});

test('a refund in one store does not end an active subscription in the other', async () => {
  const user = await createTestUser(app);
  await submitReceipt(user, buyFromGooglePlay(user));
  const refundedPurchase = await buyFromAppStore(user, {
    status: APP_STORE_STATUS.revoked,
    expiresDate: getTimeInDays(300),
  });

  const { status, source } = (await submitReceipt(user, refundedPurchase)).json();

  assert.deepEqual({ status, source }, { status: 'active', source: 'google_play' });
});

test("a delayed store answer does not overwrite a later one's refund", async () => {
  const user = await createTestUser(app);
  const purchase = await buyFromAppStore(user);
  appStore.beforeResponse = async () => {
    appStore.beforeResponse = null;
    app.adapters.clock.advance(1);
    purchase.update({ status: APP_STORE_STATUS.revoked });
    await submitReceipt(user, purchase);
  };

  assert.equal((await submitReceipt(user, purchase)).json().status, 'refunded');
});

test('returns 401 without a session', async () => {
  const { receipt } = await buyFromAppStore(null);

  const response = await app.inject({ method: 'POST', url: '/v1/purchases', payload: receipt });

  assert.equal(response.statusCode, 401);
});
