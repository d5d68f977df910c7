import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/constants.js';
import {
  createEmail,
  receiveCode,
  requestCode,
  submitCode,
  submitWrongCodes,
} from '../support/signIn.js';
import { createTestApp } from '../support/testApp.js';

let app;
before(async () => {
  app = await createTestApp({ settings: { IP_CODE_FAILURES_PER_DAY: '10' } });
});
after(() => app.close());

/** Fails five times on each of several codes, and resolves with one more, untried code. */
async function exhaustCodes(email, remoteAddresses) {
  let code = await receiveCode(app, email);
  for (const remoteAddress of remoteAddresses) {
    await submitWrongCodes(app, { email, code, count: 5, remoteAddress });
    app.adapters.clock.advance(MINUTE_MS);
    code = await receiveCode(app, email);
  }
  return code;
}

async function exhaustSends(email) {
  for (let sendIndex = 0; sendIndex < 20; sendIndex += 1) {
    assert.equal((await requestCode(app, email)).statusCode, 202);
    app.adapters.clock.advance(MINUTE_MS);
  }
}

test('returns the rest of the 60 s cooldown on an early resend', async () => {
  const email = createEmail();
  await requestCode(app, email);
  app.adapters.clock.advance(15 * SECOND_MS);

  const response = await requestCode(app, email);

  assert.equal(response.statusCode, 429);
  assert.equal(response.json().retryAfterSec, 45);
  assert.equal(response.headers['retry-after'], '45');
});

test('sends one mail for simultaneous requests', async () => {
  const email = createEmail();

  await Promise.all([1, 2, 3, 4].map(() => requestCode(app, email)));

  assert.equal(app.adapters.mailer.messages.filter(({ to }) => to === email).length, 1);
});

test('refuses the 21st send of a day', async () => {
  const email = createEmail();
  await exhaustSends(email);

  assert.equal((await requestCode(app, email)).json().code, 'rate_limited');
});

test('sends again once the oldest send is a day old', async () => {
  const email = createEmail();
  await exhaustSends(email);
  app.adapters.clock.advance(DAY_MS - 20 * MINUTE_MS);

  assert.equal((await requestCode(app, email)).statusCode, 202);
});

test('refuses the right code after 20 failures across resends and IPs', async () => {
  const email = createEmail();
  const code = await exhaustCodes(email, ['192.0.2.1', '192.0.2.2', '192.0.2.3']);
  await submitWrongCodes(app, { email, code, count: 4, remoteAddress: '192.0.2.4' });
  app.adapters.clock.advance(MINUTE_MS);
  const lastCode = await receiveCode(app, email);
  await submitWrongCodes(app, { email, code: lastCode, count: 1, remoteAddress: '192.0.2.4' });

  const response = await submitCode(app, { email, code: lastCode, remoteAddress: '192.0.2.5' });

  assert.equal(response.statusCode, 429);
});

test('stops one IP before it can lock an address out', async () => {
  const email = createEmail();
  const code = await exhaustCodes(email, ['192.0.2.10', '192.0.2.10']);

  const sameIp = await submitCode(app, { email, code, remoteAddress: '192.0.2.10' });
  const otherIp = await submitCode(app, { email, code, remoteAddress: '192.0.2.11' });

  assert.deepEqual([sameIp.statusCode, otherIp.statusCode], [429, 200]);
});

test('counts the failures of one IPv6 subnet together', async () => {
  const email = createEmail();
  const code = await exhaustCodes(email, ['2001:db8::1', '2001:db8::2']);

  const response = await submitCode(app, { email, code, remoteAddress: '2001:db8::3' });

  assert.equal(response.statusCode, 429);
});

test('limits sign-in requests per IP and ignores an untrusted X-Forwarded-For', async t => {
  const limitedApp = await createTestApp({ settings: { IP_SIGN_IN_REQUESTS_PER_MINUTE: '1' } });
  t.after(() => limitedApp.close());
  await requestCode(limitedApp, createEmail());

  const response = await limitedApp.inject({
    method: 'POST',
    url: '/v1/auth/codes',
    headers: { 'x-forwarded-for': '192.0.2.20' },
    payload: { email: createEmail() },
  });

  assert.deepEqual([response.statusCode, response.json().code], [429, 'rate_limited']);
});

test('limits requests with an invalid token per IP', async t => {
  const limitedApp = await createTestApp({ settings: { IP_REQUESTS_PER_MINUTE: '1' } });
  t.after(() => limitedApp.close());
  const request = { url: '/v1/me', headers: { authorization: 'Bearer unknown' } };
  await limitedApp.inject(request);

  assert.equal((await limitedApp.inject(request)).statusCode, 429);
});
