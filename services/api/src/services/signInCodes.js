import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { normalizeIP } from '@fastify/rate-limit';
import { DAY_MS, MINUTE_MS } from '../constants.js';
import { renderCodeMail } from '../content/codeMail.js';
import {
  deleteCode,
  deleteSignInDataBefore,
  deleteSignInEvent,
  deleteSubjectEvents,
  findCode,
  incrementAttemptCount,
  insertSignInEvent,
  listSignInEventTimes,
  lockSubject,
  replaceCode,
} from '../db/signInCodes.js';
import { findOrCreateUser } from '../db/users.js';
import { ApiError, createRateLimitError } from '../errors.js';
import { createSession } from './sessions.js';
import { normalizeEmail } from './users.js';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const RESEND_COOLDOWN_MS = MINUTE_MS;
const CODE_LENGTH = 6;
const MAX_ATTEMPTS_PER_CODE = 5;

const SEND_COOLDOWN_LIMIT = { type: 'send', maxCount: 1, windowMs: RESEND_COOLDOWN_MS };
const DAILY_SEND_LIMIT = { type: 'send', maxCount: 20, windowMs: DAY_MS };
const DAILY_FAILURE_LIMIT = { type: 'failure', maxCount: 20, windowMs: DAY_MS };

function computeKeyedHash(config, ...parts) {
  return createHmac('sha256', config.authSecret).update(parts.join('\n')).digest();
}

function hashEmail(config, email) {
  return computeKeyedHash(config, 'email', normalizeEmail(email));
}

function hashCode(config, { email, code, purpose }) {
  return computeKeyedHash(config, 'code', purpose, normalizeEmail(email), code.replace(/\s/g, ''));
}

async function enforceLimit(transaction, subjectHash, { type, maxCount, windowMs }, now) {
  const since = new Date(now - windowMs);
  const eventTimes = await listSignInEventTimes(transaction, { subjectHash, type, since });
  if (eventTimes.length >= maxCount) {
    throw createRateLimitError(eventTimes.at(-maxCount) - since);
  }
}

function reserveSend(database, emailHash, now) {
  return database.transaction(async transaction => {
    await lockSubject(transaction, emailHash);
    for (const limit of [DAILY_FAILURE_LIMIT, DAILY_SEND_LIMIT, SEND_COOLDOWN_LIMIT]) {
      await enforceLimit(transaction, emailHash, limit, now);
    }
    return insertSignInEvent(transaction, { subjectHash: emailHash, type: 'send', createdAt: now });
  });
}

/**
 * Mails a new code. A failed send leaves the previous code valid and counts towards no limit.
 * @param {{ email: string, purpose?: 'signIn' | 'deleteAccount' }} request The code works only
 *   for the `purpose` that its mail names.
 */
export async function sendSignInCode(context, { email, purpose = 'signIn' }) {
  const { config, database, adapters, log } = context;
  const emailHash = hashEmail(config, email);
  const sendEventId = await reserveSend(database, emailHash, new Date(adapters.clock.now()));

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const mail = renderCodeMail({ code, purpose, lifetimeMin: CODE_LIFETIME_MS / MINUTE_MS });
  try {
    // Outside the transaction, so that a slow SMTP server holds no database connection.
    await adapters.mailer.send({ to: normalizeEmail(email), ...mail });
  } catch (error) {
    // The message of an SMTP error can quote the recipient.
    log.error({ code: error.code, responseCode: error.responseCode }, 'Sending a code failed');
    await deleteSignInEvent(database, sendEventId);
    throw new ApiError(503, 'mail_unavailable', 'The code could not be sent');
  }

  await replaceCode(database, {
    emailHash,
    codeHash: hashCode(config, { email, code, purpose }),
    expiresAt: new Date(adapters.clock.now() + CODE_LIFETIME_MS),
  });
}

/** Resolves with null on a match, else with the error; throwing would roll the counters back. */
async function recordAttempt(transaction, { emailHash, ipHash, codeHash, now }) {
  const storedCode = await findCode(transaction, emailHash);
  if (
    storedCode &&
    (storedCode.expiresAt <= now || storedCode.attemptCount >= MAX_ATTEMPTS_PER_CODE)
  ) {
    return new ApiError(400, 'code_expired', 'The code has expired; request a new one');
  }
  if (storedCode && timingSafeEqual(storedCode.codeHash, codeHash)) {
    await deleteCode(transaction, emailHash);
    return null;
  }

  await incrementAttemptCount(transaction, emailHash);
  for (const subjectHash of [emailHash, ipHash]) {
    await insertSignInEvent(transaction, { subjectHash, type: 'failure', createdAt: now });
  }
  return new ApiError(400, 'invalid_code', 'The code does not match');
}

/** Uses up the address's code, or throws. `context.database` must not be a transaction. */
export async function consumeSignInCode(context, { email, code, ip, purpose = 'signIn' }) {
  const { config, database, adapters } = context;
  const now = new Date(adapters.clock.now());
  const emailHash = hashEmail(config, email);
  // One IPv6 client owns a whole subnet, so the subnet is what is counted.
  const ipHash = computeKeyedHash(config, 'ip', normalizeIP(ip));
  const ipFailureLimit = { ...DAILY_FAILURE_LIMIT, maxCount: config.ipLimits.codeFailuresPerDay };

  const error = await database.transaction(async transaction => {
    await lockSubject(transaction, ipHash);
    await lockSubject(transaction, emailHash);
    await enforceLimit(transaction, ipHash, ipFailureLimit, now);
    await enforceLimit(transaction, emailHash, DAILY_FAILURE_LIMIT, now);
    const codeHash = hashCode(config, { email, code, purpose });
    return recordAttempt(transaction, { emailHash, ipHash, codeHash, now });
  });
  if (error) {
    throw error;
  }
}

export async function signInWithCode(context, { email, code, ip }) {
  await consumeSignInCode(context, { email, code, ip });
  const user = await findOrCreateUser(context.database, normalizeEmail(email));
  return createSession(context, user);
}

/** Removes the address's code and counters, as part of deleting its account. */
export async function deleteSignInData({ config, database }, email) {
  const emailHash = hashEmail(config, email);
  await deleteCode(database, emailHash);
  await deleteSubjectEvents(database, emailHash);
}

export function deleteExpiredSignInData({ database, adapters }) {
  return deleteSignInDataBefore(database, new Date(adapters.clock.now() - DAY_MS));
}
