export function findActiveRegistration(database, { eventId, userId }) {
  return database('registrations')
    .where({ event_id: eventId, user_id: userId })
    .whereNot({ status: 'cancelled' })
    .first('status');
}

/** A member who rejoins draws a new sequence number, at the back of the waitlist. */
export async function saveRegistration(transaction, { eventId, userId, status }) {
  await transaction('registrations')
    .insert({ event_id: eventId, user_id: userId, status })
    .onConflict(['user_id', 'event_id'])
    .merge({
      status,
      sequence_number: transaction.raw('DEFAULT'),
      created_at: transaction.fn.now(),
    });
}

export async function markRegistrationCancelled(transaction, { eventId, userId }) {
  await transaction('registrations')
    .where({ event_id: eventId, user_id: userId })
    .update({ status: 'cancelled' });
}

/** Gives the free seats to the front of the waitlist and resolves with the promoted user ids. */
export async function promoteWaitlistedRegistrations(transaction, { eventId, capacity }) {
  const { rows } = await transaction.raw(
    `UPDATE registrations SET status = 'registered'
     WHERE id IN (
       SELECT id FROM registrations WHERE event_id = :eventId AND status = 'waitlisted'
       ORDER BY sequence_number
       LIMIT :capacity - (
         SELECT count(*) FROM registrations WHERE event_id = :eventId AND status = 'registered'
       )
     )
     RETURNING user_id`,
    { eventId, capacity }
  );
  return rows.map(row => row.user_id);
}

export function listActiveUserIds(database, eventId) {
  return database('registrations')
    .where({ event_id: eventId })
    .whereNot({ status: 'cancelled' })
    .pluck('user_id');
}

export async function listActiveRegistrations(database, eventId) {
  const { rows } = await database.raw(
    `SELECT registrations.id, users.email, status, registrations.created_at AS "createdAt",
       row_number() OVER (PARTITION BY status ORDER BY sequence_number) AS position
     FROM registrations JOIN users ON users.id = user_id
     WHERE event_id = ? AND status <> 'cancelled'
     ORDER BY status = 'waitlisted', sequence_number`,
    [eventId]
  );
  return rows;
}
