import { DAY_MS } from '../constants.js';
import {
  deleteSession,
  findSessionUser,
  insertSession,
  isDeletedSession,
  moveSessionsToDeleted,
  updateSessionExpiry,
} from '../db/sessions.js';
import { ApiError } from '../errors.js';
import { createRandomToken, hashToken } from './tokens.js';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;
const DELETED_SESSION_RETENTION_MS = 30 * DAY_MS;

function createUnauthorizedError() {
  return new ApiError(401, 'unauthorized', 'The session token is missing, invalid or expired');
}

export function createAccountDeletedError() {
  return new ApiError(410, 'account_deleted', 'The account of this session was deleted');
}

/** Resolves with `{ token, user }`. `database` may be a transaction. */
export async function createSession({ database, adapters }, user) {
  const now = adapters.clock.now();
  const token = createRandomToken();
  await insertSession(database, {
    tokenHash: hashToken(token),
    userId: user.id,
    createdAt: new Date(now),
    expiresAt: new Date(now + SESSION_LIFETIME_MS),
  });
  return { token, user };
}

/** Resolves with the token's user and renews the session at most once a day. */
export async function authenticateSession({ database, adapters }, token) {
  if (!token) {
    throw createUnauthorizedError();
  }
  const now = adapters.clock.now();
  const tokenHash = hashToken(token);
  const user = await findSessionUser(database, tokenHash);
  if (!user) {
    const isDeleted = await isDeletedSession(database, tokenHash, new Date(now));
    throw isDeleted ? createAccountDeletedError() : createUnauthorizedError();
  }

  const remainingMs = user.sessionExpiresAt.getTime() - now;
  if (remainingMs <= 0) {
    throw createUnauthorizedError();
  }
  if (remainingMs <= SESSION_LIFETIME_MS - RENEWAL_INTERVAL_MS) {
    await updateSessionExpiry(database, tokenHash, new Date(now + SESSION_LIFETIME_MS));
  }
  return user;
}

export function revokeSession({ database }, token) {
  return deleteSession(database, hashToken(token));
}

/** Makes the user's tokens answer 410. Call it in the deletion transaction, before the user goes. */
export function markSessionsDeleted({ database, adapters }, userId) {
  const expiresAt = new Date(adapters.clock.now() + DELETED_SESSION_RETENTION_MS);
  return moveSessionsToDeleted(database, userId, expiresAt);
}
