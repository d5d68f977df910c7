import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { addDays } from '../../src/domain/dates.js';
import { getFormatters } from '../../src/domain/formatters.js';
import { startPreview } from './support/preview.mjs';

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview.stop());

test('a newcomer signs in, onboards and sees Day 11 · Follicular', async () => {
  const app = await preview.openApp({ account: null });
  const startDate = addDays(app.today, -10);

  await app.enterText('E-mail', 'newcomer@example.com');
  await app.press('Send me a code');
  await app.waitForText('Check your e-mail');
  await app.enterText('Six-digit code', await app.server.readSignInCode('newcomer@example.com'));
  if (startDate.slice(0, 7) !== app.today.slice(0, 7)) await app.press('Previous month');
  await app.press(getFormatters('en-GB').formatWeekdayDate(startDate), 'radio');
  await app.press('Continue');
  await app.press('Begin');

  assert.equal(await app.findControl(/^Day /, 'heading').innerText(), 'Day 11 · Follicular');
});
