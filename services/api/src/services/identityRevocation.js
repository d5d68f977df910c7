import { DAY_MS, HOUR_MS } from '../constants.js';
import {
  claimDueRevocations,
  deletePendingRevocation,
  insertPendingRevocations,
} from '../db/pendingRevocations.js';
import { decryptRefreshToken } from './refreshTokenCipher.js';

const BATCH_SIZE = 10;
const RETRY_DELAY_MS = HOUR_MS;
const RETENTION_MS = 7 * DAY_MS;

/** Queues the user's refresh tokens. Call it in the deletion transaction, before the user goes. */
export function enqueueRevocations({ database, adapters }, userId) {
  const expiresAt = new Date(adapters.clock.now() + RETENTION_MS);
  return insertPendingRevocations(database, { userId, expiresAt });
}

async function revokeRefreshToken({ config, database, adapters, log }, revocation) {
  const { id, provider, encryptedRefreshToken } = revocation;
  try {
    const refreshToken = await decryptRefreshToken(config.authSecret, encryptedRefreshToken);
    await adapters.identityProviders[provider].revokeRefreshToken(refreshToken);
    await deletePendingRevocation(database, id);
  } catch (error) {
    log.error({ err: error, provider }, 'Refresh token revocation failed');
  }
}

/** Ends Ritu's authorisation at the providers of deleted accounts. */
export async function revokeDueRefreshTokens(context) {
  const now = context.adapters.clock.now();
  const revocations = await claimDueRevocations(context.database, {
    now: new Date(now),
    retryAt: new Date(now + RETRY_DELAY_MS),
    limit: BATCH_SIZE,
  });
  await Promise.all(revocations.map(revocation => revokeRefreshToken(context, revocation)));
}
