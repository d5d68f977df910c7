import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp, createTestUser } from '../support/testApp.js';

test('lists IANA zones with their common names', async context => {
  const app = await createTestApp();
  context.after(() => app.close());
  const editor = await createTestUser(app, { isEditor: true });

  const { items } = (await editor.request('GET', '/v1/editor/time-zones')).json();

  assert.deepEqual(
    items.find(({ name }) => name === 'Europe/Berlin'),
    { name: 'Europe/Berlin', description: 'Central European Time' }
  );
});
