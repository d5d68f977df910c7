import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';
import { MINUTE_MS } from '../constants.js';
import { createRateLimitError } from '../errors.js';

async function registerSecurity(app) {
  const { corsOrigins, ipLimits } = app.config;

  await app.register(helmet);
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
