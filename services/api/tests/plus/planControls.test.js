import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setPlan } from '../../dev/planControls.js';
import { DAY_MS } from '../../src/constants.js';
import { getEntitlement } from '../support/storeTestApp.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

const app = await createTestApp();

after(() => app.close());

for (const [plan, expectedStatus] of [
  ['none', 'none'],
  ['cancelled', 'active'],
  ['grace', 'grace'],
  ['expired', 'lapsed'],
  ['refunded', 'refunded'],
]) {
  test(`plan ${plan} gives status ${expectedStatus}, also after a scheduled check`, async () => {
    const user = await createTestUser(app, { plan: 'active' });

    await setPlan(app, user.id, plan);
    app.adapters.clock.advance(DAY_MS);
    await app.runJob('refreshDueSubscriptions');

    assert.equal((await getEntitlement(user)).status, expectedStatus);
  });
}
