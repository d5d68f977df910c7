/** Serialises the transactions that concern one address or IP, whether or not it has rows yet. */
export async function lockSubject(transaction, subjectHash) {
  await transaction.raw('SELECT pg_advisory_xact_lock(?)', [String(subjectHash.readBigInt64BE())]);
}

export function findCode(database, emailHash) {
  return database('sign_in_codes').where({ email_hash: emailHash }).first({
    codeHash: 'code_hash',
    expiresAt: 'expires_at',
    attemptCount: 'attempt_count',
  });
}

export async function replaceCode(database, { emailHash, codeHash, expiresAt }) {
  await database('sign_in_codes')
    .insert({ email_hash: emailHash, code_hash: codeHash, expires_at: expiresAt, attempt_count: 0 })
    .onConflict('email_hash')
    .merge();
}

export async function incrementAttemptCount(database, emailHash) {
  await database('sign_in_codes').where({ email_hash: emailHash }).increment('attempt_count');
}

export async function deleteCode(database, emailHash) {
  await database('sign_in_codes').where({ email_hash: emailHash }).delete();
}

/** Resolves with the times of the subject's events after `since`, oldest first. */
export function listSignInEventTimes(database, { subjectHash, type, since }) {
  return database('sign_in_events')
    .where({ subject_hash: subjectHash, type })
    .where('created_at', '>', since)
    .orderBy('created_at')
    .pluck('created_at');
}

export async function insertSignInEvent(database, { subjectHash, type, createdAt }) {
  const [{ id }] = await database('sign_in_events')
    .insert({ subject_hash: subjectHash, type, created_at: createdAt })
    .returning('id');
  return id;
}

export async function deleteSignInEvent(database, eventId) {
  await database('sign_in_events').where({ id: eventId }).delete();
}

export async function deleteSubjectEvents(database, subjectHash) {
  await database('sign_in_events').where({ subject_hash: subjectHash }).delete();
}

export async function deleteSignInDataBefore(database, cutoff) {
  await database('sign_in_codes').where('expires_at', '<', cutoff).delete();
  await database('sign_in_events').where('created_at', '<', cutoff).delete();
}
