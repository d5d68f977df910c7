import { AuthRequest } from 'expo-auth-session';
import { Platform } from 'react-native';

const REDIRECT_URI = 'ritu://sign-in';

/** Apple on iOS and Google on Android, both brokered by Ritu's server. */
export function createPlatformSignIn() {
  return {
    provider: Platform.OS === 'ios' ? 'apple' : 'google',

    /**
     * @param {string} authorizationEndpoint The server's start URL for `provider`.
     * @returns {Promise<{ code: string, codeVerifier: string } | null>} Null when cancelled.
     * @throws An error whose `code` is the server's OAuth error, such as `email_unverified`.
     */
    async authorize(authorizationEndpoint) {
      const request = new AuthRequest({ clientId: 'ritu', redirectUri: REDIRECT_URI });
      const result = await request.promptAsync({ authorizationEndpoint });
      if (result.type === 'success') {
        return { code: result.params.code, codeVerifier: request.codeVerifier };
      }
      if (result.type === 'error' && result.error.code !== 'access_denied') throw result.error;
      return null;
    },
  };
}
