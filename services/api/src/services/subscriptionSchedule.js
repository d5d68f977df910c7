import { DAY_MS, MINUTE_MS } from '../constants.js';

export const RETRY_DELAY_MS = 10 * MINUTE_MS;
// Both stores stop retrying a failed payment within 60 days.
const RECOVERY_PERIOD_MS = 60 * DAY_MS;

/**
 * When to ask the store about a subscription again, or null once it can no longer change.
 * @param {number} now Milliseconds since the epoch.
 */
export function getNextCheckTime({ expiresAt, willRenew, needsAcknowledgement }, now) {
  const remainingMs = expiresAt.getTime() - now;
  const isRenewalImminent = willRenew && remainingMs <= 0 && remainingMs > -DAY_MS;
  if (needsAcknowledgement || isRenewalImminent) {
    return new Date(now + RETRY_DELAY_MS);
  }
  if (remainingMs > 0) {
    return new Date(now + Math.min(remainingMs, DAY_MS));
  }
  return remainingMs > -RECOVERY_PERIOD_MS ? new Date(now + DAY_MS) : null;
}
