import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { createOpenIdClient } from './openIdClient.js';

/**
 * @param {object} options
 * @param {string} options.clientId The Services ID.
 * @param {string} options.teamId
 * @param {string} options.keyId
 * @param {string} options.privateKey The contents of the .p8 file.
 * @param {string} [options.origin]
 */
export function createAppleIdentityProvider({
  clientId,
  teamId,
  keyId,
  privateKey,
  origin = 'https://appleid.apple.com',
}) {
  const signingKey = createPrivateKey(privateKey);

  function signClientSecret() {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(origin)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(signingKey);
  }

  const { buildAuthorizationUrl, exchangeCode, postForm } = createOpenIdClient({
    clientId,
    getClientSecret: signClientSecret,
    endpoints: {
      issuer: origin,
      authorizationUrl: `${origin}/auth/authorize`,
      tokenUrl: `${origin}/auth/token`,
      jwksUrl: `${origin}/auth/keys`,
    },
    // Apple requires form_post whenever a scope is requested.
    authorizationParameters: { scope: 'email', response_mode: 'form_post' },
  });

  async function revokeRefreshToken(token) {
    await postForm(`${origin}/auth/revoke`, { token, token_type_hint: 'refresh_token' });
  }

  return { buildAuthorizationUrl, exchangeCode, revokeRefreshToken };
}
