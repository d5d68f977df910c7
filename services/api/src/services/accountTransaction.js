import { lockUser } from '../db/users.js';
import { createAccountDeletedError } from './sessions.js';

/**
 * Runs `callback(transactionContext, user)` in a transaction that holds the user's row lock.
 * The context's `database` is that transaction.
 */
export function runAccountTransaction({ config, database, adapters, log }, userId, callback) {
  return database.transaction(async transaction => {
    const user = await lockUser(transaction, userId);
    if (!user) {
      throw createAccountDeletedError();
    }
    return callback({ config, database: transaction, adapters, log }, user);
  });
}
