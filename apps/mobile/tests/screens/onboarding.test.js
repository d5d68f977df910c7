import { screen, waitFor } from '@testing-library/react-native';
import { Text } from '../../src/components/Text.js';
import { createSessionStorage } from '../../src/services/sessionStorage.js';
import { seedCycleData } from '../support/apiServer.cjs';
import { press, signInWithCode } from '../support/interactions.js';
import { createPhone, launchApp } from '../support/launchApp.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();
const now = '2026-03-11T09:00:00Z';

async function launchOnboarding() {
  const phone = createPhone(server, { now });
  phone.account = await server.createUser();
  await createSessionStorage(phone.adapters).writeSession(phone.account);
  await launchApp(phone);
  await screen.findByText('When did your last period start?');
  return phone;
}

async function chooseStartDate(dateLabel) {
  await press(dateLabel, 'radio');
  await press('Continue');
}

async function pressRepeatedly(name, count) {
  for (let index = 0; index < count; index += 1) await press(name);
}

test('requires a start date', async () => {
  await launchOnboarding();

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('does not offer a date after today', async () => {
  await launchOnboarding();

  expect(screen.getByRole('radio', { name: /11 March/ })).toBeEnabled();
  expect(screen.getByRole('radio', { name: /12 March/ })).toBeDisabled();
});

test('does not offer a date more than 90 days ago', async () => {
  await launchOnboarding();

  await pressRepeatedly('Previous month', 3);

  expect(screen.getByRole('radio', { name: /11 December/ })).toBeEnabled();
  expect(screen.getByRole('radio', { name: /10 December/ })).toBeDisabled();
});

test.each([
  ['Decrease cycle length', 7, '21'],
  ['Increase cycle length', 17, '45'],
  ['Decrease period length', 3, '2'],
  ['Increase period length', 5, '10'],
])('"%s" stops after %i presses at %s', async (name, pressCount, expectedValue) => {
  await launchOnboarding();
  await chooseStartDate(/ 1 March/);

  await pressRepeatedly(name, pressCount);

  expect(screen.getByText(expectedValue)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('says which dates it will log, up to today', async () => {
  await launchOnboarding();

  await chooseStartDate(/ 9 March/);

  expect(screen.getByText(/We will log 9 March to 11 March as period days/)).toBeOnTheScreen();
});

test('says that Ritu is not a medical tool', async () => {
  await launchOnboarding();

  await chooseStartDate(/ 9 March/);

  expect(screen.getByText(/It is not a medical tool/)).toBeOnTheScreen();
});

test('stores its completion on the server', async () => {
  const { account } = await launchOnboarding();
  await chooseStartDate(/ 1 March/);

  await press('Begin');

  await waitFor(async () =>
    expect((await account.request('GET', '/v1/me')).isOnboarded).toBe(true)
  );
});

test('is skipped on a second phone', async () => {
  const account = await server.createUser();
  await seedCycleData(account, { periodDates: ['2026-03-01'] });
  await launchApp(createPhone(server, { now }));

  await signInWithCode(server, account.user.email);

  expect(await screen.findByText('Day 11 · Follicular')).toBeOnTheScreen();
});

test('draws the chosen date in a circle of a fixed size', async () => {
  await launchOnboarding();

  const circle = screen.getByRole('radio', { name: / 9 March/ }).findByType(Text).parent;

  // Yoga derives an aspect ratio's height before it applies maxWidth, which makes an oval.
  expect(circle).toHaveStyle({ width: 40, height: 40 });
});

test('revokes the session on going back to Welcome', async () => {
  const { account } = await launchOnboarding();

  await press('Back');

  await screen.findByText('Send me a code');
  expect(await server.query('SELECT 1 FROM sessions WHERE user_id = ?', [account.user.id])).toEqual(
    []
  );
});

test('leaves Import for Today when another phone completes it', async () => {
  const phone = await launchOnboarding();
  await press('Import from another app');
  await seedCycleData(phone.account, { periodDates: ['2026-03-01'] });

  await phone.setAppState('active');

  expect(await screen.findByText('Day 11 · Follicular')).toBeOnTheScreen();
});

test('returns to Welcome when the account is deleted elsewhere', async () => {
  const phone = await launchOnboarding();
  await phone.account.request('DELETE', '/v1/me');

  await phone.setAppState('active');

  expect(await screen.findByText(/have been deleted/)).toBeOnTheScreen();
});
