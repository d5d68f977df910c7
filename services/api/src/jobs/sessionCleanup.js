import { HOUR_MS } from '../constants.js';
import { deleteExpiredSessions } from '../db/sessions.js';

export default async function registerSessionCleanup(app) {
  app.scheduleJob({
    name: 'deleteExpiredSessions',
    intervalMs: HOUR_MS,
    run: () => deleteExpiredSessions(app.database, new Date(app.adapters.clock.now())),
  });
}
