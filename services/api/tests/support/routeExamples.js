import { randomUUID } from 'node:crypto';
import { createPracticeInput, createTextInput } from '../editor/contentInputs.js';
import { insertCatalogueItem } from './catalogue.js';
import { buildEventInput, createTestEvent } from './events.js';
import { createAllOperations } from './populatedUser.js';

/** Every operation of the OpenAPI document, with `name` such as "GET /v1/events/{id}". */
export function listApiOperations(app) {
  return Object.entries(app.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
    }))
  );
}

function createContentExamples(path, id, body) {
  return {
    [`POST ${path}`]: { body },
    [`GET ${path}/{id}`]: { params: { id } },
    [`PATCH ${path}/{id}`]: { params: { id }, body },
  };
}

/**
 * Creates the rows that the examples refer to, and resolves with a schema-valid
 * `{ params, query, body }` for each operation that requires input, by operation name.
 */
export async function createRouteExamples(app, user) {
  const practiceId = await insertCatalogueItem(app, 'practices');
  const hintId = await insertCatalogueItem(app, 'hints');
  const promptId = await insertCatalogueItem(app, 'prompts');
  const eventParams = { id: (await createTestEvent(app)).event.id };
  const cancelledEventParams = { id: (await createTestEvent(app)).event.id };
  const providerParams = { provider: 'apple' };
  const callback = { state: 'state', code: 'code' };
  const practiceInput = createPracticeInput();
  practiceInput.steps[0].breathPattern = { inhaleSec: 4, holdSec: 0, exhaleSec: 6, restSec: 0 };

  return {
    'POST /v1/auth/codes': { body: { email: user.email } },
    'POST /v1/auth/sessions': { body: { email: user.email, code: '123456' } },
    'GET /v1/auth/providers/{provider}/start': {
      params: providerParams,
      query: {
        state: 'state',
        code_challenge: 'c'.repeat(43),
        code_challenge_method: 'S256',
        redirect_uri: 'ritu://sign-in',
      },
    },
    'GET /v1/auth/providers/{provider}/callback': { params: providerParams, query: callback },
    'POST /v1/auth/providers/{provider}/callback': { params: providerParams, body: callback },
    'POST /v1/auth/platform-sessions': { body: { code: 'code', codeVerifier: 'v'.repeat(43) } },
    'PATCH /v1/me': { body: { locale: 'en-GB' } },
    'PUT /v1/me/device-token': { body: { token: 'a'.repeat(64), platform: 'ios' } },
    'POST /v1/sync': { body: { operations: createAllOperations(practiceId) } },
    'GET /v1/legal/{name}': { params: { name: 'privacy' } },
    'POST /v1/purchases': {
      body: { store: 'app_store', purchaseToken: `dev.monthly.${user.id}.${randomUUID()}` },
    },
    'POST /v1/store-notifications/app-store': { body: { signedPayload: 'a.b.c' } },
    'GET /v1/events/{id}': { params: eventParams },
    'PUT /v1/events/{id}/registration': { params: eventParams },
    'DELETE /v1/events/{id}/registration': { params: eventParams },
    ...createContentExamples('/v1/editor/practices', practiceId, practiceInput),
    ...createContentExamples('/v1/editor/hints', hintId, createTextInput()),
    ...createContentExamples('/v1/editor/prompts', promptId, createTextInput()),
    ...createContentExamples('/v1/editor/events', eventParams.id, buildEventInput(app)),
    'POST /v1/editor/events/{id}/cancel': { params: cancelledEventParams },
    'GET /v1/editor/events/{id}/registrations': { params: eventParams },
    'POST /v1/editor/wording-checks': { body: { texts: { text: 'Take today slowly.' } } },
  };
}

function encodeUrlValue(value) {
  return encodeURIComponent(String(value).toWellFormed());
}

/** Converts an example to the `{ method, url, headers, body }` of an HTTP request. */
export function toHttpRequest({ method, path }, { params, query = {}, body } = {}, user) {
  const queryString = new URLSearchParams(query).toString();
  const pathname = path.replace(/{(\w+)}/g, (match, name) => encodeUrlValue(params?.[name]));
  return {
    method,
    url: queryString ? `${pathname}?${queryString}` : pathname,
    headers: { ...user.headers, ...(body !== undefined && { 'content-type': 'application/json' }) },
    body: JSON.stringify(body),
  };
}
