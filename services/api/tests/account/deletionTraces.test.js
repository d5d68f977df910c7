import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startIdentityServer } from '../support/identityServer.js';
import { createLoopbackProviders, createSignInFlow } from '../support/platformSignInFlow.js';
import { createPopulatedUser } from '../support/populatedUser.js';
import { requestCode } from '../support/signIn.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

let app;
let identityServer;

before(async () => {
  identityServer = await startIdentityServer();
  app = await createTestApp({
    adapters: { identityProviders: createLoopbackProviders(identityServer) },
  });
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

async function createUserOfEveryFeature() {
  const { user } = await createPopulatedUser(app);
  // A sign-in that the app has not completed leaves a grant.
  await createSignInFlow(app, identityServer, 'apple').authorize({ claims: { email: user.email } });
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
