import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startPreview } from './support/preview.mjs';

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview.stop());

test('a swipe that starts on a day changes the month and opens no day sheet', async () => {
  const app = await preview.openApp();
  await app.waitForText('Today’s practice');
  await app.openTab('Calendar');
  const { x, y } = await app.findControl(/, today/).boundingBox();
  const swipeDistance = x > 200 ? -150 : 150;

  await app.page.mouse.move(x + 20, y + 20);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 20 + swipeDistance, y + 20, { steps: 10 });
  await app.page.mouse.up();

  await app.findControl('Back to today').waitFor();
  assert.equal(await app.page.getByRole('dialog').count(), 0);
  await app.close();
});
