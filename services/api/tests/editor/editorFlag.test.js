import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createTestApp, createTestUser } from '../support/testApp.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/setEditorFlag.js', import.meta.url));

let app;

before(async () => {
  app = await createTestApp();
});
after(() => app.close());

function runCommand(...commandArguments) {
  const env = { ...process.env, DATABASE_URL: app.config.database.url };
  return promisify(execFile)(process.execPath, [SCRIPT_PATH, ...commandArguments], { env });
}

test('grant opens the editor routes to an existing session', async () => {
  const user = await createTestUser(app);
  await runCommand('grant', user.email.toUpperCase());
  assert.equal((await user.request('GET', '/v1/editor/hints')).statusCode, 200);
});

test('revoke closes the editor routes to an existing session', async () => {
  const user = await createTestUser(app, { isEditor: true });
  await runCommand('revoke', user.email);
  assert.equal((await user.request('GET', '/v1/editor/hints')).statusCode, 403);
});

test('exits with 1 for an address that has no account', async () => {
  await assert.rejects(runCommand('grant', 'unknown@ritu.test'), { code: 1, stderr: /No account/ });
});

test('prints the usage for an unknown action', async () => {
  await assert.rejects(runCommand('promote', 'member@ritu.test'), { code: 1, stderr: /^Usage/ });
});
