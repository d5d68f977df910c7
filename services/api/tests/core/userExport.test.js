import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createPopulatedUser, getUserExport } from '../support/populatedUser.js';
import { createPeriodOperation, getPastDate, sendSync } from '../support/sync.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

const EXPORT_FIELD_BY_TABLE = {
  cycle_settings: 'cycleSettings',
  daily_states: 'dailyStates',
  device_tokens: 'deviceTokens',
  entitlements: 'entitlement',
  favourites: 'favourites',
  identities: 'identities',
  period_days: 'periodDays',
  practice_sessions: 'practiceSessions',
  push_outbox: 'pendingPushes',
  registrations: 'registrations',
  sessions: 'sessions',
  store_subscriptions: 'subscriptions',
};
// These hold only short-lived random identifiers.
const UNEXPORTED_TABLES = ['authorization_grants', 'sync_operations'];

let app;
let userExport;
before(async () => {
  app = await createTestApp();
  userExport = await getUserExport((await createPopulatedUser(app)).user);
});
after(() => app.close());

test('accounts for every table that has a user id', async () => {
  const tableNames = await app
    .database('information_schema.columns')
    .where({ table_schema: 'public', column_name: 'user_id' })
    .pluck('table_name');

  const expectedNames = [...Object.keys(EXPORT_FIELD_BY_TABLE), ...UNEXPORTED_TABLES];
  assert.deepEqual(tableNames.sort(), expectedNames.sort());
});

for (const [tableName, field] of Object.entries(EXPORT_FIELD_BY_TABLE)) {
  test(`exports the row of ${tableName}`, () => {
    assert.equal([userExport[field] ?? []].flat().length, 1);
  });
}

test('exports no purchase token or refresh token', async () => {
  const { reference } = await app.database('store_subscriptions').first('reference');

  const exportedText = JSON.stringify(userExport);

  assert.ok(!exportedText.includes(reference) && !exportedText.includes('refresh-token'));
});

test('exports a history that is longer than a sync page', async () => {
  const user = await createTestUser(app);
  const operations = Array.from({ length: 2500 }, (_, index) =>
    createPeriodOperation(getPastDate(index))
  );
  while (operations.length > 0) {
    await sendSync(user, operations.splice(0, 500));
  }

  assert.equal((await getUserExport(user)).periodDays.length, 2500);
});
