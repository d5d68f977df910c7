import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp, createTestUser } from '../support/testApp.js';
import { createPracticeInput } from './contentInputs.js';

test('counts only free, published practices, for all 12 pairs', async context => {
  const app = await createTestApp();
  context.after(() => app.close());
  const editor = await createTestUser(app, { isEditor: true });
  for (const overrides of [
    { status: 'published' },
    { status: 'published', energyFit: ['low', 'high'] },
    { status: 'published', isPremium: true },
    { status: 'draft' },
  ]) {
    await editor.request('POST', '/v1/editor/practices', createPracticeInput(overrides));
  }

  const { items } = (await editor.request('GET', '/v1/editor/coverage')).json();

  assert.equal(items.length, 12);
  assert.deepEqual(
    items.filter(entry => entry.freeCount > 0),
    [
      { phase: 'luteal', energy: 'low', freeCount: 2 },
      { phase: 'luteal', energy: 'high', freeCount: 1 },
    ]
  );
});
