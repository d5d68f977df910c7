import { decryptRefreshToken } from './refreshTokenCipher.js';

export { listRevocableIdentities } from '../db/identities.js';

/** Ends Ritu's authorisation at each provider. A failure is logged: the account is already gone. */
export async function revokeIdentities({ config, adapters, log }, identities) {
  for (const { provider, encryptedRefreshToken } of identities) {
    try {
      const refreshToken = await decryptRefreshToken(config.authSecret, encryptedRefreshToken);
      await adapters.identityProviders[provider].revokeRefreshToken(refreshToken);
    } catch (error) {
      log.error({ err: error, provider }, 'Refresh token revocation failed');
    }
  }
}
