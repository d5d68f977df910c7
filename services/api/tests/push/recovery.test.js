import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestEvent, getSortedIds } from '../support/events.js';
import { sendRequest, startDevProcess } from '../support/serverProcess.js';
import { createTestApp } from '../support/testApp.js';
import { waitUntil } from '../support/waitUntil.js';

test('a push queued during an outage arrives after the server is killed and restarted', async t => {
  const app = await createTestApp();
  const environment = { DATABASE_URL: app.config.database.url };
  let server = await startDevProcess(environment);
  t.after(async () => {
    await server.stop();
    await app.close();
  });
  const { event, members } = await createTestEvent(app, { capacity: 1, memberCount: 2 });
  await sendRequest(`${server.url}/dev/pushes/availability`, {
    method: 'PUT',
    body: { isAvailable: false },
  });
  await sendRequest(`${server.url}/v1/events/${event.id}/registration`, {
    method: 'DELETE',
    token: members[0].token,
  });
  await waitUntil(() =>
    app
      .database('push_outbox')
      .whereRaw(`attempt_count > 0 AND next_attempt_at < now() + interval '30 seconds'`)
      .first()
  );

  await server.stop('SIGKILL');
  server = await startDevProcess(environment);

  await waitUntil(async () => !(await app.database('push_outbox').first()));
  const { body: pushes } = await sendRequest(`${server.url}/dev/pushes`);
  assert.deepEqual(getSortedIds(pushes, 'userId'), [members[1].id]);
});
