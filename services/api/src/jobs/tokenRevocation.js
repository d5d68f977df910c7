import { SECOND_MS } from '../constants.js';
import { revokeDueRefreshTokens } from '../services/identityRevocation.js';

export default async function registerTokenRevocation(app) {
  app.scheduleJob({
    name: 'revokeRefreshTokens',
    intervalMs: 5 * SECOND_MS,
    run: () => revokeDueRefreshTokens(app),
  });
}
