import { findIdentity, saveIdentity } from '../db/identities.js';
import { findOrCreateUser } from '../db/users.js';
import { encryptRefreshToken } from './refreshTokenCipher.js';
import { normalizeEmail } from './users.js';

/**
 * Resolves with the id of the user that a provider's identity belongs to. A new identity joins or
 * creates the account of its verified address; without one the result is null.
 */
export async function linkIdentity({ config, database }, provider, identity) {
  const { subject, verifiedEmail, refreshToken } = identity;
  const knownIdentity = await findIdentity(database, { provider, subject });
  if (!knownIdentity && !verifiedEmail) {
    return null;
  }

  const userId =
    knownIdentity?.userId ?? (await findOrCreateUser(database, normalizeEmail(verifiedEmail))).id;
  const encryptedRefreshToken =
    refreshToken && (await encryptRefreshToken(config.authSecret, refreshToken));
  await saveIdentity(database, { provider, subject, userId, encryptedRefreshToken });
  return userId;
}
