import { CATALOGUE_COLUMNS, toCatalogueRow } from './catalogue.js';

/**
 * Lists drafts and published items, most recently changed first.
 * @param {{ status?: string, search?: string, searchColumns: string[] }} filter
 */
export function listContentItems(database, tableName, { status, search, searchColumns }) {
  const query = database(tableName)
    .select(CATALOGUE_COLUMNS[tableName])
    .orderBy([{ column: 'updated_at', order: 'desc' }, searchColumns[0], 'id']);
  if (status) {
    query.where({ status });
  }
  if (search) {
    // strpos, unlike LIKE, gives no character of the search text a special meaning.
    query.whereRaw(`strpos(lower(concat_ws(' ', ??)), lower(?)) > 0`, [searchColumns, search]);
  }
  return query;
}

export function findContentItem(database, tableName, id) {
  return database(tableName).where({ id }).first(CATALOGUE_COLUMNS[tableName]);
}

export function lockContentItem(transaction, tableName, id) {
  return findContentItem(transaction, tableName, id).forUpdate();
}

export async function insertContentItem(database, tableName, input) {
  const [{ id }] = await database(tableName).insert(toCatalogueRow(tableName, input), ['id']);
  return id;
}

export async function updateContentItem(database, tableName, id, changes) {
  await database(tableName)
    .where({ id })
    .update({
      ...toCatalogueRow(tableName, changes),
      version: database.raw('version + 1'),
      updated_at: database.fn.now(),
    });
}

export function listFreePracticeFits(database) {
  return database('practices')
    .where({ status: 'published', is_premium: false })
    .select({ phases: 'phases', energyFit: 'energy_fit' });
}
