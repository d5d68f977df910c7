import { randomUUID } from 'node:crypto';

export function createEmail() {
  return `${randomUUID()}@ritu.test`;
}

export function requestCode(app, email) {
  return app.inject({ method: 'POST', url: '/v1/auth/codes', payload: { email } });
}

/** Requests a code and resolves with it, as read from the mail. */
export async function receiveCode(app, email) {
  await requestCode(app, email);
  return /\d{6}/.exec(app.adapters.mailer.messages.at(-1).text)[0];
}

export function submitCode(app, { email, code, remoteAddress }) {
  return app.inject({
    method: 'POST',
    url: '/v1/auth/sessions',
    payload: { email, code },
    remoteAddress,
  });
}

export async function submitWrongCodes(app, { email, code, count, remoteAddress }) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({ length: count }, () => submitCode(app, { email, code: wrongCode, remoteAddress }))
  );
}
