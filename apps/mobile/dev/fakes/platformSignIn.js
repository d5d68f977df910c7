import axios from 'axios';
import { Platform } from 'react-native';

// The example pair of RFC 7636.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

/** Follows the dev server's redirects without a browser; its fake provider approves at once. */
export function createFakePlatformSignIn({ httpAdapter } = {}) {
  return {
    provider: Platform.OS === 'android' ? 'google' : 'apple',

    async authorize(authorizationEndpoint) {
      const { data } = await axios.get(authorizationEndpoint, {
        adapter: httpAdapter,
        proxy: false,
        params: {
          state: 'fake-state',
          code_challenge: CODE_CHALLENGE,
          code_challenge_method: 'S256',
          redirect_uri: '/dev/platform-sign-in',
        },
      });
      return { code: data.code, codeVerifier: CODE_VERIFIER };
    },
  };
}
