import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { DAY_MS } from '../../src/constants.js';
import { updateEvent } from '../../src/services/events/editorEvents.js';
import {
  assertError,
  createTestEvent,
  getTimeInDays,
  register,
  unregister,
} from '../support/events.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

let app;
let member;

before(async () => {
  app = await createTestApp();
});
beforeEach(async () => {
  await app.database('events').delete();
  member = await createTestUser(app);
});
after(() => app.close());

async function getJson(url) {
  return (await member.request('GET', url)).json();
}

async function getTitles(url) {
  return (await getJson(url)).items.map(event => event.title);
}

test('lists events soonest first', async () => {
  await createTestEvent(app, { title: 'Later', startsAt: getTimeInDays(app, 9) });
  await createTestEvent(app, { title: 'Sooner', startsAt: getTimeInDays(app, 2) });

  assert.deepEqual(await getTitles('/v1/events'), ['Sooner', 'Later']);
});

test('omits draft, cancelled and started events', async () => {
  await createTestEvent(app, { title: 'Open' });
  await createTestEvent(app, { status: 'draft' });
  await createTestEvent(app, { startsAt: getTimeInDays(app, 1) });
  const { event } = await createTestEvent(app);
  await updateEvent(app, event.id, { status: 'cancelled' });
  app.adapters.clock.advance(DAY_MS);

  assert.deepEqual(await getTitles('/v1/events'), ['Open']);
});

test("shows the seats left and only the caller's registration", async () => {
  const { members } = await createTestEvent(app, { capacity: 3, memberCount: 1 });

  const [ownView] = (await members[0].request('GET', '/v1/events')).json().items;
  const [otherView] = (await getJson('/v1/events')).items;

  assert.deepEqual([ownView.seatsLeft, ownView.registrationStatus], [2, 'registered']);
  assert.deepEqual([otherView.seatsLeft, otherView.registrationStatus], [2, null]);
});

for (const filter of ['', '&city=Lisbon']) {
  test(`pages through events with equal start times once each (limit=2${filter})`, async () => {
    const expectedIds = [];
    for (let index = 0; index < 4; index += 1) {
      expectedIds.push((await createTestEvent(app)).event.id);
    }

    const firstPage = await getJson(`/v1/events?limit=2${filter}`);
    const lastPage = await getJson(`/v1/events?limit=2${filter}&cursor=${firstPage.nextCursor}`);

    const ids = [...firstPage.items, ...lastPage.items].map(event => event.id);
    assert.deepEqual(ids, expectedIds.sort());
    assert.equal(lastPage.nextCursor, null);
  });
}

test('returns 400 for a malformed cursor', async () => {
  assertError(await member.request('GET', '/v1/events?cursor=1_x'), 400, 'invalid_request');
});

test('filters by city, ignoring case', async () => {
  await createTestEvent(app, { title: 'In Porto', city: 'Porto' });
  await createTestEvent(app, { title: 'In Lisbon' });

  assert.deepEqual(await getTitles('/v1/events?city=porto'), ['In Porto']);
});

test('lists each city of a published event once, most events first', async () => {
  for (const city of ['Berlin', 'Porto', 'porto', 'Porto']) {
    await createTestEvent(app, { city });
  }
  await createTestEvent(app, { city: 'Oslo', status: 'draft' });

  assert.deepEqual((await getJson('/v1/event-cities')).items, [
    { name: 'Porto', eventCount: 3 },
    { name: 'Berlin', eventCount: 1 },
  ]);
});

test('returns 404 for the detail of a draft', async () => {
  const { event } = await createTestEvent(app, { status: 'draft' });

  assertError(await member.request('GET', `/v1/events/${event.id}`), 404, 'not_found');
});

test('my events shows the waitlist position', async () => {
  const { event } = await createTestEvent(app, { capacity: 1, memberCount: 3 });
  await register(member, event);

  const [item] = (await getJson('/v1/me/events')).items;

  assert.deepEqual([item.registrationStatus, item.waitlistPosition], ['waitlisted', 3]);
});

test('my events keeps an event that the organiser cancelled', async () => {
  const { event } = await createTestEvent(app);
  await register(member, event);
  await updateEvent(app, event.id, { status: 'cancelled' });

  const [item] = (await getJson('/v1/me/events')).items;

  assert.deepEqual([item.id, item.status], [event.id, 'cancelled']);
});

test('my events omits an event that the member left', async () => {
  const { event } = await createTestEvent(app);
  await register(member, event);
  await unregister(member, event);

  assert.deepEqual(await getTitles('/v1/me/events'), []);
});

test('my events keeps a past event for 30 days', async () => {
  for (const dayCount of [1, 3]) {
    const startsAt = getTimeInDays(app, dayCount);
    const { event } = await createTestEvent(app, { title: `Day ${dayCount}`, startsAt });
    await register(member, event);
  }
  app.adapters.clock.advance(32 * DAY_MS);

  assert.deepEqual(await getTitles('/v1/me/events'), ['Day 3']);
});
