import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';
import { MINUTE_MS } from '../constants.js';
import { createRateLimitError } from '../errors.js';

async function registerSecurity(app) {
  const { corsOrigins, ipLimits } = app.config;

  await app.register(helmet);
  // Phones' HTTP stacks cache to disk by default, where a response would outlive its account.
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  if (corsOrigins.length > 0) {
    await app.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['etag', 'retry-after'],
    });
  }
  await app.register(rateLimit, {
    max: ipLimits.requestsPerMinute,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (request, { ttl }) => createRateLimitError(ttl),
  });
}

export default fastifyPlugin(registerSecurity, { name: 'security' });
