import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApnsChannel } from '../../src/adapters/apns.js';
import { MINUTE_MS } from '../../src/constants.js';
import { NO_RESPONSE, startApnsMock } from '../support/pushVendorMocks.js';

const DEVICE = { token: 'abc123', environment: 'production' };
const MESSAGE = { title: 'Title', body: 'Body', eventId: 'event-1', expiresAt: new Date(2e12) };

async function setUpChannel(t, overrides) {
  const mock = await startApnsMock();
  const channel = createApnsChannel({ ...mock.options, ...overrides });
  t.after(() => {
    channel.close();
    return mock.close();
  });
  return { mock, deliver: () => channel.deliver(DEVICE, MESSAGE) };
}

function countProviderTokens(mock) {
  return new Set(mock.requests.map(request => request.headers.authorization)).size;
}

test('posts an alert with the event id and its expiry', async t => {
  const { mock, deliver } = await setUpChannel(t);

  assert.deepEqual(await deliver(), { outcome: 'delivered' });

  const [{ token, headers, body }] = mock.requests;
  assert.equal(token, 'abc123');
  assert.deepEqual(
    [headers['apns-topic'], headers['apns-push-type'], headers['apns-expiration']],
    ['app.ritu.mobile', 'alert', '2000000000']
  );
  assert.deepEqual(body, {
    aps: { alert: { title: 'Title', body: 'Body' }, sound: 'default' },
    body: { eventId: 'event-1' },
  });
});

test('signs the provider token with the key id and team id', async t => {
  const { mock, deliver } = await setUpChannel(t);

  await deliver();

  const { protectedHeader, payload } = mock.requests[0].jwt;
  assert.deepEqual([protectedHeader, payload.iss], [{ alg: 'ES256', kid: 'KEY' }, 'TEAM']);
});

test("uses the host of the token's environment", async t => {
  const [production, sandbox] = [await startApnsMock(), await startApnsMock()];
  const urls = { production: production.url, sandbox: sandbox.url };
  const channel = createApnsChannel({ ...sandbox.options, urls });
  t.after(() => Promise.all([channel.close(), production.close(), sandbox.close()]));

  await channel.deliver({ ...DEVICE, environment: 'sandbox' }, MESSAGE);

  assert.deepEqual([production.requests.length, sandbox.requests.length], [0, 1]);
});

test('renews the provider token after 50 minutes, not before', async t => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const { mock, deliver } = await setUpChannel(t);
  await Promise.all([deliver(), deliver()]);

  t.mock.timers.tick(49 * MINUTE_MS);
  await deliver();
  assert.equal(countProviderTokens(mock), 1);

  t.mock.timers.tick(MINUTE_MS);
  await deliver();
  assert.equal(countProviderTokens(mock), 2);
});

for (const [ageMin, expectedCount] of [
  [19, 1],
  [20, 2],
]) {
  test(`uses ${expectedCount} provider tokens when one expires at ${ageMin} minutes`, async t => {
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    const { mock, deliver } = await setUpChannel(t);
    await deliver();
    t.mock.timers.tick(ageMin * MINUTE_MS);
    mock.responses.push({ status: 403, body: { reason: 'ExpiredProviderToken' } });

    assert.equal((await deliver()).outcome, 'retry');
    await deliver();

    assert.equal(countProviderTokens(mock), expectedCount);
  });
}

for (const [status, reason, expectedResult] of [
  [400, 'BadDeviceToken', { outcome: 'rejected' }],
  [400, 'DeviceTokenNotForTopic', { outcome: 'rejected' }],
  [403, 'Forbidden', { outcome: 'rejected' }],
  [413, 'PayloadTooLarge', { outcome: 'rejected' }],
  [429, 'TooManyRequests', { outcome: 'retry', retryDelayMs: MINUTE_MS }],
  [500, 'InternalServerError', { outcome: 'retry', retryDelayMs: 15 * MINUTE_MS }],
  [503, 'ServiceUnavailable', { outcome: 'retry', retryDelayMs: 15 * MINUTE_MS }],
]) {
  test(`maps ${status} ${reason} to ${expectedResult.outcome}`, async t => {
    const { mock, deliver } = await setUpChannel(t);
    mock.responses.push({ status, body: { reason } });

    assert.deepEqual(await deliver(), { ...expectedResult, reason });
  });
}

test('times out without an answer, then delivers on a new connection', async t => {
  const { mock, deliver } = await setUpChannel(t, { timeoutMs: 1500 });
  mock.responses.push(NO_RESPONSE);

  await assert.rejects(deliver(), { name: 'AbortError' });

  assert.deepEqual(await deliver(), { outcome: 'delivered' });
});

test('rejects when the connection is refused', async t => {
  const { mock, deliver } = await setUpChannel(t);
  await mock.close();

  await assert.rejects(deliver(), /ECONNREFUSED/);
});
