import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../src/constants.js';

export function createOperation(type, payload, overrides) {
  const modifiedAt = '2026-03-10T09:00:00.000Z';
  return { operationId: randomUUID(), type, modifiedAt, payload, ...overrides };
}

export function createPeriodOperation(date, { isLogged = true, flow = null, ...overrides } = {}) {
  return createOperation('periodDay', { date, isLogged, flow }, overrides);
}

/** The date that is `dayIndex` days after 1 January 2010. */
export function getPastDate(dayIndex) {
  return new Date(Date.UTC(2010, 0, 1) + dayIndex * DAY_MS).toISOString().slice(0, 10);
}

export async function sendSync(user, operations = [], cursor = undefined) {
  const response = await user.request('POST', '/v1/sync', { cursor, operations });
  assert.equal(response.statusCode, 200, response.body);
  return response.json();
}
