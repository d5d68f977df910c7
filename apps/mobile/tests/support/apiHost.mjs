// Forked by apiServer.cjs, because Jest cannot load the server's ES modules. Runs the API's dev
// entry on a new database, answers SQL queries over IPC, and cleans up when the parent disconnects.
import { dropDatabase } from '../../../../services/api/dev/databaseAdmin.js';
import { createDatabase } from '../../../../services/api/src/db/connection.js';
import { startDevProcess } from '../../../../services/api/tests/support/serverProcess.js';
import { createTestDatabaseUrl } from '../../../../services/api/tests/support/testApp.js';

const databaseUrl = createTestDatabaseUrl();
const api = await startDevProcess({ DATABASE_URL: databaseUrl });
const database = createDatabase({ url: databaseUrl });

process.on('message', async ({ queryId, sql, bindings }) => {
  try {
    process.send({ queryId, rows: (await database.raw(sql, bindings)).rows });
  } catch (error) {
    process.send({ queryId, errorMessage: error.message });
  }
});
process.on('disconnect', async () => {
  await api.stop();
  await database.destroy();
  await dropDatabase(databaseUrl);
});
process.send({ url: api.url });
