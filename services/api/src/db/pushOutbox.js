import { EVENT_END_SQL } from './events.js';

export async function enqueuePushes(transaction, { userIds, eventId, title, body }) {
  await transaction.raw(
    `INSERT INTO push_outbox (user_id, event_id, title, body)
     SELECT unnest(CAST(:userIds AS uuid[])), :eventId, :title, :body`,
    { userIds, eventId, title, body }
  );
}

/**
 * Claims due messages by moving their next attempt to `leaseExpiresAt`, when another instance
 * takes over if this one has died. Messages of one member about one event go out in order.
 */
export async function claimDuePushes(database, { now, leaseExpiresAt, limit }) {
  const { rows } = await database.raw(
    `WITH due AS (
       SELECT id FROM push_outbox message
       WHERE next_attempt_at <= :now AND NOT EXISTS (
         SELECT FROM push_outbox earlier
         WHERE earlier.user_id = message.user_id AND earlier.event_id = message.event_id
           AND earlier.id < message.id
       )
       ORDER BY next_attempt_at, id LIMIT :limit
       FOR UPDATE SKIP LOCKED
     )
     UPDATE push_outbox SET next_attempt_at = :leaseExpiresAt, attempt_count = attempt_count + 1
     FROM due, users, events
     WHERE push_outbox.id = due.id AND users.id = user_id AND events.id = event_id
     RETURNING push_outbox.id, user_id AS "userId", event_id AS "eventId", push_outbox.title, body,
       attempt_count AS "attemptCount", CAST(completed_device_ids AS text[]) AS "completedDeviceIds",
       users.wants_event_updates AS "wantsEventUpdates", ${EVENT_END_SQL} AS "expiresAt"`,
    { now, leaseExpiresAt, limit }
  );
  return rows;
}

export async function reschedulePush(database, pushId, { nextAttemptAt, completedDeviceIds }) {
  await database('push_outbox')
    .where({ id: pushId })
    .update({ next_attempt_at: nextAttemptAt, completed_device_ids: completedDeviceIds });
}

export async function deletePush(database, pushId) {
  await database('push_outbox').where({ id: pushId }).delete();
}

/** Removes the event's unsent messages; only those of one member when `userId` is given. */
export async function deletePendingPushes(transaction, { eventId, userId }) {
  await transaction('push_outbox')
    .where({ event_id: eventId, ...(userId && { user_id: userId }) })
    .delete();
}
