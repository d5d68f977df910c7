import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { startMailInbox } from '../../dev/mailInbox.js';
import { createSmtpMailer } from '../../src/adapters/smtpMailer.js';
import { renderCodeMail } from '../../src/content/codeMail.js';

const from = 'Ritu <hello@ritu.test>';
const mail = {
  to: 'member@ritu.test',
  ...renderCodeMail({ code: '012345', purpose: 'signIn', lifetimeMin: 10 }),
};

async function startRawServer(t, handleSocket) {
  const server = createServer(handleSocket).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close());
  return `smtp://127.0.0.1:${server.address().port}`;
}

test('delivers the code in the subject, the text and the HTML', async t => {
  const inbox = await startMailInbox();
  t.after(() => inbox.close());

  await createSmtpMailer({ smtpUrl: inbox.smtpUrl, from }).send(mail);

  const [{ to, subject, text, html }] = inbox.messages;
  assert.equal(to, 'member@ritu.test');
  [subject, text, html].forEach(part => assert.match(part, /012345/));
});

test('rejects when the server never answers', async t => {
  const smtpUrl = await startRawServer(t, socket => socket.resume());

  await assert.rejects(createSmtpMailer({ smtpUrl, from, timeoutMs: 50 }).send(mail), {
    code: 'ETIMEDOUT',
  });
});

test('rejects when the server refuses service', async t => {
  const smtpUrl = await startRawServer(t, socket => socket.end('554 No service\r\n'));

  await assert.rejects(createSmtpMailer({ smtpUrl, from }).send(mail), { responseCode: 554 });
});

test('refuses to log in to a server without TLS', async t => {
  const inbox = await startMailInbox();
  t.after(() => inbox.close());
  const smtpUrl = inbox.smtpUrl.replace('//', '//user:password@');

  await assert.rejects(createSmtpMailer({ smtpUrl, from }).send(mail), { code: 'ETLS' });
});
