import { lockEventsOfUser } from '../db/events.js';
import { deleteUser } from '../db/users.js';
import { runAccountTransaction } from './accountTransaction.js';
import { releaseSeat } from './events/seats.js';
import { enqueueRevocations } from './identityRevocation.js';
import { markSessionsDeleted } from './sessions.js';
import { deleteSignInData } from './signInCodes.js';

/**
 * Removes every row of the user in one transaction, which also gives the freed seats to the
 * waitlists. Throws 410 `account_deleted` when a concurrent request deleted the user first.
 */
export function deleteAccount(context, userId) {
  return runAccountTransaction(context, userId, deleteUserRows);
}

async function deleteUserRows(context, user) {
  const { database } = context;
  for (const event of await lockEventsOfUser(database, user.id)) {
    await releaseSeat(context, event, user.id);
  }
  await enqueueRevocations(context, user.id);
  await markSessionsDeleted(context, user.id);
  await deleteSignInData(context, user.email);
  await deleteUser(database, user.id);
}
