import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import Fastify from 'fastify';
import { DAY_MS } from '../../src/constants.js';
import scheduler from '../../src/plugins/scheduler.js';
import { markSessionsDeleted } from '../../src/services/sessions.js';
import { createEmail, requestCode } from '../support/signIn.js';
import { createPeriodOperation, sendSync } from '../support/sync.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

const EXPIRING_TABLES = [
  'sessions',
  'deleted_sessions',
  'sign_in_codes',
  'sign_in_events',
  'sync_operations',
];

/** Starts a server with one job and resolves with it once the job has run `runCount` times. */
function startJob(run, runCount) {
  return new Promise(resolve => {
    const app = Fastify();
    let startedCount = 0;
    app.register(scheduler).after(() =>
      app.scheduleJob({
        name: 'job',
        intervalMs: 1,
        run() {
          startedCount += 1;
          if (startedCount === runCount) {
            resolve({ app });
          }
          return run();
        },
      })
    );
    app.listen({ host: '127.0.0.1', port: 0 });
  });
}

async function countRowsAfterCleanup(t, elapsedMs) {
  const app = await createTestApp();
  t.after(() => app.close());
  await sendSync(await createTestUser(app), [createPeriodOperation('2026-03-01')]);
  await markSessionsDeleted(app, (await createTestUser(app)).id);
  await requestCode(app, createEmail());
  app.adapters.clock.advance(elapsedMs);

  await app.runJob('deleteExpiredRows');
  return Promise.all(EXPIRING_TABLES.map(async name => (await app.database(name)).length));
}

test('runs a job again after it fails', async t => {
  const run = t.mock.fn(() => Promise.reject(new Error('job failure')));

  const { app } = await startJob(run, 2);
  await app.close();

  assert.ok(run.mock.callCount() >= 2);
});

test('waits for a running job at shutdown', async () => {
  let isFinished = false;
  const { app } = await startJob(async () => {
    await delay(30);
    isFinished = true;
  }, 1);

  await app.close();

  assert.equal(isFinished, true);
});

test('keeps rows that have not expired', async t => {
  assert.deepEqual(await countRowsAfterCleanup(t, DAY_MS - 1), [1, 1, 1, 1, 1]);
});

test('deletes expired sessions, codes, counters and operation ids', async t => {
  assert.deepEqual(await countRowsAfterCleanup(t, 91 * DAY_MS), [0, 0, 0, 0, 0]);
});
