import { HOUR_MS } from '../constants.js';
import { deleteExpiredAuthorizations } from '../db/authorizations.js';
import { deleteExpiredRevocations } from '../db/pendingRevocations.js';
import { deleteExpiredSessions } from '../db/sessions.js';
import { deleteExpiredSignInData } from '../services/signInCodes.js';
import { deleteExpiredOperationIds } from '../services/sync.js';

export default async function registerRetentionJob(app) {
  app.scheduleJob({
    name: 'deleteExpiredRows',
    intervalMs: HOUR_MS,
    async run() {
      const now = new Date(app.adapters.clock.now());
      await deleteExpiredSessions(app.database, now);
      await deleteExpiredAuthorizations(app.database, now);
      await deleteExpiredRevocations(app.database, now);
      await deleteExpiredSignInData(app);
      await deleteExpiredOperationIds(app);
    },
  });
}
