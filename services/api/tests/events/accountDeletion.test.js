import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY_MS } from '../../src/constants.js';
import { createSession } from '../../src/services/sessions.js';
import {
  assertError,
  createTestEvent,
  createTestUsers,
  deliverPushes,
  getEvent,
  getSortedIds,
  getStatuses,
  register,
  unregister,
} from '../support/events.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

let app;

before(async () => {
  app = await createTestApp({ settings: { DATABASE_POOL_SIZE: '10' } });
});
after(() => app.close());

function deleteAccount(member) {
  return member.request('DELETE', '/v1/me');
}

test('promotes a waitlisted member into each freed seat', async () => {
  const [deletedMember, waitlistedMember] = await createTestUsers(app, 2);
  const created = await Promise.all([1, 2].map(() => createTestEvent(app, { capacity: 1 })));
  for (const { event } of created) {
    await register(deletedMember, event);
    await register(waitlistedMember, event);
  }

  assert.equal((await deleteAccount(deletedMember)).statusCode, 204);

  for (const { event } of created) {
    assert.deepEqual(await getStatuses([waitlistedMember], event), ['registered']);
    assert.deepEqual(getSortedIds(await deliverPushes(app, event), 'userId'), [
      waitlistedMember.id,
    ]);
  }
});

test('moves the waitlist forward when a waitlisted member is deleted', async () => {
  const { event, members } = await createTestEvent(app, { capacity: 1, memberCount: 3 });

  await deleteAccount(members[1]);

  const { waitlistPosition, waitlistedCount } = await getEvent(members[2], event);
  assert.deepEqual([waitlistPosition, waitlistedCount], [1, 1]);
});

test("answers 410 on the member's other phone", async () => {
  const member = await createTestUser(app);
  const { token } = await createSession(app, member);

  await deleteAccount(member);

  const response = await app.inject({
    url: '/v1/me',
    headers: { authorization: `Bearer ${token}` },
  });
  assertError(response, 410, 'account_deleted');
});

test('answers one of two concurrent deletions with 410', async () => {
  const member = await createTestUser(app);

  const responses = await Promise.all([deleteAccount(member), deleteAccount(member)]);

  assert.deepEqual(getSortedIds(responses, 'statusCode'), [204, 410]);
});

test('deletions concurrent with registrations and cancellations leave exact seat counts', async () => {
  const members = await createTestUsers(app, 24);
  const created = await Promise.all([1, 2, 3].map(() => createTestEvent(app, { capacity: 4 })));
  const [first, second, third] = created.map(({ event }) => event);
  for (const member of members) {
    await Promise.all([register(member, first), register(member, second)]);
  }
  const [deletedMembers, remainingMembers] = [members.slice(0, 18), members.slice(18)];

  const responses = await Promise.all([
    ...deletedMembers.flatMap(member => [
      unregister(member, second),
      deleteAccount(member),
      register(member, third),
    ]),
    ...remainingMembers.map(member => register(member, third)),
  ]);

  assert.deepEqual(
    responses.filter(({ statusCode }) => ![200, 204, 410].includes(statusCode)).map(r => r.body),
    []
  );
  for (const event of [first, second, third]) {
    const { registeredCount, waitlistedCount } = await getEvent(remainingMembers[0], event);
    assert.deepEqual([registeredCount, waitlistedCount], [4, 2]);
  }
});

test('answers 401 once the deletion is 30 days old', async () => {
  const member = await createTestUser(app);
  await deleteAccount(member);

  app.adapters.clock.advance(30 * DAY_MS);

  assertError(await member.request('GET', '/v1/me'), 401, 'unauthorized');
});
