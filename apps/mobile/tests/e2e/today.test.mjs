import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startPreview, WINDOW_SIZES } from './support/preview.mjs';

const LONGEST_HINT = 'A longer breath out may be all that this moment asks of you. '
  .repeat(3)
  .slice(0, 160);
const LONGEST_TITLE = 'An unhurried evening sequence for the hips and lower back';

let preview;
before(async () => {
  preview = await startPreview();
  await preview.server.query('UPDATE hints SET text = ?', [LONGEST_HINT]);
  await preview.server.query('UPDATE practices SET title = ?', [LONGEST_TITLE]);
});
after(() => preview.stop());

function measureScrollDistance() {
  const distances = [...document.querySelectorAll('div')]
    .filter(element => getComputedStyle(element).overflowY === 'auto')
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(...distances);
}

for (const size of Object.keys(WINDOW_SIZES)) {
  test(`Today does not scroll in the ${size} window with the longest text`, async () => {
    const app = await preview.openApp({ size, account: { cycleDay: 229 } });
    await app.waitForText(LONGEST_TITLE);
    await app.waitForText(LONGEST_HINT);

    assert.equal(await app.page.evaluate(measureScrollDistance), 0);
  });
}
