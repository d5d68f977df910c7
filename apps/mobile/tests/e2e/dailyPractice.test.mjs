import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import {
  finishPractice,
  openPractice,
  overridePractice,
  waitForPosition,
} from './support/practices.mjs';
import { startPreview } from './support/preview.mjs';

// Nine seconds long, so it serves as a recording that plays to its end within a test.
const BELL_PATH = fileURLToPath(new URL('../../assets/sounds/bell.m4a', import.meta.url));

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview.stop());

function waitForSessionSync({ page }) {
  return page.waitForResponse(
    response => response.request().postData()?.includes('practiceSession') ?? false
  );
}

async function readSessions({ account }) {
  const { changes } = await account.request('POST', '/v1/sync', { operations: [] });
  return changes.practiceSessions.map(({ completed, localDate }) => ({ completed, localDate }));
}

test('a member completes the practice of the day', async () => {
  const app = await preview.openApp();

  await app.press(/^Today’s practice: /);
  await app.press('Begin');
  await waitForPosition(app, 2);
  await Promise.all([waitForSessionSync(app), finishPractice(app)]);
  await app.press('Not now');
  await app.waitForText('Done today');

  assert.deepEqual(await readSessions(app), [{ completed: true, localDate: app.today }]);
});

test('a recording sets the length of the practice and completes it', async () => {
  const app = await preview.openApp({
    async beforeLoad(loadingApp) {
      const audioUrl = `${loadingApp.server.url}/recording.m4a`;
      await overridePractice(loadingApp, 'New eyes', { audioUrl });
      await loadingApp.page.route(audioUrl, route => route.fulfill({ path: BELL_PATH }));
    },
  });

  await openPractice(app, 'Meditation', 'New eyes');
  await app.press('Begin');
  await waitForPosition(app, 2);
  await Promise.all([waitForSessionSync(app), app.waitForText('How do you feel?')]);

  assert.deepEqual(await readSessions(app), [{ completed: true, localDate: app.today }]);
});
