function createFakeIdentityProvider(provider) {
  return {
    // The path alone, so that the redirect stays on whichever host the caller used.
    buildAuthorizationUrl: ({ redirectUri, state }) =>
      `${new URL(redirectUri).pathname}?${new URLSearchParams({ code: 'fake-code', state })}`,
    exchangeCode: async () => ({
      subject: `fake-${provider}-subject`,
      verifiedEmail: `${provider}@ritu.test`,
      refreshToken: provider === 'apple' ? 'fake-refresh-token' : null,
    }),
    async revokeRefreshToken() {},
  };
}

/** Approves every request at once, as apple@ritu.test or google@ritu.test. */
export function createFakeIdentityProviders() {
  return {
    apple: createFakeIdentityProvider('apple'),
    google: createFakeIdentityProvider('google'),
  };
}
