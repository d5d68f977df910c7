export function createFakeLocalAuthentication({ isAvailable = true, isAccepted = true } = {}) {
  const state = { isAvailable, isAccepted };

  return {
    isAvailable: async () => state.isAvailable,
    authenticate: async () => state.isAvailable && state.isAccepted,

    configure: changes => Object.assign(state, changes),
  };
}
