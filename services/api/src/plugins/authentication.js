import fastifyPlugin from 'fastify-plugin';
import { ApiError } from '../errors.js';
import { authenticateSession } from '../services/sessions.js';

const EDITOR_PATH_PREFIX = '/v1/editor/';

function getBearerToken(request) {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? null;
}

/** Every route requires a session unless it sets `config: { isPublic: true }`. */
async function registerAuthentication(app) {
  app.decorateRequest('user', null);
  app.decorateRequest('sessionToken', null);

  // preParsing runs after the rate limiter and before the body is read.
  app.addHook('preParsing', async request => {
    const { config, url } = request.routeOptions;
    if (request.is404 || config.isPublic) {
      return;
    }
    request.sessionToken = getBearerToken(request);
    request.user = await authenticateSession(app, request.sessionToken);
    if (url.startsWith(EDITOR_PATH_PREFIX) && !request.user.isEditor) {
      throw new ApiError(403, 'forbidden', 'This route requires the editor flag');
    }
  });
}

export default fastifyPlugin(registerAuthentication, { name: 'authentication' });
