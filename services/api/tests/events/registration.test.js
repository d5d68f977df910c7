import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { updateSeatCounts } from '../../src/db/events.js';
import { updateEvent } from '../../src/services/events/editorEvents.js';
import {
  assertError,
  createTestEvent,
  deliverPushes,
  getEvent,
  getSortedIds,
  getStatuses,
  register,
  unregister,
} from '../support/events.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

let app;
let member;

before(async () => {
  app = await createTestApp();
  member = await createTestUser(app);
});
after(() => app.close());

async function insertWaitlistedUsers(event, count) {
  await app.database.raw(
    `WITH created AS (
       INSERT INTO users (email)
       SELECT gen_random_uuid() || '@ritu.test' FROM generate_series(1, ?) RETURNING id
     )
     INSERT INTO registrations (event_id, user_id, status) SELECT ?, id, 'waitlisted' FROM created`,
    [count, event.id]
  );
  await updateSeatCounts(app.database, event.id);
}

test('registers while a seat is left', async () => {
  const { event } = await createTestEvent(app, { capacity: 1 });

  const result = (await register(member, event)).json();

  assert.deepEqual([result.status, result.event.seatsLeft], ['registered', 0]);
});

test('waitlists when no seat is left', async () => {
  const { event } = await createTestEvent(app, { capacity: 1, memberCount: 1 });

  const result = (await register(member, event)).json();

  assert.deepEqual([result.status, result.waitlistPosition], ['waitlisted', 1]);
});

test('registering twice takes one seat', async () => {
  const { event } = await createTestEvent(app, { capacity: 2 });

  await Promise.all([register(member, event), register(member, event)]);

  assert.equal((await getEvent(member, event)).seatsLeft, 1);
});

test('registering again keeps the waitlist position', async () => {
  const { event, members } = await createTestEvent(app, { capacity: 1, memberCount: 3 });

  assert.equal((await register(members[1], event)).json().waitlistPosition, 1);
});

test('rejoining goes to the back of the waitlist', async () => {
  const { event, members } = await createTestEvent(app, { capacity: 1, memberCount: 3 });
  await unregister(members[1], event);

  assert.equal((await register(members[1], event)).json().waitlistPosition, 2);
});

test('a cancellation promotes the oldest waitlisted member, with a push', async () => {
  const { event, members } = await createTestEvent(app, { capacity: 1, memberCount: 3 });

  const response = await unregister(members[0], event);

  assert.equal(response.json().status, 'cancelled');
  assert.deepEqual(await getStatuses(members, event), [null, 'registered', 'waitlisted']);
  assert.deepEqual(getSortedIds(await deliverPushes(app, event), 'userId'), [members[1].id]);
});

test('leaving the waitlist promotes nobody', async () => {
  const { event, members } = await createTestEvent(app, { capacity: 1, memberCount: 3 });

  await unregister(members[1], event);

  assert.deepEqual(await getStatuses(members, event), ['registered', null, 'waitlisted']);
  assert.deepEqual(await deliverPushes(app, event), []);
});

test('cancelling twice frees one seat', async () => {
  const { event, members } = await createTestEvent(app, { capacity: 1, memberCount: 3 });

  await unregister(members[0], event);
  const response = await unregister(members[0], event);

  assert.equal(response.statusCode, 200);
  assert.deepEqual(await getStatuses(members, event), [null, 'registered', 'waitlisted']);
});

test('leaving a cancelled event promotes nobody', async () => {
  const { event, members } = await createTestEvent(app, { capacity: 1, memberCount: 2 });
  await updateEvent(app, event.id, { status: 'cancelled' });

  await unregister(members[0], event);

  assert.deepEqual(await getStatuses(members, event), [null, 'waitlisted']);
});

test('leaving a started event promotes nobody', async () => {
  const { event, members } = await createTestEvent(app, { capacity: 1, memberCount: 2 });
  app.adapters.clock.setTime(event.startsAt);

  await unregister(members[0], event);

  assert.deepEqual(await getStatuses(members, event), [null, 'waitlisted']);
});

test('accepts the 500th waitlisted member', async () => {
  const { event } = await createTestEvent(app, { capacity: 1, memberCount: 1 });
  await insertWaitlistedUsers(event, 499);

  assert.equal((await register(member, event)).json().waitlistPosition, 500);
});

test('returns 409 when the waitlist has 500 members', async () => {
  const { event } = await createTestEvent(app, { capacity: 1, memberCount: 1 });
  await insertWaitlistedUsers(event, 500);

  assertError(await register(member, event), 409, 'event_full');
  assert.equal((await getEvent(member, event)).isWaitlistFull, true);
});

test('returns 422 from the moment the event starts', async () => {
  const { event } = await createTestEvent(app);
  app.adapters.clock.setTime(event.startsAt);

  assertError(await register(member, event), 422, 'event_started');
});

test('returns 422 for a cancelled event', async () => {
  const { event } = await createTestEvent(app);
  await updateEvent(app, event.id, { status: 'cancelled' });

  assertError(await register(member, event), 422, 'event_cancelled');
});

test('returns 404 for a draft', async () => {
  const { event } = await createTestEvent(app, { status: 'draft' });

  assertError(await register(member, event), 404, 'not_found');
  assertError(await unregister(member, event), 404, 'not_found');
});
