import { addDays } from '../../../src/domain/dates.js';

const LONG_EMAIL_DOMAIN = 'a-very-long-subdomain-for-wrapping.example.com';

/** A scenario that opens Profile, presses `buttonNames` in order and then calls `finish`. */
function createScenario(name, buttonNames, { finish, ...options } = {}) {
  return {
    name: `profile-${name}`,
    ...options,
    async run(app) {
      await app.waitForText('Today’s practice');
      for (const buttonName of ['Profile', ...buttonNames]) await app.press(buttonName);
      await finish?.(app);
    },
  };
}

async function enableReminders(app) {
  await app.press(/^Daily practice/, 'switch');
  await app.press('Before my period', 'switch');
}

function setVisibility(app, visibilityState) {
  return app.page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export const scenarios = [
  createScenario('plus', [], { account: { plan: 'active' } }),
  createScenario('editor-long-text', [], {
    account: {
      isEditor: true,
      get email() {
        return `${crypto.randomUUID()}@${LONG_EMAIL_DOMAIN}`;
      },
      periodDates: today => [addDays(today, -40), addDays(today, -10)],
    },
    finish: enableReminders,
  }),
  createScenario('end', [], {
    finish: app => app.findControl('Delete account').scrollIntoViewIfNeeded(),
  }),
  createScenario('notifications-denied', [], {
    async finish(app) {
      await app.page.evaluate(() =>
        globalThis.preview.adapters.notifications.setPermission('denied')
      );
      await setVisibility(app, 'visible');
      await app.findControl(/off in system settings/, 'link').scrollIntoViewIfNeeded();
    },
  }),
  createScenario('reminder-time', [], {
    async finish(app) {
      await enableReminders(app);
      await app.press('Change the time');
    },
  }),
  createScenario('cycle-length', [/^Cycle length/]),
  createScenario('appearance', [/^Appearance/]),
  createScenario('sign-out', ['Sign out']),
  createScenario('sign-out-unsynced', [], {
    async finish(app) {
      await app.setOnline(false);
      await app.press('Pause tracking', 'switch');
      await app.press('Sign out');
    },
  }),
  createScenario('delete', ['Delete account'], { account: { plan: 'active' } }),
  createScenario('delete-offline', ['Delete account'], {
    async finish(app) {
      await app.setOnline(false);
      await app.enterText('Type DELETE to confirm', 'DELETE');
      await app.press('Delete my account');
      await app.waitForText("You're offline");
    },
  }),
  createScenario('locked', [], {
    async finish(app) {
      await app.press('Lock the app', 'switch');
      await setVisibility(app, 'hidden');
      await app.waitForText('Ritu is locked');
    },
  }),
  createScenario('privacy', ['Privacy']),
  createScenario('privacy-policy', ['Privacy', 'Full privacy policy'], {
    finish: app => app.waitForText('Updated'),
  }),
  createScenario('terms', ['Terms of use'], { finish: app => app.waitForText('Updated') }),
  createScenario('terms-loading', ['Terms of use'], {
    beforeLoad: app => app.page.route('**/v1/legal/*', () => {}),
  }),
  createScenario('terms-offline', ['Terms of use'], {
    beforeLoad: app => app.page.route('**/v1/legal/*', route => route.abort()),
    finish: app => app.waitForText("You're offline"),
  }),
  createScenario('credits', ['Credits']),
  {
    name: 'platform-sign-in-offline',
    account: null,
    async run(app) {
      await app.findControl('Continue with Apple').waitFor();
      await app.setOnline(false);
      await app.press('Continue with Apple');
      await app.waitForText("You're offline");
    },
  },
];
