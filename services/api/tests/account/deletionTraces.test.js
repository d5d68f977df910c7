import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { seedSampleEvents } from '../../dev/sampleEvents.js';
import { insertCatalogueItem } from '../support/catalogue.js';
import { startIdentityServer } from '../support/identityServer.js';
import { createLoopbackProviders, createSignInFlow } from '../support/platformSignInFlow.js';
import { requestCode } from '../support/signIn.js';
import { createOperation, createPeriodOperation, sendSync } from '../support/sync.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

let app;
let identityServer;

before(async () => {
  identityServer = await startIdentityServer();
  app = await createTestApp({
    adapters: { identityProviders: createLoopbackProviders(identityServer) },
  });
  await seedSampleEvents(app);
});

after(() => Promise.all([app.close(), identityServer.close()]));

async function listTableNames(columnPattern = '%') {
  return app
    .database('information_schema.columns')
    .where({ table_schema: 'public' })
    .whereLike('column_name', columnPattern)
    .distinct()
    .pluck('table_name');
}

/** The tables in which any column of any row contains the user's id or e-mail address. */
async function listTablesMentioning({ id, email }) {
  const tableNames = [];
  for (const tableName of await listTableNames()) {
    const row = await app
      .database({ record: tableName })
      .whereRaw('record::text ILIKE ANY (?)', [[`%${id}%`, `%${email}%`]])
      .first();
    if (row) tableNames.push(tableName);
  }
  return tableNames.sort();
}

async function syncOneRecordOfEachType(user) {
  const practiceId = await insertCatalogueItem(app, 'practices');
  await sendSync(user, [
    createPeriodOperation('2026-03-01'),
    createOperation('dailyState', { date: '2026-03-01', energy: 'low' }),
    createOperation('cycleSettings', { avgCycleLength: 28, avgPeriodLength: 5, isPaused: false }),
    createOperation('favourite', { practiceId, isFavourite: true }),
    createOperation('practiceSession', {
      id: randomUUID(),
      practiceId,
      startedAt: '2026-03-01T09:00:00Z',
      localDate: '2026-03-01',
      completed: true,
    }),
  ]);
}

function signInWithApple(user, refreshToken) {
  const flow = createSignInFlow(app, identityServer, 'apple');
  return flow.authorize({ claims: { email: user.email }, refreshToken });
}

async function createUserOfEveryFeature() {
  const user = await createTestUser(app, { plan: 'active' });
  const [event] = (await user.request('GET', '/v1/events')).json().items;
  await syncOneRecordOfEachType(user);
  await signInWithApple(user, 'refresh-token');
  await user.request('PUT', '/v1/me/device-token', { token: randomUUID(), platform: 'ios' });
  await user.request('PUT', `/v1/events/${event.id}/registration`);
  await app
    .database('push_outbox')
    .insert({ user_id: user.id, event_id: event.id, title: 'Title', body: 'Body' });
  return user;
}

test('the fixture has a row in every table with a user_id column', async () => {
  const user = await createUserOfEveryFeature();

  const expectedTables = [...(await listTableNames('user_id')), 'users'].sort();
  assert.deepEqual(await listTablesMentioning(user), expectedTables);
});

test("deletion leaves the user's id and e-mail address in no table", async () => {
  const user = await createUserOfEveryFeature();

  await user.request('DELETE', '/v1/me');

  assert.deepEqual(await listTablesMentioning(user), []);
});

test('deletion leaves no hash of the e-mail address', async () => {
  const user = await createTestUser(app);
  await requestCode(app, user.email);

  await user.request('DELETE', '/v1/me');

  assert.deepEqual(await app.database('sign_in_codes'), []);
  assert.deepEqual(await app.database('sign_in_events'), []);
});

test("deletion keeps another user's rows", async () => {
  const user = await createUserOfEveryFeature();
  const otherUser = await createUserOfEveryFeature();
  const expectedTables = await listTablesMentioning(otherUser);

  await user.request('DELETE', '/v1/me');

  assert.deepEqual(await listTablesMentioning(otherUser), expectedTables);
});

test("deletion revokes Apple's refresh token", async () => {
  const user = await createTestUser(app);
  await signInWithApple(user, 'token-to-revoke');

  await user.request('DELETE', '/v1/me');

  const { client_id, token, token_type_hint } = identityServer.revocationRequests.at(-1);
  assert.deepEqual(
    [client_id, token, token_type_hint],
    ['apple-client', 'token-to-revoke', 'refresh_token']
  );
});

test('deletion succeeds when the revocation fails', async context => {
  const user = await createTestUser(app);
  await signInWithApple(user, 'refresh-token');
  context.mock.method(app.adapters.identityProviders.apple, 'revokeRefreshToken', async () => {
    throw new Error('POST /auth/revoke returned status 503');
  });

  assert.equal((await user.request('DELETE', '/v1/me')).statusCode, 204);
});
