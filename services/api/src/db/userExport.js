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
