import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { createPush } from '../../src/adapters/push.js';
import { DAY_MS, MINUTE_MS } from '../../src/constants.js';
import { createSession } from '../../src/services/sessions.js';
import { createFcmError, startApnsMock, startFcmMock } from '../support/pushVendorMocks.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

let app;
let clock;
let apns;
let fcm;
let push;
let member;

before(async () => {
  [app, apns, fcm] = await Promise.all([createTestApp(), startApnsMock(), startFcmMock()]);
  clock = app.adapters.clock;
  push = createPush({ database: app.database, clock, apns: apns.options, fcm: fcm.options });
});
beforeEach(async () => {
  apns.requests = [];
  fcm.requests = [];
  await app.database('device_tokens').delete();
  member = await createTestUser(app);
});
after(() => Promise.all([push.close(), app.close(), apns.close(), fcm.close()]));

async function registerToken(session, token, platform = 'ios') {
  const response = await app.inject({
    method: 'PUT',
    url: '/v1/me/device-token',
    headers: { authorization: `Bearer ${session.token}` },
    payload: { token, platform },
  });
  assert.equal(response.statusCode, 204);
}

async function registerBothPlatforms() {
  await registerToken(member, 'iphone');
  await registerToken(await createSession(app, member), 'pixel', 'android');
}

function send(user, options) {
  const expiresAt = new Date(clock.now() + DAY_MS);
  return push.send(user.id, 'Title', 'Body', { eventId: 'event-1', expiresAt, ...options });
}

function listNotifiedTokens() {
  return [...apns.requests, ...fcm.requests.map(({ message }) => message)].map(item => item.token);
}

function listStoredTokens() {
  return app.database('device_tokens').pluck('token');
}

test("sends to each of the member's phones through its own platform", async () => {
  await registerBothPlatforms();

  await send(member);

  assert.deepEqual(listNotifiedTokens(), ['iphone', 'pixel']);
});

test('a token belongs to the user who registered it last', async () => {
  const nextOwner = await createTestUser(app);
  await registerToken(member, 'iphone');
  await registerToken(nextOwner, 'iphone');

  await send(member);
  assert.deepEqual(listNotifiedTokens(), []);

  await send(nextOwner);
  assert.deepEqual(listNotifiedTokens(), ['iphone']);
});

test("a new token replaces the session's previous one", async () => {
  await registerToken(member, 'old');
  await registerToken(member, 'new');

  assert.deepEqual(await listStoredTokens(), ['new']);
});

for (const url of ['/v1/me/device-token', '/v1/auth/sessions/current']) {
  test(`DELETE ${url} removes only that phone's token`, async () => {
    await registerBothPlatforms();

    await member.request('DELETE', url);

    assert.deepEqual(await listStoredTokens(), ['pixel']);
  });
}

test('sends nothing to a phone whose session has expired', async () => {
  await registerToken(member, 'iphone');
  clock.advance(90 * DAY_MS);

  await send(member);

  assert.deepEqual(listNotifiedTokens(), []);
});

for (const [description, offsetMs, expectedTokens] of [
  ['deletes a token registered before', MINUTE_MS, []],
  ['keeps a token registered after', -MINUTE_MS, ['iphone']],
]) {
  test(`an APNs 410 ${description} its timestamp`, async () => {
    await registerToken(member, 'iphone');
    const body = { reason: 'Unregistered', timestamp: clock.now() + offsetMs };
    apns.responses.push({ status: 410, body });

    await send(member);

    assert.deepEqual(await listStoredTokens(), expectedTokens);
  });
}

test('FCM UNREGISTERED deletes the token', async () => {
  await registerToken(member, 'pixel', 'android');
  fcm.responses.push(createFcmError(404, 'UNREGISTERED'));

  await send(member);

  assert.deepEqual(await listStoredTokens(), []);
});

test('a retry skips the phone that already has the message', async () => {
  await registerBothPlatforms();
  fcm.responses.push(createFcmError(429, 'QUOTA_EXCEEDED'));

  const error = await send(member).catch(sendError => sendError);
  await send(member, { completedDeviceIds: error.completedDeviceIds });

  assert.equal(error.retryDelayMs, MINUTE_MS);
  assert.deepEqual(listNotifiedTokens(), ['iphone', 'pixel', 'pixel']);
});

test('reports a permanent rejection without asking for a retry', async () => {
  await registerToken(member, 'iphone');
  apns.responses.push({ status: 400, body: { reason: 'BadDeviceToken' } });

  assert.deepEqual(await send(member), { rejections: ['ios: BadDeviceToken'] });
});

test('reports a platform that has no credentials', async () => {
  await registerToken(member, 'iphone');
  const unconfiguredPush = createPush({ database: app.database, clock, apns: null, fcm: null });

  assert.deepEqual(await unconfiguredPush.send(member.id, 'Title', 'Body', {}), {
    rejections: ['ios: the channel is not configured'],
  });
});
