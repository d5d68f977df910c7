import { HOUR_MS } from '../constants.js';
import { deleteExpiredAuthorizations } from '../db/authorizations.js';

export default async function registerAuthorizationCleanup(app) {
  app.scheduleJob({
    name: 'deleteExpiredAuthorizations',
    intervalMs: HOUR_MS,
    run: () => deleteExpiredAuthorizations(app.database, new Date(app.adapters.clock.now())),
  });
}
