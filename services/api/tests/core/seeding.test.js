import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { hints } from '../../seeds/content/hints.js';
import { createTestApp } from '../support/testApp.js';

let app;
before(async () => {
  app = await createTestApp({ isSeeded: true });
});
after(() => app.close());

test('adds no row and changes no ETag when seeding again', async () => {
  const expectedRevisions = await app.database('catalogue_revisions').orderBy('table_name');

  await app.database.seed.run();

  assert.deepEqual(await app.database('hints').count().first(), { count: hints.length });
  assert.deepEqual(
    await app.database('catalogue_revisions').orderBy('table_name'),
    expectedRevisions
  );
});

test("keeps an editor's changes when seeding again", async () => {
  const changes = { text: 'Edited', status: 'draft' };
  await app.database('hints').where({ id: hints[0].id }).update(changes);

  await app.database.seed.run();

  const hint = await app.database('hints').where({ id: hints[0].id }).first('text', 'status');
  assert.deepEqual(hint, changes);
});
