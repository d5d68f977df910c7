export const ENTITLEMENT_COLUMNS_SQL =
  'plan, status, expires_at AS "expiresAt", will_renew AS "willRenew", source';

export function findEntitlement(database, userId) {
  return database('entitlements')
    .where({ user_id: userId })
    .first(database.raw(ENTITLEMENT_COLUMNS_SQL))
    .options({ name: 'find_entitlement' });
}

export async function saveEntitlement(database, userId, entitlement) {
  const { plan, status, expiresAt = null, willRenew = false, source = null } = entitlement;
  await database('entitlements')
    .insert({
      user_id: userId,
      plan,
      status,
      expires_at: expiresAt,
      will_renew: willRenew,
      source,
      updated_at: database.fn.now(),
    })
    .onConflict('user_id')
    .merge();
}
