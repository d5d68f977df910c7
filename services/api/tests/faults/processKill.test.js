import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startProductionProcess } from '../support/serverProcess.js';
import { startSyncWriters } from '../support/syncWriters.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

test('loses and repeats no write when the API is killed during writes', async t => {
  const app = await createTestApp();
  const user = await createTestUser(app);
  const environment = { DATABASE_URL: app.config.database.url };
  let server = await startProductionProcess(environment);
  t.after(async () => {
    await server.stop();
    await app.close();
  });

  const writers = startSyncWriters({ getUrl: () => server.url, token: user.token });
  for (let killIndex = 0; killIndex < 2; killIndex += 1) {
    await writers.waitForWrites();
    await server.stop('SIGKILL');
    server = await startProductionProcess(environment);
  }
  await writers.waitForWrites();
  const { acknowledgedDates, storedDates } = await writers.stop();

  assert.deepEqual(storedDates, acknowledgedDates);
  // Each applied write uses one version, so a write that was applied twice would show here.
  const { sync_version: version } = await app.database('users').where({ id: user.id }).first();
  assert.equal(version, acknowledgedDates.length);
});
