const COLUMN_BY_FIELD = {
  title: 'title',
  description: 'description',
  format: 'format',
  startsAt: 'starts_at',
  timeZone: 'time_zone',
  durationMin: 'duration_min',
  city: 'city',
  venueName: 'venue_name',
  address: 'address',
  lat: 'lat',
  lng: 'lng',
  capacity: 'capacity',
  status: 'status',
};

export const EVENT_COLUMNS_SQL = [
  'events.id',
  ...Object.entries(COLUMN_BY_FIELD).map(([field, column]) => `events.${column} AS "${field}"`),
  'events.registered_count AS "registeredCount"',
  'events.waitlisted_count AS "waitlistedCount"',
  'events.version',
].join(', ');

export const EVENT_END_SQL = `events.starts_at + events.duration_min * interval '1 minute'`;

function toRow(fields) {
  return Object.fromEntries(
    Object.entries(COLUMN_BY_FIELD).map(([field, column]) => [column, fields[field]])
  );
}

function selectEvents(database) {
  return database('events').select(database.raw(EVENT_COLUMNS_SQL));
}

export async function findEvent(database, eventId) {
  const [event] = await selectEvents(database).where({ id: eventId });
  return event;
}

/** Every change to an event's seats holds this lock until its transaction ends. */
export async function lockEvent(transaction, eventId) {
  const [event] = await selectEvents(transaction).where({ id: eventId }).forNoKeyUpdate();
  return event;
}

/** Locks in id order, so that concurrent callers cannot deadlock. */
export function lockEventsOfUser(transaction, userId) {
  const eventIds = transaction('registrations')
    .select('event_id')
    .where({ user_id: userId })
    .whereNot({ status: 'cancelled' });
  return selectEvents(transaction).whereIn('id', eventIds).orderBy('id').forNoKeyUpdate();
}

/** Lists events of any status, latest start first. `before` is `{ startsAt, id }`. */
export function searchEvents(database, { status, search, before, limit }) {
  const query = selectEvents(database).orderByRaw('starts_at DESC, id DESC').limit(limit);
  if (status) {
    query.where({ status });
  }
  if (search) {
    query.whereRaw(`strpos(lower(concat_ws(' ', title, city, venue_name)), lower(?)) > 0`, [
      search,
    ]);
  }
  if (before) {
    query.whereRaw('(starts_at, id) < (?, ?)', [before.startsAt, before.id]);
  }
  return query;
}

export async function insertEvent(database, fields) {
  const [event] = await database('events')
    .insert(toRow(fields))
    .returning(database.raw(EVENT_COLUMNS_SQL));
  return event;
}

export async function updateEventFields(transaction, eventId, fields) {
  await transaction('events')
    .where({ id: eventId })
    .update({
      ...toRow(fields),
      version: transaction.raw('version + 1'),
      updated_at: transaction.fn.now(),
    });
}

export async function updateSeatCounts(transaction, eventId) {
  const countRegistrations = status =>
    transaction('registrations').count().where({ event_id: eventId, status });
  await transaction('events')
    .where({ id: eventId })
    .update({
      registered_count: countRegistrations('registered'),
      waitlisted_count: countRegistrations('waitlisted'),
    });
}
