// Token hashes, purchase tokens and refresh tokens are credentials, so they are never selected.

export function listSessions(database, userId) {
  return database('sessions')
    .where({ user_id: userId })
    .orderBy('created_at')
    .select({ createdAt: 'created_at', expiresAt: 'expires_at' });
}

export function listIdentities(database, userId) {
  return database('identities')
    .where({ user_id: userId })
    .orderBy('created_at')
    .select('provider', 'subject', { createdAt: 'created_at' });
}

export function listSubscriptions(database, userId) {
  return database('store_subscriptions')
    .where({ user_id: userId })
    .orderBy('expires_at')
    .select('store', 'plan', 'status', { expiresAt: 'expires_at', willRenew: 'will_renew' });
}

export function listRegistrations(database, userId) {
  return database('registrations')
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
}

export function listDeviceTokens(database, userId) {
  return database('device_tokens')
    .where({ user_id: userId })
    .orderBy('registered_at')
    .select('token', 'platform', 'environment', { registeredAt: 'registered_at' });
}

export function listPendingPushes(database, userId) {
  return database('push_outbox')
    .where({ user_id: userId })
    .orderBy('id')
    .select('title', 'body', { eventId: 'event_id' });
}
