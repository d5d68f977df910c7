import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import Fastify from 'fastify';
import { createLoggingOptions } from './logging.js';
import { sendError } from './plugins/errors.js';

const BODY_LIMIT_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

/** Registers every Fastify plugin in a directory, without a URL prefix. */
export function registerDirectory(app, directoryUrl) {
  return app.register(autoload, { dir: fileURLToPath(directoryUrl), dirNameRoutePrefix: false });
}

/**
 * Creates the application without listening. The caller owns `database` and `adapters`.
 * Services take `{ config, database, adapters, log }` as their context, which the instance provides.
 */
export function buildApp({ config, database, adapters }) {
  const app = Fastify({
    ...createLoggingOptions(config.logLevel),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: sendError,
    // Requests that arrive during shutdown are served, so that every error has the same shape.
    return503OnClosing: false,
  });

  app.decorate('config', config);
  app.decorate('database', database);
  app.decorate('adapters', adapters);

  registerDirectory(app, new URL('plugins', import.meta.url));
  registerDirectory(app, new URL('jobs', import.meta.url));
  registerDirectory(app, new URL('routes', import.meta.url));
  return app;
}
