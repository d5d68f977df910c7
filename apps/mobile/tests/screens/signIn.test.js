import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { enterText, press, signInWithCode } from '../support/interactions.js';
import { createPhone, launchApp } from '../support/launchApp.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();
const ONBOARDING_TITLE = 'When did your last period start?';
let phone;
let email;

beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  phone = createPhone(server);
  await launchApp(phone);
});

async function requestCode() {
  await enterText('E-mail', email);
  await press('Send me a code');
  await screen.findByText('Check your e-mail');
  return server.readSignInCode(email);
}

const findMails = () => server.request('GET', `/dev/mail?to=${email}`);

test('opens Onboarding after the first sign-in', async () => {
  await signInWithCode(server, email);

  expect(await screen.findByText(ONBOARDING_TITLE)).toBeOnTheScreen();
});

test('accepts a pasted code with a space', async () => {
  const code = await requestCode();

  await enterText('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText(ONBOARDING_TITLE)).toBeOnTheScreen();
});

test.each(['', 'name', 'name@', 'two words@example.com'])(
  'explains that %j is not an address',
  async text => {
    await enterText('E-mail', text);
    await press('Send me a code');

    expect(await screen.findByText('Enter an address like you@example.com.')).toBeOnTheScreen();
  }
);

test('says that a wrong code does not match', async () => {
  const code = await requestCode();

  await enterText('Six-digit code', code === '000000' ? '000001' : '000000');

  expect(await screen.findByText(/That code does not match/)).toBeOnTheScreen();
});

test('says that an expired code has expired', async () => {
  const code = await requestCode();
  await server.query("UPDATE sign_in_codes SET expires_at = now() - interval '1 second'");

  await enterText('Six-digit code', code);

  expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen();
});

test('names the delay when sending is rate limited', async () => {
  await server.request('POST', '/v1/auth/codes', { email });

  await enterText('E-mail', email);
  await press('Send me a code');

  expect(await screen.findByText(/You can try again in \d+ seconds/)).toBeOnTheScreen();
});

test('keeps a code that was entered offline for another attempt', async () => {
  const code = await requestCode();
  await phone.setOnline(false);
  await enterText('Six-digit code', code);
  await screen.findByText(/You're offline/);

  await phone.setOnline(true);
  await press('Continue');

  expect(await screen.findByText(ONBOARDING_TITLE)).toBeOnTheScreen();
});

test('offers a new code only after the countdown', async () => {
  await requestCode();
  expect(screen.getByText(/You can ask for a new code in \d+ s/)).toBeOnTheScreen();

  phone.setTime(new Date(Date.now() + 61_000).toISOString());

  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

test('returns to code entry without a second mail within the cooldown', async () => {
  await requestCode();

  await press('Back');
  await press('Send me a code');

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  expect(await findMails()).toHaveLength(1);
});

test('requests one code when the keyboard submits during a request', async () => {
  phone.network.intercept(() => new Promise(() => {}));
  await enterText('E-mail', email);
  await press('Send me a code');

  await act(async () => fireEvent(screen.getByLabelText('E-mail'), 'submitEditing'));

  expect(phone.network.requests).toHaveLength(1);
});

test('stays signed in after a restart', async () => {
  await signInWithCode(server, email);
  await screen.findByText(ONBOARDING_TITLE);

  await phone.restart();

  expect(await screen.findByText(ONBOARDING_TITLE)).toBeOnTheScreen();
});

test('discards a token that the keychain kept through a reinstall', async () => {
  await signInWithCode(server, email);
  await screen.findByText(ONBOARDING_TITLE);

  await phone.stopApp();
  phone.adapters.storage.values.clear();
  await launchApp(phone);

  expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
  expect(await phone.adapters.secureStorage.getItem('ritu.sessionToken')).toBeNull();
});
