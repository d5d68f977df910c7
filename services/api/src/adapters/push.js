import { deleteInvalidDeviceToken, listActiveDevices } from '../db/deviceTokens.js';
import { createApnsChannel } from './apns.js';
import { createFcmChannel } from './fcm.js';

/** At least one of the user's devices needs another attempt, no sooner than `retryDelayMs`. */
class PushRetryError extends Error {
  name = 'PushRetryError';

  constructor(failures, completedDeviceIds) {
    super(failures.map(describeResult).join('; '));
    this.retryDelayMs = Math.max(...failures.map(failure => failure.retryDelayMs ?? 0));
    this.completedDeviceIds = completedDeviceIds;
  }
}

function describeResult({ device, reason }) {
  return `${device.platform}: ${reason}`;
}

/**
 * Sends to each of a user's phones through its platform's own channel. A channel's `deliver`
 * resolves with `{ outcome: 'delivered' | 'retry' | 'unregistered' | 'rejected', reason }`.
 *
 * @param {object} options
 * @param {object | null} options.apns Options of `createApnsChannel`; null turns iOS pushes off.
 * @param {object | null} options.fcm Options of `createFcmChannel`; null turns Android pushes off.
 */
export function createPush({ database, clock, apns, fcm }) {
  const channels = { ios: apns && createApnsChannel(apns), android: fcm && createFcmChannel(fcm) };

  async function deliverToDevice(device, message) {
    const channel = channels[device.platform];
    if (!channel) {
      return { device, outcome: 'rejected', reason: 'the channel is not configured' };
    }
    const sentAtMs = clock.now();
    const result = await channel
      .deliver(device, message)
      .catch(error => ({ outcome: 'retry', reason: error.message }));
    if (result.outcome === 'unregistered') {
      const invalidSince = new Date(result.invalidSinceMs ?? sentAtMs);
      await deleteInvalidDeviceToken(database, { token: device.token, invalidSince });
    }
    return { device, ...result };
  }

  return {
    /**
     * @returns {Promise<{ rejections: string[] }>} Permanent failures, for the log.
     * @throws {PushRetryError} Pass its `completedDeviceIds` to the next attempt.
     */
    async send(userId, title, body, { eventId, expiresAt, completedDeviceIds = [] }) {
      const devices = await listActiveDevices(database, userId, new Date(clock.now()));
      const results = await Promise.all(
        devices
          .filter(device => !completedDeviceIds.includes(device.id))
          .map(device => deliverToDevice(device, { title, body, eventId, expiresAt }))
      );

      const failures = results.filter(result => result.outcome === 'retry');
      if (failures.length > 0) {
        const completedIds = results
          .filter(result => result.outcome !== 'retry')
          .map(result => result.device.id);
        throw new PushRetryError(failures, [...completedDeviceIds, ...completedIds]);
      }
      return {
        rejections: results.filter(result => result.outcome === 'rejected').map(describeResult),
      };
    },

    close() {
      channels.ios?.close();
    },
  };
}
