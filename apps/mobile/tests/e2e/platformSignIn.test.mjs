import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startPreview } from './support/preview.mjs';

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview.stop());

test("the dev entry's platform sign-in creates an account and opens onboarding", async () => {
  const app = await preview.openApp({ account: null });

  await app.press('Continue with Apple');
  await app.findControl('Previous month').waitFor();

  const identities = await app.server.query('SELECT provider FROM identities');
  assert.deepEqual(identities, [{ provider: 'apple' }]);
});
