import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { postForm } from '../support/platformSignInFlow.js';
import { createEmail, receiveCode, submitCode } from '../support/signIn.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

let app;

before(async () => {
  app = await createTestApp();
});

after(() => app.close());

async function receiveDeletionCode(email) {
  await postForm(app, '/delete-account/code', { email });
  return /\d{6}/.exec(app.adapters.mailer.messages.at(-1).text)[0];
}

for (const name of ['privacy', 'terms']) {
  test(`/${name} shows every section that the app receives`, async () => {
    const { sections } = (await app.inject(`/v1/legal/${name}`)).json();

    const page = await app.inject(`/${name}`);

    assert.match(page.headers['content-type'], /^text\/html/);
    assert.deepEqual(
      [...page.body.matchAll(/<h2>(.*?)<\/h2>/g)].map(match => match[1]),
      sections.map(section => section.heading)
    );
  });
}

test('serves every file that the style sheet references, without a session', async () => {
  const styleSheet = await app.inject('/assets/pages.css');
  const fileNames = [...styleSheet.body.matchAll(/url\('(.+?)'\)/g)].map(match => match[1]);

  const responses = await Promise.all(fileNames.map(name => app.inject(`/assets/${name}`)));

  assert.deepEqual(new Set(responses.map(response => response.statusCode)), new Set([200]));
});

test('returns 404 for an unknown asset', async () => {
  assert.equal((await app.inject('/assets/missing.css')).statusCode, 404);
});

for (const [headers, expectedStatus] of [
  [{ range: 'bytes=999999-' }, 416],
  [{ 'if-match': '"other"' }, 412],
]) {
  test(`returns ${expectedStatus} for an asset request with ${JSON.stringify(headers)}`, async () => {
    const response = await app.inject({ url: '/assets/pages.css', headers });

    assert.deepEqual(
      [response.statusCode, response.json().code],
      [expectedStatus, 'invalid_request']
    );
  });
}

describe('deletion page', () => {
  test('deletes the account with the e-mailed code', async () => {
    const { email, request } = await createTestUser(app);
    const code = await receiveDeletionCode(email);

    const page = await postForm(app, '/delete-account', { email, code });

    assert.match(page.body, /Your account is deleted/);
    assert.equal((await request('GET', '/v1/me')).json().code, 'account_deleted');
  });

  test('says in the mail that the code deletes the account', async () => {
    await receiveDeletionCode(createEmail());

    assert.match(app.adapters.mailer.messages.at(-1).text, /remove your Ritu account/);
  });

  test('keeps the account and shows the form again after a wrong code', async () => {
    const { email, request } = await createTestUser(app);
    const wrongCode = (await receiveDeletionCode(email)) === '000000' ? '000001' : '000000';

    const page = await postForm(app, '/delete-account', { email, code: wrongCode });

    assert.match(page.body, /That code does not match/);
    assert.equal((await request('GET', '/v1/me')).statusCode, 200);
  });

  test('refuses a code that was mailed for signing in', async () => {
    const { email } = await createTestUser(app);
    const code = await receiveCode(app, email);

    assert.equal((await postForm(app, '/delete-account', { email, code })).statusCode, 400);
  });

  test('mails a code that opens no session', async () => {
    const { email } = await createTestUser(app);
    const code = await receiveDeletionCode(email);

    assert.equal((await submitCode(app, { email, code })).json().code, 'invalid_code');
  });

  test('answers known and unknown addresses alike before the code', async () => {
    const emails = [(await createTestUser(app)).email, createEmail()];

    const [knownPage, unknownPage] = await Promise.all(
      emails.map(async email => {
        const page = await postForm(app, '/delete-account/code', { email });
        return page.body.replaceAll(email, '');
      })
    );

    assert.equal(knownPage, unknownPage);
  });

  test('creates no account for an unknown address', async () => {
    const email = createEmail();
    const code = await receiveDeletionCode(email);

    const page = await postForm(app, '/delete-account', { email, code });

    assert.match(page.body, /No account uses this address/);
    assert.deepEqual(await app.database('users').where({ email }), []);
  });

  test('applies the resend cooldown', async () => {
    const email = createEmail();
    await receiveDeletionCode(email);

    assert.equal((await postForm(app, '/delete-account/code', { email })).statusCode, 429);
  });

  test('returns an invalid address as escaped text', async () => {
    const page = await postForm(app, '/delete-account/code', { email: '"><b>' });

    assert.equal(page.statusCode, 400);
    assert.match(page.body, /value="&quot;&gt;&lt;b&gt;"/);
  });
});
