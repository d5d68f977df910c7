import { EVENT_COLUMNS_SQL } from './events.js';

/** Events joined with the active registration of the member `:userId`. */
const MEMBER_EVENTS_SQL = `
  SELECT ${EVENT_COLUMNS_SQL}, own.status AS "registrationStatus",
    CASE WHEN own.status = 'waitlisted' THEN (
      SELECT count(*) FROM registrations
      WHERE event_id = events.id AND status = 'waitlisted'
        AND sequence_number <= own.sequence_number
    ) END AS "waitlistPosition"
  FROM events
  LEFT JOIN registrations own
    ON own.event_id = events.id AND own.user_id = :userId AND own.status <> 'cancelled'
`;

/** Lists published events that start after `now`, soonest first. `after` is `{ startsAt, id }`. */
export async function listUpcomingEvents(database, { userId, now, city, after, limit }) {
  const sql = `${MEMBER_EVENTS_SQL}
    WHERE events.status = 'published' AND events.starts_at > :now
      ${city ? 'AND lower(events.city) = lower(:city)' : ''}
      ${after ? 'AND (events.starts_at, events.id) > (:startsAt, :id)' : ''}
    ORDER BY events.starts_at, events.id
    LIMIT :limit`;
  // A named statement is parsed once per connection; each variant of the text needs its own name.
  const name = ['list_upcoming_events', city && 'city', after && 'after'].filter(Boolean).join('_');
  const { rows } = await database
    .raw(sql, { userId, now, limit, ...(city && { city }), ...after })
    .options({ name });
  return rows;
}

export async function listRegisteredEvents(database, { userId, startsAfter }) {
  const { rows } = await database.raw(
    `${MEMBER_EVENTS_SQL}
     WHERE own.id IS NOT NULL AND events.starts_at > :startsAfter
     ORDER BY events.starts_at, events.id`,
    { userId, startsAfter }
  );
  return rows;
}

export async function findMemberEvent(database, { userId, eventId }) {
  const { rows } = await database.raw(
    `${MEMBER_EVENTS_SQL} WHERE events.id = :eventId AND events.status <> 'draft'`,
    { userId, eventId }
  );
  return rows[0];
}

export async function listUpcomingCities(database, now) {
  const { rows } = await database.raw(
    `SELECT mode() WITHIN GROUP (ORDER BY city) AS name, count(*) AS "eventCount"
     FROM events WHERE status = 'published' AND starts_at > ?
     GROUP BY lower(city) ORDER BY "eventCount" DESC, name`,
    [now]
  );
  return rows;
}
