import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../src/constants.js';
import { markSessionsDeleted } from '../../src/services/sessions.js';
import { hashToken } from '../../src/services/tokens.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

let app;
before(async () => {
  app = await createTestApp();
});
after(() => app.close());

async function getStatusAfter(user, durationMs) {
  app.adapters.clock.advance(durationMs);
  return (await user.request('GET', '/v1/me')).statusCode;
}

function findSession(user) {
  return app.database('sessions').where({ user_id: user.id }).first();
}

for (const authorization of ['', 'Bearer', 'Bearer unknown', 'Basic dGVzdA==']) {
  test(`returns 401 for the Authorization header "${authorization}"`, async () => {
    const response = await app.inject({ url: '/v1/me', headers: { authorization } });

    assert.deepEqual([response.statusCode, response.json().code], [401, 'unauthorized']);
  });
}

test('stores the hash of a token', async () => {
  const user = await createTestUser(app);

  assert.deepEqual((await findSession(user)).token_hash, hashToken(user.token));
});

test('expires a session that is unused for 90 days', async () => {
  const user = await createTestUser(app);

  assert.equal(await getStatusAfter(user, 90 * DAY_MS), 401);
});

test('renews a session on use', async () => {
  const user = await createTestUser(app);
  await getStatusAfter(user, 89 * DAY_MS);

  assert.equal(await getStatusAfter(user, 89 * DAY_MS), 200);
});

test('does not renew a session within a day', async () => {
  const user = await createTestUser(app);
  const expectedSession = await findSession(user);

  await getStatusAfter(user, 23 * HOUR_MS);

  assert.deepEqual(await findSession(user), expectedSession);
});

test('signs out the current session only', async () => {
  const firstPhone = await createTestUser(app);
  const secondPhone = await createTestUser(app, { email: firstPhone.email });

  await firstPhone.request('DELETE', '/v1/auth/sessions/current');

  assert.equal(await getStatusAfter(firstPhone, 0), 401);
  assert.equal(await getStatusAfter(secondPhone, 0), 200);
});

test("answers 410 to a deleted account's token for 30 days, then 401", async () => {
  const user = await createTestUser(app);
  await markSessionsDeleted(app, user.id);

  assert.equal(await getStatusAfter(user, 30 * DAY_MS - 1), 410);
  assert.equal(await getStatusAfter(user, 1), 401);
});
