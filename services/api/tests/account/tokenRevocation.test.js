import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../src/constants.js';
import { startIdentityServer } from '../support/identityServer.js';
import { createLoopbackProviders, createSignInFlow } from '../support/platformSignInFlow.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

let app;
let identityServer;

before(async () => {
  identityServer = await startIdentityServer();
  const identityProviders = createLoopbackProviders(identityServer);
  app = await createTestApp({ adapters: { identityProviders } });
});
beforeEach(async () => {
  identityServer.revocationRequests.length = 0;
  await app.database('pending_revocations').delete();
  await deleteAppleAccount();
});
after(() => Promise.all([app.close(), identityServer.close()]));

async function deleteAppleAccount() {
  const user = await createTestUser(app);
  const flow = createSignInFlow(app, identityServer, 'apple');
  await flow.signIn({ claims: { email: user.email }, refreshToken: 'refresh-token' });
  await user.request('DELETE', '/v1/me');
}

function failNextRevocation(t) {
  const rejectRequest = () => Promise.reject(new Error('POST /auth/revoke returned status 503'));
  t.mock.method(app.adapters.identityProviders.apple, 'revokeRefreshToken', rejectRequest, {
    times: 1,
  });
}

/** Runs the job after `durationMs`, and resolves with the number of requests that Apple has had. */
async function countRevocationsAfter(durationMs) {
  app.adapters.clock.advance(durationMs);
  await app.runJob('revokeRefreshTokens');
  return identityServer.revocationRequests.length;
}

test('revokes the Apple refresh token of a deleted account', async () => {
  await app.runJob('revokeRefreshTokens');

  const [{ client_id, token, token_type_hint }] = identityServer.revocationRequests;
  assert.deepEqual(
    [client_id, token, token_type_hint],
    ['apple-client', 'refresh-token', 'refresh_token']
  );
});

test('keeps no token once it is revoked', async () => {
  await app.runJob('revokeRefreshTokens');

  assert.deepEqual(await app.database('pending_revocations'), []);
});

test('concurrent runs revoke a token once', async () => {
  await Promise.all([1, 2, 3].map(() => app.runJob('revokeRefreshTokens')));

  assert.equal(identityServer.revocationRequests.length, 1);
});

test('retries a failed revocation after an hour', async t => {
  failNextRevocation(t);
  await app.runJob('revokeRefreshTokens');

  assert.equal(await countRevocationsAfter(HOUR_MS - 1), 0);
  assert.equal(await countRevocationsAfter(1), 1);
});

test('discards a token that is still pending after 7 days', async () => {
  app.adapters.clock.advance(7 * DAY_MS);

  await app.runJob('deleteExpiredRows');

  assert.deepEqual(await app.database('pending_revocations'), []);
});
