/**
 * Signs in with the phone's platform account.
 * @returns {Promise<import('../api/schema').components['schemas']['Session'] | null>} Null when the
 *   member cancels.
 */
export async function requestPlatformSession({ apiClient, platformSignIn }) {
  const startUrl = apiClient.getUri({ url: `/v1/auth/providers/${platformSignIn.provider}/start` });
  // The browser cannot report an unreachable server to the app, so the app checks first.
  await apiClient.get('/health');
  const grant = await platformSignIn.authorize(startUrl);
  if (!grant) return null;
  const { data: session } = await apiClient.post('/v1/auth/platform-sessions', grant);
  return session;
}
