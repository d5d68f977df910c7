import { HOUR_MS } from '../constants.js';
import { deleteExpiredSessions } from '../db/sessions.js';
import { deleteExpiredSignInData } from '../services/signInCodes.js';
import { deleteExpiredOperationIds } from '../services/sync.js';

export default async function registerRetentionJob(app) {
  app.scheduleJob({
    name: 'deleteExpiredRows',
    intervalMs: HOUR_MS,
    async run() {
      await deleteExpiredSessions(app.database, new Date(app.adapters.clock.now()));
      await deleteExpiredSignInData(app);
      await deleteExpiredOperationIds(app);
    },
  });
}
