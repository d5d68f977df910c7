import { createEnumSchema, createObjectSchema } from '../schemas/common.js';

export default async function registerHealthRoutes(app) {
  app.get(
    '/health',
    {
      config: { isPublic: true, rateLimit: false },
      schema: {
        summary: 'Check that the database answers',
        response: { 200: createObjectSchema({ status: createEnumSchema(['ok']) }) },
      },
    },
    async () => {
      await app.database.raw('SELECT 1');
      return { status: 'ok' };
    }
  );
}
