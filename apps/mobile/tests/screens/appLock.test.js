import { screen } from '@testing-library/react-native';
import { MAX_INACTIVE_MS } from '../../src/hooks/useAppLock.js';
import { launchProfile } from '../support/account.js';
import { press } from '../support/interactions.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();
const queryLockSwitch = () => screen.queryByRole('switch', { name: 'Lock the app' });

/** Turns the lock on, then makes the phone refuse each later prompt. */
async function launchWithLock() {
  const phone = await launchProfile(server);
  await press('Lock the app', 'switch');
  phone.adapters.localAuthentication.configure({ isAccepted: false });
  return phone;
}

async function leaveAndReturn(phone) {
  await phone.setAppState('background');
  await phone.setAppState('active');
}

test('never locks while the lock is off', async () => {
  const phone = await launchProfile(server);
  phone.adapters.localAuthentication.configure({ isAccepted: false });

  await leaveAndReturn(phone);

  expect(queryLockSwitch()).toBeOnTheScreen();
});

test('stays off when the first prompt fails', async () => {
  const phone = await launchProfile(server);
  phone.adapters.localAuthentication.configure({ isAccepted: false });

  await press('Lock the app', 'switch');

  expect(queryLockSwitch()).not.toBeChecked();
});

test('explains that the lock needs a passcode on the phone', async () => {
  const phone = await launchProfile(server);
  phone.adapters.localAuthentication.configure({ isAvailable: false });

  await press('Lock the app', 'switch');

  expect(screen.getByText(/Set a passcode on your phone first/)).toBeOnTheScreen();
});

test('hides the app at launch', async () => {
  const phone = await launchWithLock();

  await phone.restart();

  expect(await screen.findByText('Ritu is locked')).toBeOnTheScreen();
  expect(screen.queryByText(/^Day 11/)).toBeNull();
});

test('hides an open sheet after leaving the app', async () => {
  const phone = await launchWithLock();
  await press(/^Cycle length/);

  await leaveAndReturn(phone);

  expect(screen.queryByRole('button', { name: 'Increase cycle length' })).toBeNull();
});

test('returns to the same screen after unlocking', async () => {
  const phone = await launchWithLock();
  await leaveAndReturn(phone);
  phone.adapters.localAuthentication.configure({ isAccepted: true });

  await press('Unlock');

  expect(queryLockSwitch()).toBeChecked();
});

test('covers the app in the app switcher', async () => {
  const phone = await launchWithLock();

  await phone.setAppState('inactive');

  expect(queryLockSwitch()).toBeNull();
});

test('does not lock after a short inactive period', async () => {
  const phone = await launchWithLock();
  await phone.setAppState('inactive');

  await phone.setAppState('active');

  expect(queryLockSwitch()).toBeOnTheScreen();
});

test('locks after an inactive period over MAX_INACTIVE_MS', async () => {
  const phone = await launchWithLock();
  await phone.setAppState('inactive');

  phone.setTime(new Date(phone.adapters.clock.now() + 2 * MAX_INACTIVE_MS).toISOString());
  await phone.setAppState('active');

  expect(screen.getByText('Ritu is locked')).toBeOnTheScreen();
});

test('applies the native cover only while the lock is on', async () => {
  const { adapters } = await launchWithLock();
  expect(adapters.appSwitcherCover.isEnabled()).toBe(true);

  await press('Lock the app', 'switch');

  expect(adapters.appSwitcherCover.isEnabled()).toBe(false);
});

test('prompts once when the prompt itself sends the app to the background', async () => {
  const phone = await launchWithLock();
  let resolvePrompt;
  const authenticate = jest
    .spyOn(phone.adapters.localAuthentication, 'authenticate')
    .mockImplementation(() => new Promise(resolve => (resolvePrompt = resolve)));
  await leaveAndReturn(phone);

  await phone.setAppState('background');
  resolvePrompt(true);
  await phone.setAppState('active');

  expect(authenticate).toHaveBeenCalledTimes(1);
  expect(queryLockSwitch()).toBeOnTheScreen();
});

test("opens when the phone's passcode has been removed", async () => {
  const phone = await launchWithLock();
  phone.adapters.localAuthentication.configure({ isAvailable: false });

  await leaveAndReturn(phone);

  expect(queryLockSwitch()).toBeOnTheScreen();
});
