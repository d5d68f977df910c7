import { ENTITLEMENT_COLUMNS_SQL } from './entitlements.js';

const CONTENT_COLUMNS = { id: 'id', status: 'status', version: 'version' };

/** For each catalogue table, API field name to column name; usable in `select` and `returning`. */
export const CATALOGUE_COLUMNS = {
  practices: {
    ...CONTENT_COLUMNS,
    type: 'type',
    title: 'title',
    summary: 'summary',
    durationMin: 'duration_min',
    phases: 'phases',
    energyFit: 'energy_fit',
    coverPose: 'cover_pose',
    steps: 'steps',
    audioUrl: 'audio_url',
    isPremium: 'is_premium',
  },
  hints: { ...CONTENT_COLUMNS, phase: 'phase', energy: 'energy', text: 'text' },
  prompts: { ...CONTENT_COLUMNS, phase: 'phase', text: 'text', isPremium: 'is_premium' },
};

/** Converts the API fields that are present in `item` to a row of `tableName`. */
export function toCatalogueRow(tableName, item) {
  // pg would send an array as a PostgreSQL array, not as JSON.
  const values = { ...item, steps: item.steps && JSON.stringify(item.steps) };
  return Object.fromEntries(
    Object.entries(CATALOGUE_COLUMNS[tableName])
      .filter(([field]) => values[field] !== undefined)
      .map(([field, column]) => [column, values[field]])
  );
}

export function listPublishedItems(database, tableName) {
  return database(tableName)
    .where({ status: 'published' })
    .orderBy(['created_at', 'id'])
    .select(CATALOGUE_COLUMNS[tableName]);
}

/** Resolves with the two inputs of a list's ETag in one round trip: every launch asks for them. */
export async function findRevisionAndEntitlement(database, tableName, userId) {
  const { rows } = await database
    .raw(
      `SELECT revision, ${ENTITLEMENT_COLUMNS_SQL}
       FROM catalogue_revisions LEFT JOIN entitlements ON user_id = ?
       WHERE table_name = ?`,
      [userId, tableName]
    )
    .options({ name: 'find_revision_and_entitlement' });
  const { revision, ...entitlement } = rows[0];
  return { revision, entitlement: entitlement.status ? entitlement : undefined };
}

export async function insertMissingItems(database, tableName, items) {
  const rows = items.map(item => toCatalogueRow(tableName, item));
  await database(tableName).insert(rows).onConflict('id').ignore();
}

/** Resolves with the set of those `practiceIds` that exist, published or not. */
export async function findExistingPracticeIds(database, practiceIds) {
  return new Set(await database('practices').whereIn('id', practiceIds).pluck('id'));
}
