import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '../../src/constants.js';
import { startAppStoreMock } from '../support/appStoreMock.js';
import { startGooglePlayMock } from '../support/googlePlayMock.js';
import { sendRequest, startProductionProcess } from '../support/serverProcess.js';
import { getEntitlement } from '../support/storeTestApp.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

const appStore = await startAppStoreMock();
const googlePlay = await startGooglePlayMock();
// This app has the fake store, and shares its database with the production processes.
const devApp = await createTestApp();
const DATABASE_URL = devApp.config.database.url;

const unconfiguredServer = await startProductionProcess({ DATABASE_URL });
const configuredServer = await startProductionProcess({
  DATABASE_URL,
  APP_STORE_ISSUER_ID: appStore.options.issuerId,
  APP_STORE_KEY_ID: appStore.options.keyId,
  APP_STORE_PRIVATE_KEY: appStore.options.privateKey,
  APP_STORE_BUNDLE_ID: appStore.options.bundleId,
  APP_STORE_API_URL: appStore.options.productionUrl,
  APP_STORE_SANDBOX_API_URL: appStore.options.sandboxUrl,
  GOOGLE_PLAY_PACKAGE_NAME: googlePlay.options.packageName,
  GOOGLE_PLAY_CLIENT_EMAIL: googlePlay.options.clientEmail,
  GOOGLE_PLAY_PRIVATE_KEY: googlePlay.options.privateKey,
  GOOGLE_PLAY_API_URL: googlePlay.options.apiUrl,
  GOOGLE_PLAY_TOKEN_URL: googlePlay.options.tokenUrl,
});

after(async () => {
  await Promise.all([unconfiguredServer.stop(), configuredServer.stop()]);
  await Promise.all([devApp.close(), appStore.close(), googlePlay.close()]);
});

const createFakeReceipt = (user, store) => ({ store, purchaseToken: `dev.yearly.${user.id}.1` });

function sendReceipt(server, user, body) {
  return sendRequest(`${server.url}/v1/purchases`, { method: 'POST', token: user.token, body });
}

for (const store of ['app_store', 'google_play']) {
  test(`${store}: the dev adapters accept a fake receipt`, async () => {
    const user = await createTestUser(devApp);

    const response = await user.request('POST', '/v1/purchases', createFakeReceipt(user, store));

    assert.equal(response.json().plan, 'yearly');
  });

  for (const [description, server, expectedCode] of [
    ['with store settings', configuredServer, 'invalid_receipt'],
    ['without store settings', unconfiguredServer, 'store_unavailable'],
  ]) {
    test(`${store}: the production entry ${description} refuses a fake receipt`, async () => {
      const user = await createTestUser(devApp);

      const { body } = await sendReceipt(server, user, createFakeReceipt(user, store));

      assert.equal(body.code, expectedCode);
      assert.equal((await getEntitlement(user)).status, 'none');
    });
  }
}

test('the production entry accepts a receipt that the App Store confirms', async () => {
  const user = await createTestUser(devApp);
  const { receipt } = await appStore.addSubscription({ expiresDate: Date.now() + DAY_MS });

  assert.equal((await sendReceipt(configuredServer, user, receipt)).body.status, 'active');
});

test('the production entry accepts a receipt that Google Play confirms', async () => {
  const user = await createTestUser(devApp);
  const { receipt } = googlePlay.addSubscription({ expiresAt: Date.now() + DAY_MS });

  assert.equal((await sendReceipt(configuredServer, user, receipt)).body.status, 'active');
});
