import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { createObjectSchema } from '../schemas/common.js';

const paramsSchema = createObjectSchema({
  fileName: { type: 'string', pattern: '^[\\w-]+\\.[a-z]+$' },
});

export default async function registerPageAssetRoutes(app) {
  // The plugin's own routes cannot be marked public.
  await app.register(fastifyStatic, {
    root: fileURLToPath(new URL('../../public', import.meta.url)),
    maxAge: '1d',
    serve: false,
  });

  app.get(
    '/assets/:fileName',
    { config: { isPublic: true }, schema: { hide: true, params: paramsSchema } },
    (request, reply) => reply.sendFile(request.params.fileName)
  );
}
