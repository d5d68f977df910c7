import {
  findContentItem,
  insertContentItem,
  listContentItems,
  lockContentItem,
  updateContentItem,
} from '../../db/editorContent.js';
import { ApiError } from '../../errors.js';
import { CONTENT_RULES } from './contentRules.js';
import { assertCurrentVersion } from './versionCheck.js';

export async function listContent({ database }, tableName, { status, search }) {
  const { searchColumns } = CONTENT_RULES[tableName];
  const filter = { status, search: search?.trim(), searchColumns };
  const items = await listContentItems(database, tableName, filter);
  return { items: items.map(item => toEditorItem(tableName, item)) };
}

export async function getContent({ database }, tableName, id) {
  const item = await findContentItem(database, tableName, id);
  assertFound(tableName, id, item);
  return toEditorItem(tableName, item);
}

export async function createContent({ database }, tableName, input) {
  assertPublishingRules(tableName, input);
  const id = await insertContentItem(database, tableName, input);
  return getContent({ database }, tableName, id);
}

/** Applies `changes` under a row lock, so that the rules see the item as it will be stored. */
export function updateContent({ database }, tableName, id, { version, ...changes }) {
  return database.transaction(async transaction => {
    const storedItem = await lockContentItem(transaction, tableName, id);
    assertFound(tableName, id, storedItem);
    assertCurrentVersion(storedItem, version);
    assertPublishingRules(tableName, { ...storedItem, ...changes });
    await updateContentItem(transaction, tableName, id, changes);
    return getContent({ database: transaction }, tableName, id);
  });
}

function assertFound(tableName, id, item) {
  if (!item) {
    throw new ApiError(404, 'not_found', `No item of ${tableName} has the id ${id}`);
  }
}

function assertPublishingRules(tableName, item) {
  if (item.status === 'published') {
    CONTENT_RULES[tableName].assertPublishable(item);
  }
}

function toEditorItem(tableName, item) {
  const warnings = CONTENT_RULES[tableName].listWarnings(item);
  return tableName === 'practices' ? { ...item, isLocked: false, warnings } : { ...item, warnings };
}
