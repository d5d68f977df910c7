import { SECOND_MS } from '../constants.js';
import { deliverDuePushes } from '../services/pushOutbox.js';

export default async function registerPushDelivery(app) {
  app.scheduleJob({
    name: 'deliverPushes',
    intervalMs: SECOND_MS,
    run: () => deliverDuePushes(app),
  });
}
