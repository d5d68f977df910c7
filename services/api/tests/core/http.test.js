import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createTestApp, createTestUser } from '../support/testApp.js';

let app;
before(async () => {
  app = await createTestApp();
});
after(() => app.close());

test('changes only the profile fields that are sent', async () => {
  const user = await createTestUser(app);
  await user.request('PATCH', '/v1/me', { wantsEventUpdates: false });

  const profile = (await user.request('PATCH', '/v1/me', { locale: 'zh-Hant-TW' })).json();

  assert.deepEqual([profile.locale, profile.wantsEventUpdates], ['zh-Hant-TW', false]);
});

test('refuses an unknown property, such as isEditor', async () => {
  const user = await createTestUser(app);

  const response = await user.request('PATCH', '/v1/me', { isEditor: true });

  assert.deepEqual(response.json().fields, { isEditor: 'is not a known property' });
});

test('does not coerce null to false', async () => {
  const user = await createTestUser(app);

  const response = await user.request('PATCH', '/v1/me', { wantsEventUpdates: null });

  assert.deepEqual(response.json().fields, { wantsEventUpdates: 'must be boolean' });
});

for (const contentType of ['application/json', 'application/x-www-form-urlencoded']) {
  test(`accepts the content type ${contentType} on a request without a body`, async () => {
    const user = await createTestUser(app);

    const response = await app.inject({
      method: 'DELETE',
      url: '/v1/auth/sessions/current',
      headers: { ...user.headers, 'content-type': contentType },
    });

    assert.equal(response.statusCode, 204);
  });
}

test('refuses more than 10,000 values before validating them', async () => {
  const user = await createTestUser(app);

  const response = await user.request('POST', '/v1/sync', { operations: Array(10_001).fill({}) });

  assert.equal(response.json().message, 'A request must hold at most 10000 values');
});

test('forbids caching of member data', async () => {
  const user = await createTestUser(app);

  assert.equal((await user.request('GET', '/v1/me')).headers['cache-control'], 'no-store');
});

for (const [url, expectedCode] of [
  ['/v1/unknown', 'not_found'],
  ['/%zz', 'invalid_request'],
]) {
  test(`answers ${url} in the common error shape`, async () => {
    const { code, message, ...otherFields } = (await app.inject(url)).json();

    assert.deepEqual([code, typeof message, otherFields], [expectedCode, 'string', {}]);
  });
}

for (const code of ['EAI_AGAIN', 'EHOSTUNREACH', 'ENETUNREACH']) {
  test(`returns 503 when the database connection fails with ${code}`, async t => {
    const error = Object.assign(new Error(`connect ${code}`), { code });
    t.mock.method(app.database.client, 'acquireConnection', () => Promise.reject(error));

    assert.equal((await app.inject('/health')).statusCode, 503);
  });
}

test('hides the cause of an unexpected error', async t => {
  t.mock.method(app.adapters.clock, 'now', () => {
    throw new Error('internal detail');
  });

  const response = await app.inject({ url: '/v1/me', headers: { authorization: 'Bearer token' } });

  assert.deepEqual(response.json(), { code: 'internal_error', message: 'Internal server error' });
});
