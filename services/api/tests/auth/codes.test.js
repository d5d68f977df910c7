import assert from 'node:assert/strict';
import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { after, before, test } from 'node:test';
import { MINUTE_MS } from '../../src/constants.js';
import {
  createEmail,
  receiveCode,
  requestCode,
  submitCode,
  submitWrongCodes,
} from '../support/signIn.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

let app;
before(async () => {
  app = await createTestApp();
});
after(() => app.close());

test('creates the account and a working session for a mailed code', async () => {
  const email = createEmail();
  const code = await receiveCode(app, email);

  const { token, user } = (await submitCode(app, { email, code })).json();

  const response = await app.inject({
    url: '/v1/me',
    headers: { authorization: `Bearer ${token}` },
  });
  assert.deepEqual(response.json(), { ...user, email, isOnboarded: false, isEditor: false });
});

test('answers alike for known and unknown addresses', async () => {
  const user = await createTestUser(app);

  const known = await requestCode(app, user.email);
  const unknown = await requestCode(app, createEmail());

  assert.deepEqual([known.statusCode, unknown.statusCode], [202, 202]);
  assert.equal(known.body, unknown.body);
});

test('ignores the case and surrounding whitespace of an address', async () => {
  const user = await createTestUser(app);
  const code = await receiveCode(app, ` ${user.email.toUpperCase()} `);

  const response = await submitCode(app, { email: `${user.email}\n`, code });

  assert.equal(response.json().user.id, user.id);
});

test('accepts a code pasted with a space', async () => {
  const email = createEmail();
  const code = await receiveCode(app, email);

  const response = await submitCode(app, { email, code: `${code.slice(0, 3)} ${code.slice(3)}` });

  assert.equal(response.statusCode, 200);
});

test('keeps the leading zeros of a code', async t => {
  const randomInt = t.mock.method(crypto, 'randomInt', () => 42);
  syncBuiltinESMExports();
  t.after(() => {
    randomInt.mock.restore();
    syncBuiltinESMExports();
  });

  assert.equal(await receiveCode(app, createEmail()), '000042');
});

test('accepts a code once, even from simultaneous requests', async () => {
  const email = createEmail();
  const code = await receiveCode(app, email);

  const responses = await Promise.all([1, 2, 3].map(() => submitCode(app, { email, code })));

  assert.deepEqual(responses.map(response => response.statusCode).sort(), [200, 400, 400]);
});

test("refuses another address's code", async () => {
  const code = await receiveCode(app, createEmail());

  const response = await submitCode(app, { email: createEmail(), code });

  assert.equal(response.json().code, 'invalid_code');
});

test('accepts a code just before ten minutes', async () => {
  const email = createEmail();
  const code = await receiveCode(app, email);
  app.adapters.clock.advance(10 * MINUTE_MS - 1);

  assert.equal((await submitCode(app, { email, code })).statusCode, 200);
});

test('returns code_expired after ten minutes', async () => {
  const email = createEmail();
  const code = await receiveCode(app, email);
  app.adapters.clock.advance(10 * MINUTE_MS);

  assert.equal((await submitCode(app, { email, code })).json().code, 'code_expired');
});

test('accepts the right code as the fifth attempt', async () => {
  const email = createEmail();
  const code = await receiveCode(app, email);
  await submitWrongCodes(app, { email, code, count: 4 });

  assert.equal((await submitCode(app, { email, code })).statusCode, 200);
});

test('compares only five of many simultaneous guesses', async () => {
  const email = createEmail();
  const code = await receiveCode(app, email);

  const responses = await submitWrongCodes(app, { email, code, count: 12 });

  assert.equal(responses.filter(response => response.json().code === 'invalid_code').length, 5);
  assert.equal((await submitCode(app, { email, code })).json().code, 'code_expired');
});

test('replaces the code on a resend', async () => {
  const email = createEmail();
  const firstCode = await receiveCode(app, email);
  app.adapters.clock.advance(MINUTE_MS);
  const secondCode = await receiveCode(app, email);

  assert.equal((await submitCode(app, { email, code: firstCode })).statusCode, 400);
  assert.equal((await submitCode(app, { email, code: secondCode })).statusCode, 200);
});

test('stores neither the code nor the address', async () => {
  const email = createEmail();
  const code = await receiveCode(app, email);

  const rows = await app.database('sign_in_codes');

  const storedText = rows.flatMap(Object.values).join();
  assert.ok(!storedText.includes(code) && !storedText.includes(email));
});

for (const email of ['', 'ritu.test', 'a@b', 'a@ritu.test,b@ritu.test', 'a@ritu.test\r\nBcc: b']) {
  test(`returns 400 for the address ${JSON.stringify(email)}`, async () => {
    const response = await requestCode(app, email);

    assert.equal(response.statusCode, 400);
    assert.deepEqual(Object.keys(response.json().fields), ['email']);
  });
}

test('returns 503 and keeps the previous code when the mail fails', async t => {
  const email = createEmail();
  const code = await receiveCode(app, email);
  app.adapters.clock.advance(MINUTE_MS);
  t.mock.method(app.adapters.mailer, 'send', () => Promise.reject(new Error('SMTP failure')));

  const response = await requestCode(app, email);

  assert.deepEqual([response.statusCode, response.json().code], [503, 'mail_unavailable']);
  assert.equal((await submitCode(app, { email, code })).statusCode, 200);
});

test('starts no cooldown when the mail fails', async t => {
  const email = createEmail();
  const rejectSend = () => Promise.reject(new Error('SMTP failure'));
  t.mock.method(app.adapters.mailer, 'send', rejectSend, { times: 1 });
  await requestCode(app, email);

  assert.equal((await requestCode(app, email)).statusCode, 202);
});
