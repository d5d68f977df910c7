import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '../../src/constants.js';
import { claimDuePushes } from '../../src/db/pushOutbox.js';
import { updateEvent } from '../../src/services/events/editorEvents.js';
import {
  createTestEvent,
  deliverPushes,
  getSortedIds,
  getStatuses,
  unregister,
} from '../support/events.js';
import { createTestApp } from '../support/testApp.js';

let app;
let clock;
let push;

before(async () => {
  app = await createTestApp();
  ({ clock, push } = app.adapters);
});
beforeEach(async () => {
  push.isAvailable = true;
  await app.database('push_outbox').delete();
});
after(() => app.close());

/** Leaves one promotion push in the outbox, for `member`. */
async function queuePromotion(overrides) {
  const { event, members } = await createTestEvent(app, {
    capacity: 1,
    memberCount: 2,
    ...overrides,
  });
  await unregister(members[0], event);
  return { event, member: members[1] };
}

async function failNextAttempt() {
  push.isAvailable = false;
  await app.runJob('deliverPushes');
  push.isAvailable = true;
}

async function getRetryDelayMs() {
  const row = await app.database('push_outbox').first();
  return row.next_attempt_at.getTime() - clock.now();
}

async function deliverTitles(event) {
  return (await deliverPushes(app, event)).map(message => message.title);
}

test('the registration is correct while the transport is down', async () => {
  push.isAvailable = false;

  const { event, member } = await queuePromotion();

  assert.deepEqual(await deliverPushes(app, event), []);
  assert.deepEqual(await getStatuses([member], event), ['registered']);
});

test('sends once after the transport recovers', async () => {
  const { event } = await queuePromotion();
  await failNextAttempt();

  clock.advance(2 * SECOND_MS);
  await app.runJob('deliverPushes');
  clock.advance(10 * MINUTE_MS);

  assert.deepEqual(await deliverTitles(event), ['You have a seat']);
});

test('doubles the retry delay up to 10 minutes', async () => {
  await queuePromotion();

  const delaysSec = [];
  while (delaysSec.length < 11) {
    await failNextAttempt();
    delaysSec.push((await getRetryDelayMs()) / SECOND_MS);
    clock.advance(await getRetryDelayMs());
  }

  assert.deepEqual(delaysSec, [2, 4, 8, 16, 32, 64, 128, 256, 512, 600, 600]);
});

test("waits for the vendor's delay when it is longer", async t => {
  await queuePromotion();
  t.mock.method(push, 'send', async () => {
    throw Object.assign(new Error('status 503'), { retryDelayMs: 15 * MINUTE_MS });
  });

  await app.runJob('deliverPushes');

  assert.equal(await getRetryDelayMs(), 15 * MINUTE_MS);
});

test('tells the retry which devices are complete', async t => {
  const completedDeviceIds = ['3f1c2a52-7d0e-4c0b-9d55-0a1b2c3d4e5f'];
  await queuePromotion();
  const send = t.mock.method(push, 'send', async () => {
    throw Object.assign(new Error('status 503'), { completedDeviceIds });
  });

  await app.runJob('deliverPushes');
  clock.advance(MINUTE_MS);
  await app.runJob('deliverPushes');

  assert.deepEqual(send.mock.calls[1].arguments[3].completedDeviceIds, completedDeviceIds);
});

test('takes over a message whose sender died, once its lease expires', async () => {
  const { event } = await queuePromotion();
  const leaseExpiresAt = new Date(clock.now() + MINUTE_MS);
  await claimDuePushes(app.database, { now: new Date(clock.now()), leaseExpiresAt, limit: 1 });
  assert.deepEqual(await deliverTitles(event), []);

  clock.setTime(leaseExpiresAt);

  assert.deepEqual(await deliverTitles(event), ['You have a seat']);
});

test('concurrent workers send each message once', async () => {
  const { event, members } = await createTestEvent(app, { capacity: 60, memberCount: 60 });
  await updateEvent(app, event.id, { status: 'cancelled' });

  await Promise.all([1, 2, 3].map(() => app.runJob('deliverPushes')));

  assert.deepEqual(getSortedIds(await deliverPushes(app, event), 'userId'), getSortedIds(members));
});

test('drops a message once the event has ended', async () => {
  const { event } = await queuePromotion({ durationMin: 60 });

  clock.setTime(event.startsAt.getTime() + 60 * MINUTE_MS);

  assert.deepEqual(await deliverTitles(event), []);
  assert.deepEqual(await app.database('push_outbox'), []);
});

test('drops a message when the member has turned event updates off', async () => {
  const { event, member } = await queuePromotion();

  await member.request('PATCH', '/v1/me', { wantsEventUpdates: false });

  assert.deepEqual(await deliverTitles(event), []);
  assert.deepEqual(await app.database('push_outbox'), []);
});

test('drops an unsent promotion when the member leaves the event', async () => {
  const { event, member } = await queuePromotion();

  await unregister(member, event);

  assert.deepEqual(await deliverTitles(event), []);
});

test('a cancellation replaces an unsent promotion', async () => {
  const { event } = await queuePromotion();

  await updateEvent(app, event.id, { status: 'cancelled' });

  assert.deepEqual(await deliverTitles(event), ['Event cancelled']);
});

test('a later message does not overtake one that is waiting for a retry', async () => {
  const { event } = await queuePromotion();
  await failNextAttempt();
  await updateEvent(app, event.id, { venueName: 'The upstairs room' });
  await app.runJob('deliverPushes');

  clock.advance(MINUTE_MS);

  assert.deepEqual(await deliverTitles(event), ['You have a seat', 'Event updated']);
});

test("no message repeats an editor's text, which could mention the cycle", async () => {
  const text = 'Luteal';
  const { event } = await queuePromotion({ title: text, venueName: text, city: text });
  await updateEvent(app, event.id, { address: text });
  await app.runJob('deliverPushes');
  await updateEvent(app, event.id, { status: 'cancelled' });

  const messages = await deliverPushes(app, event);

  assert.equal(messages.length, 3);
  assert.doesNotMatch(JSON.stringify(messages), /luteal/i);
});

test("names the day in the venue's time zone", async () => {
  const { event } = await queuePromotion({
    startsAt: '2999-03-01T23:30:00Z',
    timeZone: 'Asia/Tokyo',
  });

  const [message] = await deliverPushes(app, event);

  assert.match(message.body, /on Saturday 2 March\.$/);
});
