import { findRevisionAndEntitlement, listPublishedItems } from '../db/catalogue.js';
import { computeAccess } from './access.js';

/** For each list: the capability that opens its premium items, and a locked account's view. */
const LIST_RULES = {
  practices: {
    capability: 'premiumPractices',
    presentItems: (practices, isOpen) =>
      practices.map(practice =>
        practice.isPremium && !isOpen
          ? { ...practice, isLocked: true, steps: [], audioUrl: null }
          : { ...practice, isLocked: false }
      ),
  },
  hints: { capability: null, presentItems: hints => hints },
  prompts: { capability: 'prompts', presentItems: (prompts, isOpen) => (isOpen ? prompts : []) },
};

/**
 * Resolves with the ETag of a list as this user sees it, and a function that loads its items.
 * The revision is read first, so an ETag is never newer than the items sent with it.
 * @param {'practices' | 'hints' | 'prompts'} listName
 */
export async function openCatalogueList({ database, adapters }, userId, listName) {
  const { capability, presentItems } = LIST_RULES[listName];
  const { revision, entitlement } = await findRevisionAndEntitlement(database, listName, userId);
  const { capabilities } = computeAccess(entitlement, adapters.clock.now());
  const isOpen = capability === null || capabilities[capability].isOpen;
  return {
    etag: `"${revision}-${isOpen ? 'open' : 'locked'}"`,
    loadItems: async () => presentItems(await listPublishedItems(database, listName), isOpen),
  };
}
