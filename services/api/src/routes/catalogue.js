import { createListSchema, emptyResponseSchema } from '../schemas/common.js';
import { openCatalogueList } from '../services/catalogue.js';

const ITEM_SCHEMA_IDS = { practices: 'Practice', hints: 'Hint', prompts: 'Prompt' };

export default async function registerCatalogueRoutes(app) {
  for (const [listName, itemSchemaId] of Object.entries(ITEM_SCHEMA_IDS)) {
    app.get(
      `/v1/${listName}`,
      {
        schema: {
          summary: `List the published ${listName}`,
          description: 'Send the ETag in If-None-Match. It changes with content and with access.',
          response: { 200: createListSchema(itemSchemaId), 304: emptyResponseSchema },
        },
      },
      async (request, reply) => {
        const { etag, loadItems } = await openCatalogueList(app, request.user.id, listName);
        reply.header('etag', etag);
        // A substring match also covers lists of tags, and the W/ that compressing proxies add.
        if (request.headers['if-none-match']?.includes(etag)) {
          return reply.code(304).send();
        }
        return { items: await loadItems() };
      }
    );
  }
}
