import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRouteExamples, listApiOperations, toHttpRequest } from '../support/routeExamples.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

test('gives no 5xx when the account is deleted just after authentication', async t => {
  const app = await createTestApp({
    configureApp: unreadyApp =>
      unreadyApp.addHook('preHandler', async request => {
        await unreadyApp.database('users').where({ id: request.user.id }).delete();
      }),
  });
  t.after(() => app.close());

  const failures = [];
  for (const operation of listApiOperations(app).filter(({ security }) => security.length > 0)) {
    const user = await createTestUser(app, { isEditor: true });
    const example = (await createRouteExamples(app, user))[operation.name];
    const response = await app.inject(toHttpRequest(operation, example, user));
    if (response.statusCode >= 500) {
      failures.push(operation.name);
    }
  }

  assert.deepEqual(failures, []);
});
