import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { getEvent, unregister } from '../support/events.js';
import { createPopulatedUser, getUserExport } from '../support/populatedUser.js';
import { sendSync } from '../support/sync.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

let app;
let owner;
let otherUser;
before(async () => {
  app = await createTestApp();
});
beforeEach(async () => {
  owner = await createPopulatedUser(app);
  otherUser = await createTestUser(app);
});
after(() => app.close());

async function assertOwnerUnchanged(sendRequests) {
  const expectedExport = await getUserExport(owner.user);
  await sendRequests();
  assert.deepEqual(await getUserExport(owner.user), expectedExport);
}

test("exports none of another member's rows", async () => {
  const { sessions, ...otherFields } = await getUserExport(otherUser);

  assert.deepEqual(Object.values(otherFields).filter(Array.isArray).flat(), []);
  assert.equal(sessions.length, 1);
});

test("syncs none of another member's records within the same version range", async () => {
  const { changes } = await sendSync(otherUser, [owner.operations[0]]);

  assert.equal(Object.values(changes).flat().length, 1);
});

test("does not show another member's registration", async () => {
  assert.equal((await getEvent(otherUser, owner.event)).registrationStatus, null);
});

test("does not treat another member's operation ids as duplicates", async () => {
  const { results } = await sendSync(otherUser, owner.operations);

  assert.deepEqual(new Set(results.map(({ status }) => status)), new Set(['applied']));
});

test("does not overwrite another member's records that have the same keys", () =>
  assertOwnerUnchanged(() =>
    sendSync(
      otherUser,
      owner.operations.map(operation => ({ ...operation, modifiedAt: '2026-04-01T00:00:00Z' }))
    )
  ));

test("does not change another member's profile, seat, device token or session", () =>
  assertOwnerUnchanged(async () => {
    await otherUser.request('PATCH', '/v1/me', { locale: 'pt-PT', wantsEventUpdates: false });
    await unregister(otherUser, owner.event);
    await otherUser.request('DELETE', '/v1/me/device-token');
    await otherUser.request('DELETE', '/v1/auth/sessions/current');
  }));

test("does not take over another member's subscription", () =>
  assertOwnerUnchanged(async () => {
    const subscription = await app
      .database('store_subscriptions')
      .where({ user_id: owner.user.id })
      .first('store', { purchaseToken: 'reference' });
    assert.equal((await otherUser.request('POST', '/v1/purchases', subscription)).statusCode, 409);
  }));

test("leaves another member's rows when an account is deleted", () =>
  assertOwnerUnchanged(async () => {
    assert.equal((await otherUser.request('DELETE', '/v1/me')).statusCode, 204);
  }));

test("shows an editor none of a member's cycle data", async () => {
  const editor = await createTestUser(app, { isEditor: true });
  const urls = Object.entries(app.swagger().paths)
    .filter(([path, { get }]) => get && !path.startsWith('/v1/auth/'))
    .map(([path]) => path.replace('{id}', owner.event.id));

  const responses = await Promise.all(urls.map(url => editor.request('GET', url)));

  const responseText = responses.map(response => response.body).join();
  assert.ok(responseText.includes(owner.user.email));
  assert.doesNotMatch(responseText, /2026-03-01|avgCycleLength/);
});
