import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setPlan } from '../../dev/planControls.js';
import { insertCatalogueItem } from '../support/catalogue.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

const AUDIO_URL = 'https://audio.ritu.test/practice.m4a';

let app;
let premiumPracticeId;
before(async () => {
  app = await createTestApp();
  premiumPracticeId = await insertCatalogueItem(app, 'practices', {
    isPremium: true,
    audioUrl: AUDIO_URL,
  });
  await insertCatalogueItem(app, 'prompts');
});
after(() => app.close());

async function findItem(user, listName, itemId) {
  const { items } = (await user.request('GET', `/v1/${listName}`)).json();
  return items.find(({ id }) => id === itemId);
}

/** Fetches a list, runs `change`, and resolves with the status of a conditional request. */
async function revalidateAfter(user, listName, change) {
  const url = `/v1/${listName}`;
  const { etag } = (await user.request('GET', url)).headers;
  await change();
  const headers = { ...user.headers, 'if-none-match': etag };
  return (await app.inject({ url, headers })).statusCode;
}

for (const listName of ['practices', 'hints', 'prompts']) {
  test(`omits draft ${listName}`, async () => {
    const user = await createTestUser(app, { plan: 'active' });
    const draftId = await insertCatalogueItem(app, listName, { status: 'draft' });

    assert.equal(await findItem(user, listName, draftId), undefined);
  });

  test(`returns 304 for unchanged ${listName}`, async () => {
    const user = await createTestUser(app);

    assert.equal(await revalidateAfter(user, listName, () => {}), 304);
  });

  test(`changes the ETag when one of the ${listName} is unpublished`, async () => {
    const user = await createTestUser(app, { plan: 'active' });
    const id = await insertCatalogueItem(app, listName);
    const unpublish = () => app.database(listName).where({ id }).update({ status: 'draft' });

    assert.equal(await revalidateAfter(user, listName, unpublish), 200);
  });
}

for (const listName of ['practices', 'prompts']) {
  test(`changes the ETag of ${listName} on a purchase`, async () => {
    const user = await createTestUser(app);

    assert.equal(await revalidateAfter(user, listName, () => setPlan(app, user.id, 'active')), 200);
  });
}

test('withholds the steps and audio of a premium practice from a free member', async () => {
  const user = await createTestUser(app);

  const { isLocked, steps, audioUrl } = await findItem(user, 'practices', premiumPracticeId);

  assert.deepEqual({ isLocked, steps, audioUrl }, { isLocked: true, steps: [], audioUrl: null });
});

for (const plan of ['active', 'expired']) {
  test(`sends a premium practice whole when the plan is ${plan}`, async () => {
    const user = await createTestUser(app, { plan });

    const { isLocked, steps, audioUrl } = await findItem(user, 'practices', premiumPracticeId);

    assert.deepEqual([isLocked, steps.length, audioUrl], [false, 1, AUDIO_URL]);
  });
}

for (const [plan, hasPrompts] of Object.entries({ none: false, active: true, expired: false })) {
  test(`${hasPrompts ? 'sends' : 'withholds'} prompts when the plan is ${plan}`, async () => {
    const user = await createTestUser(app, { plan });

    const { items } = (await user.request('GET', '/v1/prompts')).json();

    assert.equal(items.length > 0, hasPrompts);
  });
}
