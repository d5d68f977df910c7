import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { createClock } from '../../src/adapters/clock.js';
import { createDatabase } from '../../src/db/connection.js';
import { findPostgresDirectory, startPostgresCluster } from '../support/postgresCluster.js';
import { sendRequest, startProductionProcess } from '../support/serverProcess.js';
import { startSyncWriters } from '../support/syncWriters.js';
import { createTestUser } from '../support/testApp.js';
import { waitUntil } from '../support/waitUntil.js';

const skip = !findPostgresDirectory() && 'initdb and postgres are not installed';

describe('when PostgreSQL crashes and restarts', { skip }, () => {
  let cluster;
  let server;
  let token;

  before(async () => {
    cluster = await startPostgresCluster();
    const database = createDatabase({ url: cluster.url });
    await database.migrate.latest();
    ({ token } = await createTestUser({ database, adapters: { clock: createClock() } }));
    await database.destroy();
    server = await startProductionProcess({ DATABASE_URL: cluster.url });
  });
  after(async () => {
    await server?.stop();
    await cluster?.remove();
  });

  test('answers 503 during writes, recovers and loses no acknowledged write', async () => {
    const writers = startSyncWriters({ getUrl: () => server.url, token });
    for (let crashIndex = 0; crashIndex < 3; crashIndex += 1) {
      await writers.waitForWrites();
      await cluster.crash();
      await waitUntil(() => writers.failureStatuses.size > 0);
      await cluster.start();
    }
    await writers.waitForWrites();

    const { acknowledgedDates, storedDates } = await writers.stop();

    assert.deepEqual(storedDates, acknowledgedDates);
    assert.deepEqual([...writers.failureStatuses], [503]);
  });

  test('fails the health check until the database is back', async () => {
    await cluster.crash();
    const duringOutage = await sendRequest(`${server.url}/health`);
    await cluster.start();
    const afterOutage = await sendRequest(`${server.url}/health`);

    assert.deepEqual([duringOutage.status, afterOutage.status], [503, 200]);
  });
});
