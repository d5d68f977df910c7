// Forked by apiServer.cjs, because Jest cannot load the server's ES modules. Runs the API's dev
// entry on a new database, answers `methods` over IPC, and cleans up when the parent disconnects.
import { dropDatabase } from '../../../../services/api/dev/databaseAdmin.js';
import { createDatabase } from '../../../../services/api/src/db/connection.js';
import { startDevProcess } from '../../../../services/api/tests/support/serverProcess.js';
import { createTestDatabaseUrl } from '../../../../services/api/tests/support/testApp.js';

const databaseUrl = createTestDatabaseUrl();
const api = await startDevProcess({ DATABASE_URL: databaseUrl, LOG_LEVEL: 'info' });
const database = createDatabase({ url: databaseUrl });

const methods = {
  query: async (sql, bindings) => (await database.raw(sql, bindings)).rows,
  readLogLines: () => api.logLines,
};

process.on('message', async ({ callId, methodName, parameters }) => {
  try {
    process.send({ callId, result: await methods[methodName](...parameters) });
  } catch (error) {
    process.send({ callId, errorMessage: error.message });
  }
});
process.on('disconnect', async () => {
  await api.stop();
  await database.destroy();
  await dropDatabase(databaseUrl);
});
process.send({ url: api.url });
