async function requestCode(app) {
  await app.enterText('E-mail', `${crypto.randomUUID().slice(0, 6)}@example.com`);
  await app.press('Send me a code');
}

export const scenarios = [
  { name: 'start-welcome', account: null, run: app => app.waitForText('Send me a code') },
  {
    name: 'start-welcome-offline',
    account: null,
    async run(app) {
      await app.waitForText('Send me a code');
      await app.setOnline(false);
      await requestCode(app);
      await app.waitForText("You're offline");
    },
  },
  {
    name: 'start-welcome-session-expired',
    beforeLoad: app => app.account.request('DELETE', '/v1/auth/sessions/current'),
    run: app => app.waitForText('Please sign in again'),
  },
  {
    name: 'start-code',
    account: null,
    async run(app) {
      await requestCode(app);
      await app.enterText('Six-digit code', '408');
    },
  },
  {
    name: 'start-code-wrong',
    account: null,
    async run(app) {
      await requestCode(app);
      await app.enterText('Six-digit code', '000000');
      await app.waitForText('That code does not match');
    },
  },
  {
    name: 'start-onboarding-date',
    account: { isOnboarded: false },
    run: app => app.press(/, today$/, 'radio'),
  },
  {
    name: 'start-onboarding-lengths',
    account: { isOnboarded: false },
    async run(app) {
      await app.press('Previous month');
      await app.press(/ 20 /, 'radio');
      await app.press('Continue');
    },
  },
];
