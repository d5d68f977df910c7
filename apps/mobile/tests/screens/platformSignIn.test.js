import { screen } from '@testing-library/react-native';
import { seedCycleData } from '../support/apiServer.cjs';
import { press } from '../support/interactions.js';
import { createPhone, launchApp } from '../support/launchApp.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

async function launchWelcome(platformSignInOverrides) {
  const phone = createPhone(server);
  Object.assign(phone.adapters.platformSignIn, platformSignInOverrides);
  await launchApp(phone);
  return phone;
}

test.each([
  ['apple', 'Continue with Apple'],
  ['google', 'Continue with Google'],
])('signs in with %s to the account of its address', async (provider, buttonName) => {
  const email = `${provider}@ritu.test`;
  await seedCycleData(await server.createUser({ email }), { periodDates: [] });
  await launchWelcome({ provider });

  await press(buttonName);
  await press('Profile');

  expect(screen.getByText(email)).toBeOnTheScreen();
});

test('shows no error when the member cancels', async () => {
  await launchWelcome({ authorize: async () => null });

  await press('Continue with Apple');

  await screen.findByRole('button', { name: 'Continue with Apple', busy: false });
  expect(screen.queryByText(/did not work/)).toBeNull();
});

test.each([
  ['email_unverified', /Apple has not confirmed your e-mail address/],
  ['verification_failed', /Signing in with Apple did not work/],
])('explains the error %s', async (code, expectedText) => {
  await launchWelcome({
    authorize: () => Promise.reject(Object.assign(new Error(code), { code })),
  });

  await press('Continue with Apple');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('opens no browser while offline', async () => {
  const authorize = jest.fn();
  const phone = await launchWelcome({ authorize });
  await phone.setOnline(false);

  await press('Continue with Apple');

  expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
  expect(authorize).not.toHaveBeenCalled();
});
