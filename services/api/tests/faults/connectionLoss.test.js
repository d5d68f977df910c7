import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { after, before, test } from 'node:test';
import { sendRequest, startProductionProcess } from '../support/serverProcess.js';
import { startSyncWriters } from '../support/syncWriters.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

const INTERRUPTION_COUNT = 8;
const DEFAULT_POSTGRES_PORT = 5432;

let app;
let proxy;
let server;

/** Forwards TCP connections to the test database, so that a test can cut them. */
async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const proxyServer = createServer({ noDelay: true }, socket => {
    const target = connect({ host: hostname, port: port || DEFAULT_POSTGRES_PORT, noDelay: true });
    sockets.add(socket);
    pipeline(socket, target, socket, () => sockets.delete(socket));
  });
  await once(proxyServer.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = proxyServer.address().port;
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxyPort}` }).href,
    dropConnections: () => sockets.forEach(socket => socket.destroy()),
    reopen: () => once(proxyServer.listen(proxyPort, '127.0.0.1'), 'listening'),
    close: () => proxyServer.close(),
  };
}

before(async () => {
  app = await createTestApp();
  proxy = await startDatabaseProxy(app.config.database.url);
  server = await startProductionProcess({ DATABASE_URL: proxy.url });
});
after(async () => {
  await server.stop();
  proxy.close();
  await app.close();
});

function terminateBackends() {
  return app.database.raw(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`
  );
}

for (const [cause, interrupt] of Object.entries({
  'the network drops the connections': () => proxy.dropConnections(),
  'PostgreSQL terminates the connections': terminateBackends,
})) {
  test(`answers 503, recovers and loses no acknowledged write when ${cause}`, async () => {
    const { token } = await createTestUser(app);
    const writers = startSyncWriters({ getUrl: () => server.url, token });
    for (let index = 0; index < INTERRUPTION_COUNT; index += 1) {
      await writers.waitForWrites();
      await interrupt();
    }
    await writers.waitForWrites();

    const { acknowledgedDates, storedDates } = await writers.stop();

    assert.deepEqual(storedDates, acknowledgedDates);
    assert.deepEqual([...writers.failureStatuses], [503]);
  });
}

test('fails the health check while connections are refused, and passes it afterwards', async () => {
  proxy.close();
  proxy.dropConnections();
  const duringOutage = await sendRequest(`${server.url}/health`);
  await proxy.reopen();
  const afterOutage = await sendRequest(`${server.url}/health`);

  assert.deepEqual([duringOutage.status, afterOutage.status], [503, 200]);
});
