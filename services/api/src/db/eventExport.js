/** Everything that the event tables hold about one user. */
export async function findEventDataByUserId(database, userId) {
  const registrations = await database('registrations')
    .join('events', 'events.id', 'registrations.event_id')
    .where({ user_id: userId })
    .orderBy('sequence_number')
    .select({
      eventId: 'events.id',
      eventTitle: 'events.title',
      startsAt: 'events.starts_at',
      status: 'registrations.status',
      createdAt: 'registrations.created_at',
    });
  const deviceTokens = await database('device_tokens')
    .where({ user_id: userId })
    .orderBy('registered_at')
    .select('token', 'platform', 'environment', { registeredAt: 'registered_at' });
  const pendingPushes = await database('push_outbox')
    .where({ user_id: userId })
    .orderBy('id')
    .select('title', 'body', { eventId: 'event_id' });
  return { registrations, deviceTokens, pendingPushes };
}
