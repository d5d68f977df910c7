import { insertMissingItems } from '../src/db/catalogue.js';
import { hints } from './content/hints.js';
import { practices } from './content/practices.js';
import { prompts } from './content/prompts.js';

/** Adds the items whose ids are missing. An item that an editor has changed is left as it is. */
export async function seed(knex) {
  await knex.transaction(async transaction => {
    for (const [tableName, items] of Object.entries({ practices, hints, prompts })) {
      const publishedItems = items.map(item => ({ status: 'published', ...item }));
      await insertMissingItems(transaction, tableName, publishedItems);
    }
  });
}
