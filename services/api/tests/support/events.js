import assert from 'node:assert/strict';
import { DAY_MS } from '../../src/constants.js';
import { createEvent } from '../../src/services/events/editorEvents.js';
import { createTestUser } from './testApp.js';

/** A valid request body for a published event that starts in a week. */
export function buildEventInput(app, overrides) {
  return {
    title: 'Sunrise flow',
    description: 'An easy flow on the grass.',
    format: 'yoga',
    startsAt: getTimeInDays(app, 7),
    timeZone: 'Europe/Lisbon',
    durationMin: 60,
    city: 'Lisbon',
    venueName: 'Jardim da Estrela',
    address: 'Praça da Estrela, Lisboa',
    lat: 38.7147,
    lng: -9.1592,
    capacity: 10,
    status: 'published',
    ...overrides,
  };
}

export function getTimeInDays(app, dayCount) {
  return new Date(app.adapters.clock.now() + dayCount * DAY_MS).toISOString();
}

export function createTestUsers(app, count) {
  return Promise.all(Array.from({ length: count }, () => createTestUser(app)));
}

/** Creates an event, and `memberCount` members who register for it in order. */
export async function createTestEvent(app, { memberCount = 0, ...overrides } = {}) {
  const event = await createEvent(app, buildEventInput(app, overrides));
  const members = await createTestUsers(app, memberCount);
  for (const member of members) {
    assert.equal((await register(member, event)).statusCode, 200);
  }
  return { event, members };
}

export function register(member, event) {
  return member.request('PUT', `/v1/events/${event.id}/registration`);
}

export function unregister(member, event) {
  return member.request('DELETE', `/v1/events/${event.id}/registration`);
}

export async function getEvent(member, event) {
  return (await member.request('GET', `/v1/events/${event.id}`)).json();
}

export async function getStatuses(members, event) {
  const events = await Promise.all(members.map(member => getEvent(member, event)));
  return events.map(({ registrationStatus }) => registrationStatus);
}

/** Runs the outbox job and resolves with every message sent about `event` so far. */
export async function deliverPushes(app, event) {
  await app.runJob('deliverPushes');
  return app.adapters.push.messages.filter(message => message.eventId === event.id);
}

export function getSortedIds(items, key = 'id') {
  return items.map(item => item[key]).sort();
}

export function assertError(response, statusCode, code) {
  assert.deepEqual([response.statusCode, response.json().code], [statusCode, code]);
}
