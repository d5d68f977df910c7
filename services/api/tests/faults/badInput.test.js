import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { generateInputs } from '../support/inputMutations.js';
import { postForm } from '../support/platformSignInFlow.js';
import { createRouteExamples, listApiOperations, toHttpRequest } from '../support/routeExamples.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

const MALFORMED_BODIES = [
  { body: '{"unterminated', expectedStatus: 400 },
  { body: '{"__proto__":{"isEditor":true}}', expectedStatus: 400 },
  { body: '['.repeat(100_000) + ']'.repeat(100_000), expectedStatus: 400 },
  { body: JSON.stringify({ text: 'x'.repeat(256 * 1024) }), expectedStatus: 413 },
  { body: '<xml/>', contentType: 'application/xml', expectedStatus: 415 },
];

// The tests are generated from the routes, so the app is needed before they are declared.
const app = await createTestApp();
after(() => app.close());

async function prepareOperation(operation) {
  const user = await createTestUser(app, { isEditor: true });
  return { user, example: (await createRouteExamples(app, user))[operation.name] };
}

/** A repeated operationId is skipped as a duplicate, so its payload would reach no table. */
function renewOperationIds(request) {
  const pattern = /(?<="operationId":")[\da-f-]{36}/g;
  return { ...request, body: request.body?.replace(pattern, () => randomUUID()) };
}

for (const operation of listApiOperations(app)) {
  if (operation.parameters || operation.requestBody) {
    test(`${operation.name} gives no 5xx for any single bad value`, async () => {
      const { user, example } = await prepareOperation(operation);
      const exampleResponse = await app.inject(toHttpRequest(operation, example, user));
      assert.doesNotMatch(exampleResponse.body, /invalid_request|not_found/, 'Fix the example');

      const failures = [];
      for (const { path, input } of generateInputs(operation, example)) {
        const response = await app.inject(renewOperationIds(toHttpRequest(operation, input, user)));
        if (response.statusCode >= 500) {
          failures.push(path);
        }
      }

      assert.deepEqual(failures, []);
    });
  }

  if (operation.method !== 'GET') {
    test(`${operation.name} refuses malformed and oversized bodies`, async () => {
      const { user, example } = await prepareOperation(operation);
      const request = toHttpRequest(operation, example, user);

      for (const { body, contentType = 'application/json', expectedStatus } of MALFORMED_BODIES) {
        const headers = { ...request.headers, 'content-type': contentType };
        const response = await app.inject({ ...request, headers, body });
        assert.equal(response.statusCode, expectedStatus, body.slice(0, 20));
      }
    });
  }
}

// The deletion forms are web pages, so the OpenAPI document does not list them.
for (const [path, body] of Object.entries({
  '/delete-account/code': { email: 'member@ritu.test' },
  '/delete-account': { email: 'member@ritu.test', code: '123456' },
})) {
  test(`POST ${path} gives no 5xx for any single bad value`, async () => {
    const failures = [];
    for (const mutation of generateInputs({}, { query: body })) {
      if ((await postForm(app, path, mutation.input.query)).statusCode >= 500) {
        failures.push(mutation.path);
      }
    }

    assert.deepEqual(failures, []);
  });
}
