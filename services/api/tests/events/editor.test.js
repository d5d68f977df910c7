import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import {
  assertError,
  buildEventInput,
  createTestEvent,
  deliverPushes,
  getSortedIds,
  getStatuses,
  getTimeInDays,
  unregister,
} from '../support/events.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

let app;
let editor;

before(async () => {
  app = await createTestApp();
  editor = await createTestUser(app, { isEditor: true });
});
after(() => app.close());

function postEvent(overrides) {
  return editor.request('POST', '/v1/editor/events', buildEventInput(app, overrides));
}

function patchEvent(event, changes) {
  return editor.request('PATCH', `/v1/editor/events/${event.id}`, changes);
}

async function getItems(url) {
  return (await editor.request('GET', url)).json().items;
}

describe('creating', () => {
  test('returns the stored fields', async () => {
    const input = buildEventInput(app);

    const response = await postEvent(input);

    assert.equal(response.statusCode, 201);
    const { id, ...fields } = response.json();
    const defaults = { version: 1, registeredCount: 0, waitlistedCount: 0, warnings: [] };
    assert.deepEqual(fields, { ...input, ...defaults });
    assert.deepEqual(
      (await editor.request('GET', `/v1/editor/events/${id}`)).json(),
      response.json()
    );
  });

  test('defaults to draft', async () => {
    assert.equal((await postEvent({ status: undefined })).json().status, 'draft');
  });

  test('publishes a blocked term with a warning that names it', async () => {
    const { status, warnings } = (await postEvent({ description: 'Beat any disease.' })).json();

    assert.equal(status, 'published');
    assert.deepEqual([warnings[0].field, warnings[0].term], ['description', 'disease']);
  });

  test('returns 422 when startsAt is in the past', async () => {
    assertError(await postEvent({ startsAt: getTimeInDays(app, -1) }), 422, 'starts_at_in_past');
  });

  test('returns 422 for an unknown time zone', async () => {
    assertError(await postEvent({ timeZone: 'Europe/Atlantis' }), 422, 'invalid_time_zone');
  });

  for (const [field, value] of Object.entries({ title: '  ', lat: 91, capacity: 0 })) {
    test(`returns 400 that names ${field} when it is ${JSON.stringify(value)}`, async () => {
      const response = await postEvent({ [field]: value });

      assertError(response, 400, 'invalid_request');
      assert.deepEqual(Object.keys(response.json().fields), [field]);
    });
  }
});

describe('changing', () => {
  test('returns 409 for a stale version and keeps the first edit', async () => {
    const { event } = await createTestEvent(app);
    await patchEvent(event, { title: 'First', version: 1 });

    assertError(await patchEvent(event, { title: 'Second', version: 1 }), 409, 'version_conflict');
    assert.equal((await patchEvent(event, {})).json().title, 'First');
  });

  test('a registration does not make the version stale', async () => {
    const { event } = await createTestEvent(app, { memberCount: 1 });

    assert.equal((await patchEvent(event, { title: 'New', version: 1 })).statusCode, 200);
  });

  test('raising capacity from 2 to 4 promotes the oldest two, each with a push', async () => {
    const { event, members } = await createTestEvent(app, { capacity: 2, memberCount: 5 });

    const { registeredCount, waitlistedCount } = (await patchEvent(event, { capacity: 4 })).json();

    assert.deepEqual([registeredCount, waitlistedCount], [4, 1]);
    assert.deepEqual(await getStatuses([members[4]], event), ['waitlisted']);
    const pushes = await deliverPushes(app, event);
    assert.deepEqual(getSortedIds(pushes, 'userId'), getSortedIds(members.slice(2, 4)));
  });

  test('returns 422 for a capacity below the registered count', async () => {
    const { event } = await createTestEvent(app, { memberCount: 2 });

    assertError(await patchEvent(event, { capacity: 1 }), 422, 'capacity_below_registered');
  });

  test('an event with registrations cannot return to draft', async () => {
    const { event } = await createTestEvent(app, { memberCount: 1 });

    assertError(await patchEvent(event, { status: 'draft' }), 422, 'event_has_registrations');
  });

  test('an event that everyone left can return to draft', async () => {
    const { event, members } = await createTestEvent(app, { memberCount: 1 });
    await unregister(members[0], event);

    assert.equal((await patchEvent(event, { status: 'draft' })).json().status, 'draft');
  });

  test('a draft whose start has passed cannot be published', async () => {
    const { event } = await createTestEvent(app, { status: 'draft' });
    app.adapters.clock.setTime(event.startsAt);

    assertError(await patchEvent(event, { status: 'published' }), 422, 'starts_at_in_past');
  });

  test('changing both time and venue pushes once to each registrant', async () => {
    const { event, members } = await createTestEvent(app, { capacity: 1, memberCount: 2 });

    await patchEvent(event, { startsAt: getTimeInDays(app, 8), address: 'Largo da Graça' });

    const pushes = await deliverPushes(app, event);
    assert.deepEqual(getSortedIds(pushes, 'userId'), getSortedIds(members));
    assert.match(pushes[0].body, /a new time and venue/);
  });

  test('saving the whole form with only a new title pushes nothing', async () => {
    const { event } = await createTestEvent(app, { memberCount: 1 });

    await patchEvent(event, buildEventInput(app, { title: 'Renamed' }));

    assert.deepEqual(await deliverPushes(app, event), []);
  });
});

describe('cancelling', () => {
  test('pushes once to registered and waitlisted members, even when repeated', async () => {
    const { event, members } = await createTestEvent(app, { capacity: 1, memberCount: 3 });
    await unregister(members[2], event);

    await editor.request('POST', `/v1/editor/events/${event.id}/cancel`);
    const response = await patchEvent(event, { status: 'cancelled' });

    assert.equal(response.statusCode, 200);
    const pushes = await deliverPushes(app, event);
    assert.deepEqual(getSortedIds(pushes, 'userId'), getSortedIds(members.slice(0, 2)));
  });

  test('is final', async () => {
    const { event } = await createTestEvent(app);
    await patchEvent(event, { status: 'cancelled' });

    assertError(await patchEvent(event, { status: 'published' }), 422, 'event_cancelled');
  });

  test('returns 422 for a draft, which would otherwise become visible', async () => {
    const { event } = await createTestEvent(app, { status: 'draft' });

    assertError(await patchEvent(event, { status: 'cancelled' }), 422, 'event_not_published');
  });
});

describe('listing', () => {
  test('filters by status and search text', async () => {
    const { event } = await createTestEvent(app, { city: 'Tromsø', status: 'draft' });
    await createTestEvent(app, { city: 'Tromsø' });
    await createTestEvent(app, { status: 'draft' });

    const items = await getItems('/v1/editor/events?status=draft&search=TROMS');

    assert.deepEqual(getSortedIds(items), [event.id]);
  });

  test('treats % in the search as text', async () => {
    const { event } = await createTestEvent(app, { title: '100% rest' });

    assert.deepEqual(getSortedIds(await getItems('/v1/editor/events?search=%25')), [event.id]);
  });

  test('pages from the latest start', async () => {
    await createTestEvent(app, { title: 'Paged 1', startsAt: getTimeInDays(app, 1) });
    await createTestEvent(app, { title: 'Paged 2', startsAt: getTimeInDays(app, 2) });
    const url = '/v1/editor/events?search=Paged&limit=1';

    const { items, nextCursor } = (await editor.request('GET', url)).json();
    const nextItems = await getItems(`${url}&cursor=${nextCursor}`);

    assert.deepEqual([items[0].title, nextItems[0].title], ['Paged 2', 'Paged 1']);
  });

  test('registrations have e-mail, status and order', async () => {
    const { event, members } = await createTestEvent(app, { capacity: 2, memberCount: 4 });
    await unregister(members[0], event);

    const items = await getItems(`/v1/editor/events/${event.id}/registrations`);

    assert.deepEqual(
      items.map(({ email, status, position }) => [email, status, position]),
      [
        [members[1].email, 'registered', 1],
        [members[2].email, 'registered', 2],
        [members[3].email, 'waitlisted', 1],
      ]
    );
  });
});
