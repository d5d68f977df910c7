import nodemailer from 'nodemailer';

const DEFAULT_TIMEOUT_MS = 8000;

/** @param {{ smtpUrl: string, from: string, timeoutMs?: number }} options */
export function createSmtpMailer({ smtpUrl, from, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    // Without this, a server that offers no STARTTLS would receive the password in plain text.
    requireTLS: new URL(smtpUrl).username !== '',
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async send({ to, subject, text, html }) {
      // The transport's timeouts apply to each step; this one bounds the whole exchange.
      let timer;
      const timeout = new Promise((resolve, reject) => {
        const error = new Error(`SMTP delivery exceeded ${timeoutMs} ms`);
        timer = setTimeout(reject, timeoutMs, Object.assign(error, { code: 'ETIMEDOUT' }));
      });
      try {
        await Promise.race([transport.sendMail({ from, to, subject, text, html }), timeout]);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
