import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import pg from 'pg';
import { createDatabaseIfMissing } from '../../dev/databaseAdmin.js';
import { createTestApp, createTestDatabaseUrl } from '../support/testApp.js';

const FIXTURE_DIRECTORY = new URL('../fixtures/', import.meta.url);

function readFixture(fileName) {
  return readFileSync(new URL(fileName, FIXTURE_DIRECTORY), 'utf8');
}

async function openApp(t, settings) {
  const app = await createTestApp({ settings });
  t.after(() => app.close());
  return app;
}

/** Restores a dump, then migrates it to the current schema. */
async function openFixture(t, fileName) {
  const url = createTestDatabaseUrl();
  await createDatabaseIfMissing(url);
  const client = new pg.Client(url);
  await client.connect();
  await client.query(readFixture(fileName)).finally(() => client.end());
  return openApp(t, { DATABASE_URL: url });
}

function listColumns(app) {
  return app
    .database('information_schema.columns')
    .where({ table_schema: 'public' })
    .orderBy(['table_name', 'column_name'])
    .select('table_name', 'column_name', 'data_type', 'is_nullable');
}

for (const fileName of readdirSync(FIXTURE_DIRECTORY).filter(name => name.endsWith('.sql'))) {
  test(`serves the stored member of ${fileName} with the stored session`, async t => {
    const { headers, userExport } = JSON.parse(readFixture(fileName.replace(/sql$/, 'json')));
    const app = await openFixture(t, fileName);
    app.adapters.clock.setTime(userExport.exportedAt);

    const response = await app.inject({ url: '/v1/me/export', headers });

    assert.deepEqual(response.json(), userExport);
  });

  test(`migrates ${fileName} to the same columns as a new database`, async t => {
    const upgradedApp = await openFixture(t, fileName);

    assert.deepEqual(await listColumns(upgradedApp), await listColumns(await openApp(t)));
  });
}

test('rolls every migration back and applies it again', async t => {
  const app = await openApp(t);
  const expectedColumns = await listColumns(app);

  await app.database.migrate.rollback(undefined, true);
  await app.database.migrate.latest();

  assert.deepEqual(await listColumns(app), expectedColumns);
});
