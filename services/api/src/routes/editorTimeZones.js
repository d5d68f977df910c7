import { createListSchema } from '../schemas/common.js';
import { listTimeZones } from '../services/editor/timeZones.js';

export default async function registerEditorTimeZoneRoutes(app) {
  app.get(
    '/v1/editor/time-zones',
    {
      schema: {
        summary: 'List the time zones that a venue can have',
        response: { 200: createListSchema('TimeZone') },
      },
    },
    async () => ({ items: listTimeZones(app) })
  );
}
