import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { listActiveRegistrations } from '../../src/db/registrations.js';
import { createTestEvent, createTestUsers, getSortedIds } from '../support/events.js';
import { sendRequest, startDevProcess } from '../support/serverProcess.js';
import { createTestApp } from '../support/testApp.js';
import { waitUntil } from '../support/waitUntil.js';

let app;
let members;
const servers = [];

before(async () => {
  app = await createTestApp();
  members = await createTestUsers(app, 200);
  const environment = { DATABASE_URL: app.config.database.url, DATABASE_POOL_SIZE: '5' };
  servers.push(await startDevProcess(environment), await startDevProcess(environment));
});
after(async () => {
  await Promise.all(servers.map(server => server.stop()));
  await app.close();
});

/** Sends every member's request at once, alternating between the two processes. */
function sendConcurrently(method, event, senders) {
  return Promise.all(
    senders.map(({ token }, index) =>
      sendRequest(`${servers[index % 2].url}/v1/events/${event.id}/registration`, { method, token })
    )
  );
}

async function listMembersInOrder(event, status) {
  const registrations = await listActiveRegistrations(app.database, event.id);
  return registrations
    .filter(registration => registration.status === status)
    .map(({ email }) => members.find(member => member.email === email));
}

async function listPushes(event) {
  const responses = await Promise.all(servers.map(({ url }) => sendRequest(`${url}/dev/pushes`)));
  return responses.flatMap(({ body }) => body).filter(push => push.eventId === event.id);
}

test('200 simultaneous registrations for 20 seats give 20 registered and 180 waitlisted', async () => {
  const { event } = await createTestEvent(app, { capacity: 20 });

  const results = (await sendConcurrently('PUT', event, members)).map(({ body }) => body);

  assert.equal(results.filter(({ status }) => status === 'registered').length, 20);
  assert.equal((await listMembersInOrder(event, 'registered')).length, 20);
  const storedPositions = (await listMembersInOrder(event, 'waitlisted')).map(
    member => results[members.indexOf(member)].waitlistPosition
  );
  assert.deepEqual(
    storedPositions,
    Array.from({ length: 180 }, (_, index) => index + 1)
  );
});

test('simultaneous cancellations promote in order, with one push each', async () => {
  const { event } = await createTestEvent(app, { capacity: 20 });
  await sendConcurrently('PUT', event, members.slice(0, 60));
  const waitlist = await listMembersInOrder(event, 'waitlisted');

  await sendConcurrently('DELETE', event, await listMembersInOrder(event, 'registered'));

  assert.deepEqual(await listMembersInOrder(event, 'registered'), waitlist.slice(0, 20));
  assert.deepEqual(await listMembersInOrder(event, 'waitlisted'), waitlist.slice(20));
  await waitUntil(async () => !(await app.database('push_outbox').first()));
  const pushes = await listPushes(event);
  assert.deepEqual(getSortedIds(pushes, 'userId'), getSortedIds(waitlist.slice(0, 20)));
});
