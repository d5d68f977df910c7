import { MINUTE_MS, SECOND_MS } from '../constants.js';
import { claimDuePushes, deletePush, reschedulePush } from '../db/pushOutbox.js';

const BATCH_SIZE = 50;
// Longer than a send can take: two vendor requests of at most 10 s each.
const LEASE_MS = MINUTE_MS;
const INITIAL_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = 10 * MINUTE_MS;

/** Sends due messages until none is left, or until a whole batch fails. */
export async function deliverDuePushes(context) {
  let hasProgress = true;
  while (hasProgress) {
    const now = context.adapters.clock.now();
    const messages = await claimDuePushes(context.database, {
      now: new Date(now),
      leaseExpiresAt: new Date(now + LEASE_MS),
      limit: BATCH_SIZE,
    });
    const completions = await Promise.all(messages.map(message => deliverPush(context, message)));
    hasProgress = completions.includes(true);
  }
}

/** Resolves with whether the message left the outbox. */
async function deliverPush(context, message) {
  const { database, adapters, log } = context;
  const { userId, title, body, eventId, expiresAt, completedDeviceIds } = message;
  if (message.wantsEventUpdates && expiresAt.getTime() > adapters.clock.now()) {
    try {
      const options = { eventId, expiresAt, completedDeviceIds };
      const { rejections } = await adapters.push.send(userId, title, body, options);
      if (rejections.length > 0) {
        log.warn({ pushId: message.id, rejections }, 'Push was rejected');
      }
    } catch (error) {
      await scheduleRetry(context, message, error);
      return false;
    }
  }
  await deletePush(database, message.id);
  return true;
}

function scheduleRetry({ database, adapters, log }, message, error) {
  const { id, attemptCount } = message;
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (attemptCount - 1), MAX_BACKOFF_MS);
  const delayMs = Math.max(backoffMs, error.retryDelayMs ?? 0);
  log.warn({ pushId: id, attemptCount, delayMs, reason: error.message }, 'Push will be retried');
  return reschedulePush(database, id, {
    nextAttemptAt: new Date(adapters.clock.now() + delayMs),
    completedDeviceIds: error.completedDeviceIds ?? message.completedDeviceIds,
  });
}
