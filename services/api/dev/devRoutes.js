import { registerDirectory } from '../src/app.js';
import { ApiError } from '../src/errors.js';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/** Serves dev/routes without a session, to loopback callers unless a route opts out. */
export async function registerDevRoutes(app, { mailInbox }) {
  app.decorate('mailInbox', mailInbox);
  app.addHook('onRoute', route => {
    route.config = { ...route.config, isPublic: true };
  });
  app.addHook('onRequest', async request => {
    const { allowsRemoteCallers } = request.routeOptions.config;
    if (!allowsRemoteCallers && !LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress)) {
      throw new ApiError(403, 'forbidden', 'Development routes answer loopback callers only');
    }
  });
  await registerDirectory(app, new URL('routes', import.meta.url));
}
