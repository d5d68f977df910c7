import { deleteSessionDeviceToken, saveDeviceToken } from '../db/deviceTokens.js';
import { runAccountTransaction } from './accountTransaction.js';

export function registerDeviceToken(context, user, { token, platform, environment }) {
  const registeredAt = new Date(context.adapters.clock.now());
  const device = { sessionId: user.sessionId, token, platform, environment, registeredAt };
  return runAccountTransaction(context, user.id, ({ database }) =>
    saveDeviceToken(database, device)
  );
}

export function unregisterDeviceToken({ database }, user) {
  return deleteSessionDeviceToken(database, user.sessionId);
}
