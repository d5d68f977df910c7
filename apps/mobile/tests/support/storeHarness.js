import { createApiClient } from '../../src/services/apiClient.js';
import { openUserStore } from '../../src/store/userStore.js';

const openStores = [];

afterEach(() => Promise.all(openStores.splice(0).map(({ closeStore }) => closeStore())));

/** Opens `account`'s store on `device` without any screen. It is closed after the test. */
export async function openStore(device, account) {
  const { adapters } = device;
  const apiClient = createApiClient({
    ...adapters.config,
    httpAdapter: adapters.httpAdapter,
    token: account.token,
  });
  const userStore = await openUserStore({
    adapters,
    apiClient,
    userId: account.user.id,
    onUserLoaded() {},
  });
  openStores.push(userStore);
  return {
    ...device,
    dispatch: userStore.store.dispatch,
    select: (selector, ...parameters) => selector(userStore.store.getState(), ...parameters),
    closeStore: userStore.closeStore,
  };
}

/** A network handler that lets the server process a request and then loses its response. */
export async function dropResponse(config, send) {
  await send(config);
  throw new Error('Network Error');
}
