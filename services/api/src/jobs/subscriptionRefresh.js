import { MINUTE_MS } from '../constants.js';
import { refreshDueSubscriptions } from '../services/purchases.js';

export default async function registerSubscriptionRefresh(app) {
  app.scheduleJob({
    name: 'refreshDueSubscriptions',
    intervalMs: MINUTE_MS,
    run: () => refreshDueSubscriptions(app),
  });
}
