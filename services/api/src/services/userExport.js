import { listChanges } from '../db/syncedRecords.js';
import {
  listDeviceTokens,
  listIdentities,
  listPendingPushes,
  listRegistrations,
  listSessions,
  listSubscriptions,
} from '../db/userExport.js';
import { findUserById } from '../db/users.js';
import { getAccess } from './access.js';
import { createAccountDeletedError } from './sessions.js';

async function readUserData({ database, adapters }, userId) {
  const user = await findUserById(database, userId);
  if (!user) {
    throw createAccountDeletedError();
  }
  return {
    exportedAt: new Date(adapters.clock.now()),
    user,
    ...(await listChanges(database, { userId, afterVersion: 0, throughVersion: user.syncVersion })),
    registrations: await listRegistrations(database, userId),
    deviceTokens: await listDeviceTokens(database, userId),
    pendingPushes: await listPendingPushes(database, userId),
    entitlement: await getAccess({ database, adapters }, userId),
    subscriptions: await listSubscriptions(database, userId),
    identities: await listIdentities(database, userId),
    sessions: await listSessions(database, userId),
  };
}

/** Resolves with everything held about the user, from one snapshot. */
export function exportUserData({ database, adapters }, userId) {
  return database.transaction(
    transaction => readUserData({ database: transaction, adapters }, userId),
    { isolationLevel: 'repeatable read', readOnly: true }
  );
}
