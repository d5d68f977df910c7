import { randomUUID } from 'node:crypto';
import { updateEvent } from '../../src/services/events/editorEvents.js';
import { insertCatalogueItem } from './catalogue.js';
import { createTestEvent, register } from './events.js';
import { createOperation, createPeriodOperation, sendSync } from './sync.js';
import { createTestUser } from './testApp.js';

/** One operation of every type. */
export function createAllOperations(practiceId) {
  return [
    createPeriodOperation('2026-03-01', { flow: 'medium' }),
    createOperation('dailyState', { date: '2026-03-01', energy: 'low' }),
    createOperation('cycleSettings', { avgCycleLength: 29, avgPeriodLength: 4, isPaused: false }),
    createOperation('favourite', { practiceId, isFavourite: true }),
    createOperation('practiceSession', {
      id: randomUUID(),
      practiceId,
      startedAt: '2026-03-01T07:30:00.000Z',
      localDate: '2026-03-01',
      completed: true,
    }),
  ];
}

/** Creates a user who has a row in every table that the export covers. */
export async function createPopulatedUser(app) {
  const user = await createTestUser(app, { plan: 'active' });
  const operations = createAllOperations(await insertCatalogueItem(app, 'practices'));
  await sendSync(user, operations);

  const deviceToken = randomUUID().replaceAll('-', '').repeat(2);
  await user.request('PUT', '/v1/me/device-token', { token: deviceToken, platform: 'ios' });
  const { event } = await createTestEvent(app);
  await register(user, event);
  // A change of venue queues a push.
  await updateEvent(app, event.id, { venueName: 'Estufa Fria' });

  await app.database('identities').insert({
    provider: 'apple',
    subject: randomUUID(),
    user_id: user.id,
    encrypted_refresh_token: 'encrypted-refresh-token',
  });
  return { user, operations, event };
}

export async function getUserExport(user) {
  return (await user.request('GET', '/v1/me/export')).json();
}
