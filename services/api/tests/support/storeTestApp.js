import { after, beforeEach } from 'node:test';
import { createAppStore } from '../../src/adapters/appStore.js';
import { createGooglePlay } from '../../src/adapters/googlePlay.js';
import { DAY_MS } from '../../src/constants.js';
import { startAppStoreMock } from './appStoreMock.js';
import { startGooglePlayMock } from './googlePlayMock.js';
import { createTestApp } from './testApp.js';

/** An app whose real store adapters call loopback mocks. Each test starts with no subscription. */
export async function setUpStoreTestApp() {
  const appStore = await startAppStoreMock();
  const googlePlay = await startGooglePlayMock();
  const app = await createTestApp({
    adapters: {
      appStore: createAppStore(appStore.options),
      googlePlay: createGooglePlay(googlePlay.options),
    },
  });

  beforeEach(async () => {
    appStore.reset();
    googlePlay.reset();
    await app.database('store_subscriptions').delete();
  });
  after(() => Promise.all([app.close(), appStore.close(), googlePlay.close()]));

  const getTimeInDays = dayCount => app.adapters.clock.now() + dayCount * DAY_MS;
  return {
    app,
    appStore,
    googlePlay,
    getTimeInDays,
    buyFromAppStore: (user, fields) =>
      appStore.addSubscription({
        appAccountToken: user?.id,
        expiresDate: getTimeInDays(30),
        ...fields,
      }),
    buyFromGooglePlay: (user, fields) =>
      googlePlay.addSubscription({ accountId: user?.id, expiresAt: getTimeInDays(30), ...fields }),
  };
}

export function submitReceipt(user, { receipt }) {
  return user.request('POST', '/v1/purchases', receipt);
}

export async function getEntitlement(user) {
  return (await user.request('GET', '/v1/entitlement')).json();
}
