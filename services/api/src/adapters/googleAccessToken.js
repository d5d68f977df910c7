import { createPrivateKey } from 'node:crypto';

import { SignJWT } from 'jose';

const GOOGLE_TOKEN_URL = 'https://oauth2.googleapis.com/token';
const JWT_BEARER_GRANT = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const ASSERTION_LIFETIME_SEC = 3600;
const RENEWAL_MARGIN_MS = 60_000;

/**
 * Exchanges a service account's key for OAuth access tokens and caches them until shortly before
 * they expire. Concurrent callers share one token request.
 *
 * @param {object} options
 * @param {string} options.clientEmail `client_email` of the service account's key file.
 * @param {string} options.privateKey `private_key` of that file, in PEM.
 * @param {string} options.scope OAuth scope of the API to call.
 */
export function createGoogleAccessTokenProvider({
  clientEmail,
  privateKey,
  scope,
  tokenUrl = GOOGLE_TOKEN_URL,
  timeoutMs = 10_000,
}) {
  const signingKey = createPrivateKey(privateKey);
  let cachedToken = null;
  let pendingRequest = null;

  async function requestAccessToken() {
    const assertion = await new SignJWT({ scope })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime(`${ASSERTION_LIFETIME_SEC}s`)
      .sign(signingKey);
    const response = await fetch(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: JWT_BEARER_GRANT, assertion }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = await response.json().catch(() => ({}));
    if (!response.ok || !body.access_token) {
      throw new Error(
        `Google token endpoint returned status ${response.status}, error ${body.error ?? 'none'}`
      );
    }
    cachedToken = {
      value: body.access_token,
      renewAt: Date.now() + body.expires_in * 1000 - RENEWAL_MARGIN_MS,
    };
    return cachedToken.value;
  }

  return {
    async getAccessToken() {
      if (cachedToken && Date.now() < cachedToken.renewAt) {
        return cachedToken.value;
      }
      pendingRequest ??= requestAccessToken().finally(() => {
        pendingRequest = null;
      });
      return pendingRequest;
    },

    /** Call after a 401, so that the next call requests a new token. */
    invalidateAccessToken() {
      cachedToken = null;
    },
  };
}
