import { createFakeIdentityProviders } from './fakes/identityProviders.js';
import { createFakeStore } from './fakes/store.js';

/** The stand-ins for vendors that cannot be reached from a developer's machine or a test. */
export function createFakeVendorAdapters({ clock }) {
  const store = createFakeStore({ clock });
  return {
    appStore: store,
    googlePlay: store,
    identityProviders: createFakeIdentityProviders(),
  };
}
