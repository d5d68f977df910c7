import { randomUUID } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.js';
import { createFakeVendorAdapters } from '../../dev/fakeAdapters.js';
import { createFakeClock } from '../../dev/fakes/clock.js';
import { createFakeMailer } from '../../dev/fakes/mailer.js';
import { loadEnvFile } from '../../dev/loadEnvFile.js';
import { DEV_SETTINGS } from '../../dev/settings.js';
import { saveTestUser } from '../../dev/testUsers.js';
import { buildApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import { createDatabase } from '../../src/db/connection.js';
import { createSession } from '../../src/services/sessions.js';

/** The URL of a database that does not exist yet, on the server that DATABASE_URL names. */
export function createTestDatabaseUrl() {
  loadEnvFile();
  const serverUrl = process.env.DATABASE_URL || DEV_SETTINGS.DATABASE_URL;
  return replaceDatabaseName(serverUrl, `ritu_test_${randomUUID().replaceAll('-', '')}`);
}

/**
 * Builds the app on a new, migrated database, which `app.close()` drops.
 * @param {object} [options]
 * @param {Record<string, string>} [options.settings] Environment variables to override.
 * @param {object} [options.adapters] Adapters to use in place of the fakes.
 * @param {boolean} [options.isSeeded] Whether to load the launch content.
 * @param {(app: object) => void} [options.configureApp] Runs before the app is ready.
 */
export async function createTestApp({ settings, adapters, isSeeded = false, configureApp } = {}) {
  const config = loadConfig({
    ...DEV_SETTINGS,
    DATABASE_URL: createTestDatabaseUrl(),
    DATABASE_POOL_SIZE: '5',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...settings,
  });
  await createDatabaseIfMissing(config.database.url);
  const database = createDatabase(config.database);
  const clock = adapters?.clock ?? createFakeClock();
  const app = buildApp({
    config,
    database,
    adapters: {
      clock,
      mailer: createFakeMailer(),
      ...createFakeVendorAdapters({ clock }),
      ...adapters,
    },
  });
  app.addHook('onClose', async () => {
    await database.destroy();
    await dropDatabase(config.database.url);
  });

  try {
    await database.migrate.latest();
    if (isSeeded) {
      await database.seed.run();
    }
    configureApp?.(app);
    return await app.ready();
  } catch (error) {
    await app.close();
    throw error;
  }
}

/**
 * Creates a signed-in user, with `request(method, url, body?)` to call the API as that user.
 * @param {{ email?: string, isEditor?: boolean, plan?: 'none' | 'active' | 'expired' }} [options]
 */
export async function createTestUser(app, options) {
  const user = await saveTestUser(app, { email: `${randomUUID()}@ritu.test`, ...options });
  const { token } = await createSession(app, user);
  const headers = { authorization: `Bearer ${token}` };
  return {
    ...user,
    token,
    headers,
    request: (method, url, payload) => app.inject({ method, url, payload, headers }),
  };
}
