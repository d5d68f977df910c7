import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App.js';
import { addDays, listDates } from '../../src/domain/dates.js';
import { createSessionStorage } from '../../src/services/sessionStorage.js';
import { seedCycleData } from './apiServer.cjs';
import { createDevice } from './device.js';

/** A simulated device whose changes reach a rendered app. Await `setOnline` and `setAppState`. */
export function createPhone(server, options) {
  const device = createDevice(server, options);
  const phone = {
    ...device,
    today: device.getToday(),
    setOnline: isOnline => act(async () => device.setOnline(isOnline)),
    setAppState: state => act(async () => device.setAppState(state)),
    stopApp: () => act(async () => screen.unmount()),
    async restart() {
      await phone.stopApp();
      await launchApp(phone);
    },
  };
  return phone;
}

export async function launchApp(phone) {
  render(<App adapters={phone.adapters} />);
  await act(async () => {});
}

/**
 * Launches the app for an onboarded member and waits until Today shows the server's data.
 * Without `periodDates`, a five-day period started ten days ago. An `account` that is already
 * onboarded keeps its data.
 */
export async function launchSignedIn(server, options = {}) {
  const phone = createPhone(server, options);
  const { periodDates = listDates(addDays(phone.today, -10), addDays(phone.today, -6)) } = options;

  phone.account = options.account ?? (await server.createUser(options));
  if (!phone.account.user.isOnboarded) {
    await seedCycleData(phone.account, { periodDates, cycleSettings: options.cycleSettings });
  }
  await createSessionStorage(phone.adapters).writeSession(phone.account);
  await options.beforeLaunch?.(phone);

  await launchApp(phone);
  await screen.findByText(/^(Today’s practice|Done today)$/);
  return phone;
}
