import { syncRequestSchema } from '../schemas/sync.js';
import { syncRecords } from '../services/sync.js';

export default async function registerSyncRoutes(app) {
  app.post(
    '/v1/sync',
    {
      schema: {
        summary: 'Apply queued operations and get the changes since a cursor',
        body: syncRequestSchema,
        response: { 200: { $ref: 'SyncResponse#' } },
      },
    },
    request => syncRecords(app, request.user, request.body)
  );
}
