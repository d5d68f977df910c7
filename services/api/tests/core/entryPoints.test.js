import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import Fastify from 'fastify';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databaseAdmin.js';
import { registerDevRoutes } from '../../dev/devRoutes.js';
import { startMailInbox } from '../../dev/mailInbox.js';
import { sendRequest, startDevProcess, startProductionProcess } from '../support/serverProcess.js';
import { createTestDatabaseUrl } from '../support/testApp.js';

const DATABASE_URL = createTestDatabaseUrl();

let devServer;
before(async () => {
  devServer = await startDevProcess({ DATABASE_URL });
});
after(async () => {
  await devServer.stop();
  await dropDatabase(DATABASE_URL);
});

function requestCode(server, email) {
  return sendRequest(`${server.url}/v1/auth/codes`, { method: 'POST', body: { email } });
}

test('the dev entry signs a test login in through its inbox', async () => {
  const email = 'editor@ritu.test';
  await requestCode(devServer, email);
  const { body: messages } = await sendRequest(`${devServer.url}/dev/mail?to=${email}`);

  const { body: session } = await sendRequest(`${devServer.url}/v1/auth/sessions`, {
    method: 'POST',
    body: { email, code: /\d{6}/.exec(messages.at(-1).text)[0] },
  });

  assert.equal(session.user.isEditor, true);
});

test('the dev entry starts again on the same database', async t => {
  const secondServer = await startDevProcess({ DATABASE_URL });
  t.after(() => secondServer.stop());

  assert.equal((await sendRequest(`${secondServer.url}/health`)).status, 200);
});

test('the dev entry names the address, cause and variable when the login is refused', async () => {
  const refusedUrl = Object.assign(new URL(DATABASE_URL), {
    username: 'ritu_unknown_role',
    password: 'hidden-password',
  });

  const { message } = await startDevProcess({ DATABASE_URL: refusedUrl.href }).catch(
    error => error
  );

  assert.match(message, /^Cannot use PostgreSQL at .*ritu_unknown_role.*DATABASE_URL.*\n$/);
  assert.ok(message.includes(refusedUrl.host) && !message.includes('hidden-password'));
});

test('the dev entry gives one message when it cannot migrate the database', async t => {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  t.after(() => dropDatabase(databaseUrl));
  const environment = {
    DATABASE_URL: databaseUrl,
    PGOPTIONS: '-c default_transaction_read_only=on',
  };

  await assert.rejects(startDevProcess(environment), {
    message: /^Cannot use PostgreSQL at .*read-only.*DATABASE_URL.*\n$/,
  });
});

test('the dev routes refuse a caller that is not on loopback', async () => {
  const app = Fastify().setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => JSON.stringify);
  app.register(registerDevRoutes, { mailInbox: { messages: [] } });

  const response = await app.inject({ url: '/dev/mail', remoteAddress: '192.0.2.1' });

  assert.equal(response.statusCode, 403);
});

test('the production entry exits and names its missing settings', async () => {
  await assert.rejects(startProductionProcess({ DATABASE_URL, AUTH_SECRET: '', SMTP_URL: '' }), {
    exitCode: 1,
    message: 'Invalid configuration:\n  AUTH_SECRET is required\n  SMTP_URL is required\n',
  });
});

test('the production entry starts under a user id that has no name', async t => {
  const preloadSource = `import os from 'node:os';
    import { syncBuiltinESMExports } from 'node:module';
    os.userInfo = () => { throw new Error('uv_os_get_passwd returned ENOENT'); };
    syncBuiltinESMExports();`;
  const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(preloadSource)}`;

  const server = await startProductionProcess({ DATABASE_URL, USER: undefined, NODE_OPTIONS });
  t.after(() => server.stop());

  assert.equal((await sendRequest(`${server.url}/privacy`)).status, 200);
});

test('the production entry has no dev routes', async t => {
  const server = await startProductionProcess({ DATABASE_URL });
  t.after(() => server.stop());

  assert.equal((await sendRequest(`${server.url}/dev/mail`)).status, 404);
});

test('the production entry logs no e-mail address or query string', async t => {
  const inbox = await startMailInbox();
  t.after(() => inbox.close());
  const server = await startProductionProcess({ DATABASE_URL, SMTP_URL: inbox.smtpUrl });

  await requestCode(server, 'private@ritu.test');
  await sendRequest(`${server.url}/health?code=private`);
  await server.stop();

  assert.match(server.logLines.join(), /\/v1\/auth\/codes/);
  assert.doesNotMatch(server.logLines.join(), /private/);
});

test('the production entry finishes a request in progress on SIGTERM', async t => {
  let exitCode;
  const inbox = await startMailInbox({
    onMessage() {
      exitCode = server.stop('SIGTERM');
    },
  });
  t.after(() => inbox.close());
  const server = await startProductionProcess({ DATABASE_URL, SMTP_URL: inbox.smtpUrl });

  const { status } = await requestCode(server, 'member@ritu.test');

  assert.deepEqual([status, await exitCode], [202, 0]);
});
