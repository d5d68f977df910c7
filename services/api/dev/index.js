import { createClock } from '../src/adapters/clock.js';
import { createSmtpMailer } from '../src/adapters/smtpMailer.js';
import { buildApp } from '../src/app.js';
import { ConfigError, loadConfig } from '../src/config.js';
import { createDatabase } from '../src/db/connection.js';
import { closeOnSignals } from '../src/shutdown.js';
import { createDatabaseIfMissing } from './databaseAdmin.js';
import { registerDevRoutes } from './devRoutes.js';
import { createFakeVendorAdapters } from './fakeAdapters.js';
import { loadEnvFile } from './loadEnvFile.js';
import { startMailInbox } from './mailInbox.js';
import { seedSampleEvents } from './sampleEvents.js';
import { DEV_SETTINGS } from './settings.js';
import { saveTestUser, TEST_LOGINS } from './testUsers.js';

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function describeDatabaseError({ message, code }) {
  if (/password must be a/.test(message)) {
    return 'the server requires a password';
  }
  // A refused connection to a host with several addresses has a code and an empty message.
  return message || code;
}

async function openDatabase(options) {
  const database = createDatabase(options);
  try {
    await createDatabaseIfMissing(options.url);
    await database.migrate.latest();
  } catch (error) {
    const { host, pathname } = new URL(options.url);
    exitWithMessage(
      `Cannot use PostgreSQL at ${host}${pathname}: ${describeDatabaseError(error)}. ` +
        'Start it, or set DATABASE_URL in services/api/.env (see .env.example).'
    );
  }
  await database.seed.run();
  return database;
}

async function startDevServer() {
  loadEnvFile();
  const mailInbox = await startMailInbox({
    onMessage: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  });
  const config = loadConfig({ ...DEV_SETTINGS, ...process.env, SMTP_URL: mailInbox.smtpUrl });
  const database = await openDatabase(config.database);
  const clock = createClock();
  const adapters = {
    clock,
    mailer: createSmtpMailer(config.mail),
    ...createFakeVendorAdapters({ clock }),
  };

  const app = buildApp({ config, database, adapters });
  app.register(registerDevRoutes, { mailInbox });
  app.addHook('onClose', () => database.destroy());
  closeOnSignals(app);
  // A parent that forked this process may exit without signalling it.
  process.on('disconnect', () => process.kill(process.pid, 'SIGTERM'));

  for (const login of TEST_LOGINS) {
    await saveTestUser(app, login);
  }
  await seedSampleEvents(app);

  await app.listen({ host: config.host, port: config.port });
  const url = `http://127.0.0.1:${app.server.address().port}`;
  console.log(`API: ${url}\nInbox, pushes and plans: ${url}/dev`);
  console.log(`Test logins: ${TEST_LOGINS.map(({ email }) => email).join(', ')}`);
  process.send?.({ url });
}

try {
  await startDevServer();
} catch (error) {
  const isExpected = error instanceof ConfigError || error.code === 'EADDRINUSE';
  exitWithMessage(isExpected ? error.message : error.stack);
}
