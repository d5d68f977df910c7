import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { MINUTE_MS } from '../../src/constants.js';
import { createPeriodOperation, sendSync } from '../support/sync.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

const DATE = '2026-03-01';
const addition = createPeriodOperation(DATE, { modifiedAt: '2026-03-10T09:00:00.000Z' });
const removal = createPeriodOperation(DATE, {
  isLogged: false,
  modifiedAt: '2026-03-10T10:00:00.000Z',
});
const tombstone = { date: DATE, isLogged: false, flow: null, modifiedAt: removal.modifiedAt };

let app;
let user;
before(async () => {
  app = await createTestApp();
});
beforeEach(async () => {
  app.adapters.clock.setTime('2026-03-10T11:00:00.000Z');
  user = await createTestUser(app);
});
after(() => app.close());

function listStatuses({ results }) {
  return results.map(({ status }) => status);
}

test('keeps a later removal when an earlier addition arrives afterwards', async () => {
  await sendSync(user, [removal]);

  const response = await sendSync(user, [addition]);

  assert.deepEqual(listStatuses(response), ['superseded']);
  assert.deepEqual(response.changes.periodDays, [tombstone]);
});

test('sends a tombstone to the phone that logged the date', async () => {
  const { cursor } = await sendSync(user, [addition]);
  await sendSync(user, [removal]);

  assert.deepEqual((await sendSync(user, [], cursor)).changes.periodDays, [tombstone]);
});

test('returns the winner to a superseded phone whose cursor has passed it', async () => {
  const { cursor } = await sendSync(user, [removal]);

  assert.deepEqual((await sendSync(user, [addition], cursor)).changes.periodDays, [tombstone]);
});

test('resolves two writes to one key within a batch', async () => {
  const response = await sendSync(user, [removal, addition]);

  assert.deepEqual(listStatuses(response), ['applied', 'superseded']);
});

test('breaks a tie by the greater operationId', async () => {
  const greater = { flow: 'heavy', operationId: 'operation-b' };
  const lesser = { flow: 'light', operationId: 'operation-a' };

  const { changes } = await sendSync(user, [
    createPeriodOperation(DATE, greater),
    createPeriodOperation(DATE, lesser),
  ]);

  assert.equal(changes.periodDays[0].flow, 'heavy');
});

test('clamps a modifiedAt in the future to the server time', async () => {
  const operation = createPeriodOperation(DATE, { modifiedAt: '2030-01-01T00:00:00Z' });

  const { changes, serverTime } = await sendSync(user, [operation]);

  assert.equal(serverTime, '2026-03-10T11:00:00.000Z');
  assert.equal(changes.periodDays[0].modifiedAt, serverTime);
});

test('changes nothing when a batch is sent again', async () => {
  const firstResponse = await sendSync(user, [addition]);

  const secondResponse = await sendSync(user, [addition]);

  assert.deepEqual(listStatuses(secondResponse), ['duplicate']);
  assert.equal(secondResponse.cursor, firstResponse.cursor);
  assert.deepEqual(secondResponse.changes, firstResponse.changes);
});

test('does not let a replayed, clamped operation overwrite a later edit', async () => {
  const clampedAddition = createPeriodOperation(DATE, { modifiedAt: '2030-01-01T00:00:00Z' });
  await sendSync(user, [clampedAddition]);
  app.adapters.clock.advance(2 * MINUTE_MS);
  await sendSync(user, [{ ...removal, modifiedAt: '2026-03-10T11:01:00Z' }]);

  const { changes } = await sendSync(user, [clampedAddition]);

  assert.equal(changes.periodDays[0].isLogged, false);
});

test('recognises the replay of an operationId that is not a UUID', async () => {
  const operation = { ...addition, operationId: 'Phone A: "1", {2}' };

  const responses = [await sendSync(user, [operation]), await sendSync(user, [operation])];

  assert.deepEqual(responses.flatMap(listStatuses), ['applied', 'duplicate']);
});

test('applies an operation once when a batch repeats it', async () => {
  const response = await sendSync(user, [addition, addition]);

  assert.deepEqual(listStatuses(response), ['applied', 'duplicate']);
});

test('applies an operation once when it is sent simultaneously', async () => {
  const responses = await Promise.all([1, 2, 3].map(() => sendSync(user, [addition])));

  assert.deepEqual(responses.flatMap(listStatuses).sort(), ['applied', 'duplicate', 'duplicate']);
});
