import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { generateKeyPair, jwtVerify } from 'jose';
import { MINUTE_MS } from '../../src/constants.js';
import { startIdentityServer } from '../support/identityServer.js';
import {
  appleKeyPair,
  createLoopbackProviders,
  createSignInFlow,
  getRedirectParameters,
} from '../support/platformSignInFlow.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

const unknownKeyPair = await generateKeyPair('RS256');
const INVALID_TOKENS = {
  'a wrong aud': { claims: { aud: 'another-client' } },
  'a wrong iss': { claims: { iss: 'https://issuer.ritu.test' } },
  'a wrong nonce': { claims: { nonce: 'another-nonce' } },
  'no nonce': { claims: { nonce: undefined } },
  'a past exp': { claims: { exp: 1 } },
  'no exp': { claims: { exp: undefined } },
  'a wrong signature': { signingKey: unknownKeyPair.privateKey },
};

let app;
let identityServer;
const flows = {};

before(async () => {
  identityServer = await startIdentityServer();
  const identityProviders = createLoopbackProviders(identityServer);
  app = await createTestApp({ adapters: { identityProviders } });
  flows.apple = createSignInFlow(app, identityServer, 'apple');
  flows.google = createSignInFlow(app, identityServer, 'google');
});

after(() => Promise.all([app.close(), identityServer.close()]));

for (const provider of ['apple', 'google']) {
  describe(provider, () => {
    test('creates an account and a working session', async () => {
      const { token } = await flows[provider].signIn({
        claims: { email: `${provider}@Ritu.test` },
      });

      const headers = { authorization: `Bearer ${token}` };
      const response = await app.inject({ url: '/v1/me', headers });
      assert.equal(response.json().email, `${provider}@ritu.test`);
    });

    for (const [description, options] of Object.entries(INVALID_TOKENS)) {
      test(`refuses an ID token with ${description}`, async () => {
        const result = await flows[provider].authorize(options);

        assert.deepEqual(result, { error: 'verification_failed', state: 'app-state' });
      });
    }

    test("refuses a replay of the provider's code under a new state", async () => {
      const callback = await flows[provider].approve();
      await flows[provider].sendCallback(callback);
      const { state } = getRedirectParameters(await flows[provider].start());

      const response = await flows[provider].sendCallback({ code: callback.code, state });

      assert.equal(getRedirectParameters(response).error, 'verification_failed');
    });
  });
}

describe('start', () => {
  test('asks Apple to post to the public callback URL', async () => {
    const parameters = getRedirectParameters(await flows.apple.start());

    assert.equal(parameters.response_mode, 'form_post');
    assert.equal(
      parameters.redirect_uri,
      `${app.config.publicUrl}/v1/auth/providers/apple/callback`
    );
  });

  test('returns 400 when redirect_uri is not on the allow-list', async () => {
    const response = await flows.apple.start({ redirect_uri: 'ritu://sign-in.other' });

    assert.equal(response.statusCode, 400);
    assert.equal(response.json().code, 'invalid_redirect_uri');
  });

  test('returns 400 for the plain PKCE method', async () => {
    const response = await flows.apple.start({ code_challenge_method: 'plain' });

    assert.equal(response.statusCode, 400);
  });

  test('tells the app when the provider is not configured', async context => {
    const bareApp = await createTestApp({ adapters: { identityProviders: {} } });
    context.after(() => bareApp.close());

    const response = await createSignInFlow(bareApp, identityServer, 'google').start();

    assert.equal(getRedirectParameters(response).error, 'provider_unavailable');
  });
});

describe('callback', () => {
  test("redirects to the app scheme with a code and the app's state", async () => {
    const response = await flows.apple.sendCallback(await flows.apple.approve());

    assert.match(response.headers.location, /^ritu:\/\/sign-in\?code=[\w-]{43}&state=app-state$/);
  });

  test("signs Apple's client secret with the team's key", async () => {
    await flows.apple.authorize();

    const clientSecret = identityServer.tokenRequests.at(-1).client_secret;
    const { payload, protectedHeader } = await jwtVerify(clientSecret, appleKeyPair.publicKey);
    assert.deepEqual(
      [protectedHeader.kid, payload.iss, payload.sub, payload.aud],
      ['KEY', 'TEAM', 'apple-client', identityServer.origin]
    );
  });

  test("reports Apple's cancellation as access_denied", async () => {
    const { state } = await flows.apple.approve();

    const response = await flows.apple.sendCallback({ state, error: 'user_cancelled_authorize' });

    assert.equal(getRedirectParameters(response).error, 'access_denied');
  });

  test('refuses a state that was already used', async () => {
    const callback = await flows.google.approve();
    await flows.google.sendCallback(callback);

    const response = await flows.google.sendCallback(callback);

    assert.equal(response.statusCode, 400);
    assert.match(response.body, /This sign-in has expired/);
  });

  test('refuses a state after 10 minutes', async () => {
    const callback = await flows.google.approve();
    app.adapters.clock.advance(10 * MINUTE_MS);

    assert.equal((await flows.google.sendCallback(callback)).statusCode, 400);
  });

  test("refuses another provider's state", async () => {
    const response = await flows.google.sendCallback(await flows.apple.approve());

    assert.equal(response.statusCode, 400);
  });
});

describe('linking', () => {
  for (const flag of [true, 'true']) {
    test(`joins an existing account when email_verified is ${JSON.stringify(flag)}`, async () => {
      const { id, email } = await createTestUser(app);

      const { user } = await flows.apple.signIn({ claims: { email, email_verified: flag } });

      assert.equal(user.id, id);
    });
  }

  for (const flag of [false, 'false', undefined]) {
    test(`refuses a new identity when email_verified is ${JSON.stringify(flag)}`, async () => {
      const { email } = await createTestUser(app);

      const result = await flows.apple.authorize({ claims: { email, email_verified: flag } });

      assert.deepEqual(result, { error: 'email_unverified', state: 'app-state' });
    });
  }

  test('finds the account by sub after the address changes', async () => {
    const firstSession = await flows.google.signIn({ claims: { sub: 'stable' } });
    const secondSession = await flows.google.signIn({ claims: { sub: 'stable' } });

    assert.equal(secondSession.user.id, firstSession.user.id);
  });

  test('keeps the same sub of two providers apart', async () => {
    const appleSession = await flows.apple.signIn({ claims: { sub: 'shared' } });
    const googleSession = await flows.google.signIn({ claims: { sub: 'shared' } });

    assert.notEqual(googleSession.user.id, appleSession.user.id);
  });

  test('stores the refresh token encrypted', async () => {
    const { user } = await flows.apple.signIn({ refreshToken: 'plain-refresh-token' });

    const identity = await app.database('identities').where({ user_id: user.id }).first();
    assert.doesNotMatch(identity.encrypted_refresh_token, /plain-refresh-token/);
  });
});

describe('exchange', () => {
  test('accepts a code once under concurrent requests', async () => {
    const { code } = await flows.apple.authorize();

    const responses = await Promise.all([flows.apple.exchange(code), flows.apple.exchange(code)]);

    assert.deepEqual(responses.map(response => response.statusCode).sort(), [200, 400]);
  });

  test('refuses a wrong codeVerifier', async () => {
    const { code } = await flows.apple.authorize();

    assert.equal((await flows.apple.exchange(code, 'w'.repeat(64))).json().code, 'invalid_grant');
  });

  test('refuses a code after 2 minutes', async () => {
    const { code } = await flows.apple.authorize();
    app.adapters.clock.advance(2 * MINUTE_MS);

    assert.equal((await flows.apple.exchange(code)).json().code, 'invalid_grant');
  });
});

test('the retention job deletes abandoned requests and grants', async () => {
  await flows.apple.start();
  await flows.apple.authorize();
  app.adapters.clock.advance(10 * MINUTE_MS);

  await app.runJob('deleteExpiredRows');

  assert.deepEqual(await app.database('authorization_requests'), []);
  assert.deepEqual(await app.database('authorization_grants'), []);
});
