import { createHash, generateKeyPairSync } from 'node:crypto';
import { createAppleIdentityProvider } from '../../src/adapters/appleIdentityProvider.js';
import { createGoogleIdentityProvider } from '../../src/adapters/googleIdentityProvider.js';

const CODE_VERIFIER = 'v'.repeat(64);

export const appleKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** The real adapters, pointed at the loopback identity server. */
export function createLoopbackProviders({ origin }) {
  return {
    apple: createAppleIdentityProvider({
      clientId: 'apple-client',
      teamId: 'TEAM',
      keyId: 'KEY',
      privateKey: appleKeyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      origin,
    }),
    google: createGoogleIdentityProvider({
      clientId: 'google-client',
      clientSecret: 'google-secret',
      endpoints: {
        issuer: origin,
        authorizationUrl: `${origin}/auth/authorize`,
        tokenUrl: `${origin}/auth/token`,
        jwksUrl: `${origin}/auth/keys`,
      },
    }),
  };
}

export function getRedirectParameters(response) {
  return Object.fromEntries(new URL(response.headers.location).searchParams);
}

export function postForm(app, url, fields) {
  return app.inject({
    method: 'POST',
    url,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: new URLSearchParams(fields).toString(),
  });
}

/** The requests that the app and its browser make during a sign-in with `provider`. */
export function createSignInFlow(app, identityServer, provider) {
  function start(query) {
    return app.inject({
      url: `/v1/auth/providers/${provider}/start`,
      query: {
        state: 'app-state',
        code_challenge: createHash('sha256').update(CODE_VERIFIER).digest('base64url'),
        code_challenge_method: 'S256',
        redirect_uri: 'ritu://sign-in',
        ...query,
      },
    });
  }

  async function approve(options) {
    return identityServer.approve((await start()).headers.location, options);
  }

  function sendCallback(parameters) {
    const url = `/v1/auth/providers/${provider}/callback`;
    return provider === 'apple'
      ? postForm(app, url, parameters)
      : app.inject({ url, query: parameters });
  }

  async function authorize(options) {
    return getRedirectParameters(await sendCallback(await approve(options)));
  }

  function exchange(code, codeVerifier = CODE_VERIFIER) {
    const payload = { code, codeVerifier };
    return app.inject({ method: 'POST', url: '/v1/auth/platform-sessions', payload });
  }

  async function signIn(options) {
    return (await exchange((await authorize(options)).code)).json();
  }

  return { start, approve, sendCallback, authorize, exchange, signIn };
}
