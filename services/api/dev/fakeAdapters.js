import { createFakeIdentityProviders } from './fakes/identityProviders.js';
import { createFakePush } from './fakes/push.js';
import { createFakeStore } from './fakes/store.js';

/** The stand-ins for vendors that cannot be reached from a developer's machine or a test. */
export function createFakeVendorAdapters({ clock }) {
  const store = createFakeStore({ clock });
  return {
    push: createFakePush(),
    appStore: store,
    googlePlay: store,
    identityProviders: createFakeIdentityProviders(),
  };
}
