import { screen, waitFor } from '@testing-library/react-native';
import { createFakeNotifications } from '../../dev/fakes/notifications.js';
import { listDates } from '../../src/domain/dates.js';
import { findWelcome, launchProfile, signOut } from '../support/account.js';
import { enterText, press } from '../support/interactions.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

function launchWithNotifications(notificationOptions) {
  return launchProfile(server, {
    now: '2026-03-25T12:00:00Z',
    periodDates: listDates('2026-03-01', '2026-03-05'),
    beforeLaunch(phone) {
      phone.adapters.notifications = createFakeNotifications(notificationOptions);
    },
  });
}

function expectTriggers({ adapters }, expectedTriggers) {
  return waitFor(() => {
    const triggers = adapters.notifications.listReminders().map(reminder => reminder.trigger);
    expect(triggers).toEqual(expectedTriggers);
  });
}

function createDateTrigger(instant) {
  return { type: 'date', timestampMs: Date.parse(instant) };
}

async function launchWithPeriodReminder() {
  const phone = await launchWithNotifications();
  await press('Before my period', 'switch');
  await expectTriggers(phone, [createDateTrigger('2026-03-27T09:00:00Z')]);
  return phone;
}

test('schedules nothing until the member opts in', async () => {
  const phone = await launchWithNotifications({ permission: 'granted' });

  await expectTriggers(phone, []);
});

test('keeps one daily reminder, at the chosen time', async () => {
  const phone = await launchWithNotifications();
  await press(/^Daily practice/, 'switch');

  await press('Change the time');
  await enterText('Time as HH:mm', '19:30');
  await press('Done');

  await expectTriggers(phone, [{ type: 'daily', hour: 19, minute: 30 }]);
});

describe('the period reminder', () => {
  test('moves after a new period is logged', async () => {
    const phone = await launchWithPeriodReminder();

    await press('Back');
    await press('Log period');

    await expectTriggers(phone, [createDateTrigger('2026-04-16T09:00:00Z')]);
  });

  test('moves with the cycle length', async () => {
    const phone = await launchWithPeriodReminder();

    await press(/^Cycle length/);
    await press('Increase cycle length');

    await expectTriggers(phone, [createDateTrigger('2026-03-28T09:00:00Z')]);
  });

  test('moves to the local morning after travel', async () => {
    const phone = await launchWithPeriodReminder();

    phone.setTimeZone('Asia/Tokyo');
    await phone.setAppState('active');

    await expectTriggers(phone, [createDateTrigger('2026-03-27T00:00:00Z')]);
  });

  test.each([/^Pause tracking/, /^Before my period/])('is cancelled by %s', async name => {
    const phone = await launchWithPeriodReminder();

    await press(name, 'switch');

    await expectTriggers(phone, []);
  });

  test('is cancelled at sign-out', async () => {
    const phone = await launchWithPeriodReminder();

    await signOut();

    await expectTriggers(phone, []);
  });

  test('is cancelled when the app returns to the foreground during sign-out', async () => {
    const phone = await launchWithPeriodReminder();
    let allowRevocation;
    const revocationAllowed = new Promise(resolve => (allowRevocation = resolve));
    phone.network.intercept(async (config, send) => {
      if (config.url === '/v1/auth/sessions/current') await revocationAllowed;
      return send(config);
    });
    await press('Sign out');
    await press('Sign out');

    await phone.setAppState('active');
    allowRevocation();

    await findWelcome();
    await expectTriggers(phone, []);
  });
});

describe('without the permission', () => {
  test('a refused prompt leaves the switch off and explains why', async () => {
    await launchWithNotifications({ promptResult: 'denied' });

    await press('Before my period', 'switch');

    expect(screen.getByRole('switch', { name: 'Before my period' })).not.toBeChecked();
    expect(screen.getByText(/off in system settings/)).toBeOnTheScreen();
  });

  test('the note links to system settings', async () => {
    const phone = await launchWithNotifications({ permission: 'denied' });

    await press(/off in system settings/, 'link');

    expect(phone.adapters.linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the note goes once the permission is granted there', async () => {
    const phone = await launchWithNotifications({ permission: 'denied' });

    phone.adapters.notifications.setPermission('granted');
    await phone.setAppState('active');

    expect(screen.queryByText(/off in system settings/)).toBeNull();
  });
});

describe('event updates', () => {
  test('turning them off is saved on the server', async () => {
    const { account } = await launchWithNotifications({ permission: 'granted' });

    await press('Event updates', 'switch');

    await waitFor(async () => {
      expect(await account.request('GET', '/v1/me')).toMatchObject({ wantsEventUpdates: false });
    });
  });

  test('a change made offline is reported and undone', async () => {
    const phone = await launchWithNotifications({ permission: 'granted' });
    await phone.setOnline(false);

    await press('Event updates', 'switch');

    expect(await screen.findByText(/event updates did not change/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Event updates' })).toBeChecked();
  });
});
