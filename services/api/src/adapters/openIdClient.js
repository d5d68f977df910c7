import { createRemoteJWKSet, jwtVerify } from 'jose';

const REQUEST_TIMEOUT_MS = 8000;
const CLOCK_TOLERANCE_SEC = 30;

/**
 * The OpenID Connect authorization code flow, as Apple and Google share it.
 *
 * @param {object} options
 * @param {string} options.clientId
 * @param {() => Promise<string>} options.getClientSecret
 * @param {{ issuer: string | string[], authorizationUrl: string, tokenUrl: string, jwksUrl: string }} options.endpoints
 * @param {Record<string, string>} options.authorizationParameters
 */
export function createOpenIdClient({
  clientId,
  getClientSecret,
  endpoints,
  authorizationParameters,
}) {
  const keySet = createRemoteJWKSet(new URL(endpoints.jwksUrl));

  async function postForm(url, fields) {
    const response = await fetch(url, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: await getClientSecret(),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);
    return body;
  }

  function buildAuthorizationUrl({ redirectUri, state, nonce }) {
    const query = new URLSearchParams({
      client_id: clientId,
      response_type: 'code',
      redirect_uri: redirectUri,
      state,
      nonce,
      ...authorizationParameters,
    });
    return `${endpoints.authorizationUrl}?${query}`;
  }

  async function verifyIdToken(idToken, nonce) {
    // jose attaches the claims to its errors, and the caller logs them.
    const { payload } = await jwtVerify(idToken, keySet, {
      algorithms: ['RS256'],
      issuer: endpoints.issuer,
      audience: clientId,
      requiredClaims: ['sub', 'exp'],
      clockTolerance: CLOCK_TOLERANCE_SEC,
    }).catch(error => {
      throw new Error(`ID token verification failed: ${error.message}`);
    });
    if (payload.nonce !== nonce) throw new Error('ID token "nonce" does not match the request');
    return payload;
  }

  async function exchangeCode({ code, redirectUri, nonce }) {
    const tokens = JSON.parse(
      await postForm(endpoints.tokenUrl, {
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
      })
    );
    const claims = await verifyIdToken(tokens.id_token, nonce);
    // Apple sends the flag as a boolean or as a string.
    const isEmailVerified = String(claims.email_verified) === 'true';
    return {
      subject: claims.sub,
      verifiedEmail: (isEmailVerified && claims.email) || null,
      refreshToken: tokens.refresh_token ?? null,
    };
  }

  return { buildAuthorizationUrl, exchangeCode, postForm };
}
