import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { createTestApp, createTestUser } from '../support/testApp.js';

const { paths } = JSON.parse(readFileSync(new URL('../../openapi/v1.json', import.meta.url)));
const operations = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, { security }]) => ({
    method: method.toUpperCase(),
    path,
    url: path.replaceAll(/{\w+}/g, randomUUID()),
    isPublic: security.length === 0,
  }))
);
const editorOperations = operations.filter(({ path }) => path.startsWith('/v1/editor/'));

let app;
let member;

before(async () => {
  app = await createTestApp();
  member = await createTestUser(app, { plan: 'active' });
});
after(() => app.close());

test('finds editor operations for every record type in the OpenAPI file', () => {
  const resources = new Set(editorOperations.map(({ path }) => path.split('/')[3]));
  const missingResources = ['practices', 'hints', 'prompts', 'events'].filter(
    resource => !resources.has(resource)
  );
  assert.deepEqual(missingResources, []);
});

test('has no public API operation outside sign-in, legal texts and store notifications', () => {
  const unexpectedOperations = operations.filter(
    ({ path, isPublic }) => isPublic && /^\/v1\/(?!auth\/|legal\/|.*notifications)/.test(path)
  );
  assert.deepEqual(unexpectedOperations, []);
});

for (const { method, path, url } of editorOperations) {
  test(`${method} ${path} returns 403 to a member`, async () => {
    assert.equal((await member.request(method, url)).statusCode, 403);
  });
}

for (const { method, path, url } of operations.filter(({ isPublic }) => !isPublic)) {
  test(`${method} ${path} returns 401 without a token`, async () => {
    assert.equal((await app.inject({ method, url })).statusCode, 401);
  });
}
