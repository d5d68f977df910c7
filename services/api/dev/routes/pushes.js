import { createObjectSchema } from '../../src/schemas/common.js';

export default async function registerPushRoutes(app) {
  app.get('/dev/pushes', async () => app.adapters.push.messages);

  app.put(
    '/dev/pushes/availability',
    { schema: { body: createObjectSchema({ isAvailable: { type: 'boolean' } }) } },
    async (request, reply) => {
      app.adapters.push.isAvailable = request.body.isAvailable;
      return reply.code(204).send();
    }
  );
}
