import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

async function parseMessage(stream, envelope) {
  const { subject, text, html } = await PostalMime.parse(await buffer(stream));
  return { to: envelope.rcptTo.map(({ address }) => address).join(', '), subject, text, html };
}

/** Starts an SMTP receiver on a free loopback port. `messages` is ordered oldest first. */
export async function startMailInbox({ onMessage } = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      parseMessage(stream, session.envelope).then(message => {
        messages.push(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  // A sender that drops its connection is reported as an error of the whole server.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    messages,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
