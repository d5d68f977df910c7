import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { createFcmChannel } from '../../src/adapters/fcm.js';
import { DAY_MS, MINUTE_MS } from '../../src/constants.js';
import { createFcmError, NO_RESPONSE, startFcmMock } from '../support/pushVendorMocks.js';

let mock;
let channel;

before(async () => {
  mock = await startFcmMock();
});
beforeEach(() => {
  Object.assign(mock, { requests: [], assertions: [] });
  channel = createFcmChannel(mock.options);
});
after(() => mock.close());

function deliver() {
  const expiresAt = new Date(Date.now() + 90 * DAY_MS);
  const message = { title: 'Title', body: 'Body', eventId: 'event-1', expiresAt };
  return channel.deliver({ token: 'abc:123' }, message);
}

test("posts a notification with the event id and at most FCM's 28-day lifetime", async () => {
  assert.deepEqual(await deliver(), { outcome: 'delivered' });

  assert.deepEqual(mock.requests[0].message, {
    token: 'abc:123',
    notification: { title: 'Title', body: 'Body' },
    data: { eventId: 'event-1' },
    android: {
      priority: 'HIGH',
      ttl: '2419200s',
      notification: { channel_id: 'events', tag: 'event-1' },
    },
  });
});

test("authorises with the service account's access token", async () => {
  await deliver();

  const { grantType, iss, aud, scope } = mock.assertions[0];
  assert.deepEqual(
    { grantType, iss, aud, scope },
    {
      grantType: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      iss: 'push@ritu.test',
      aud: mock.options.tokenUrl,
      scope: 'https://www.googleapis.com/auth/firebase.messaging',
    }
  );
  assert.equal(mock.requests[0].headers.authorization, 'Bearer access-1');
});

test('concurrent and later sends share one access token', async () => {
  await Promise.all([deliver(), deliver()]);
  await deliver();

  assert.equal(mock.assertions.length, 1);
});

test('renews the access token a minute before it expires', async t => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  await deliver();

  t.mock.timers.tick(59 * MINUTE_MS);
  await deliver();

  assert.equal(mock.requests[1].headers.authorization, 'Bearer access-2');
});

test('retries a 401 with a new access token', async () => {
  mock.responses.push({ status: 401, body: { error: { status: 'UNAUTHENTICATED' } } });

  assert.equal((await deliver()).outcome, 'retry');
  await deliver();

  assert.equal(mock.requests[1].headers.authorization, 'Bearer access-2');
});

test('rejects with the cause when Google refuses the key', async () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const unknownKey = privateKey.export({ type: 'pkcs8', format: 'pem' });
  channel = createFcmChannel({ ...mock.options, privateKey: unknownKey });

  await assert.rejects(deliver(), /status 400, error invalid_grant/);
});

for (const [status, reason, retryAfter, expectedResult] of [
  [404, 'UNREGISTERED', '', { outcome: 'unregistered' }],
  [400, 'INVALID_ARGUMENT', '', { outcome: 'rejected' }],
  [403, 'SENDER_ID_MISMATCH', '', { outcome: 'rejected' }],
  [429, 'QUOTA_EXCEEDED', '5', { outcome: 'retry', retryDelayMs: 60_000 }],
  [429, 'QUOTA_EXCEEDED', '120', { outcome: 'retry', retryDelayMs: 120_000 }],
  [500, 'INTERNAL', '', { outcome: 'retry', retryDelayMs: 0 }],
  [503, 'UNAVAILABLE', '30', { outcome: 'retry', retryDelayMs: 30_000 }],
]) {
  test(`maps ${reason} with Retry-After "${retryAfter}" to ${expectedResult.outcome}`, async () => {
    mock.responses.push(createFcmError(status, reason, { 'retry-after': retryAfter }));

    assert.deepEqual(await deliver(), { ...expectedResult, reason });
  });
}

test('times out without an answer', async () => {
  channel = createFcmChannel({ ...mock.options, timeoutMs: 1500 });
  mock.responses.push(NO_RESPONSE);

  await assert.rejects(deliver(), { name: 'TimeoutError' });
});
