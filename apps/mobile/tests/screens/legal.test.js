import { screen } from '@testing-library/react-native';
import { press } from '../support/interactions.js';
import { createPhone, launchApp } from '../support/launchApp.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

async function openPrivacySignedOut({ isOnline }) {
  const phone = createPhone(server);
  await launchApp(phone);
  await phone.setOnline(isOnline);
  await press(/Privacy$/, 'link');
  return phone;
}

test('the privacy note reads offline and signed out', async () => {
  await openPrivacySignedOut({ isOnline: false });

  for (const name of [
    'What our server holds',
    'Your journal stays on your phone',
    'Your data is never sold',
  ]) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

test.each([
  ['Full privacy policy', 'privacy'],
  ['Terms of use', 'terms'],
])("%s shows the server's text", async (rowName, documentName) => {
  const { introduction } = await server.request('GET', `/v1/legal/${documentName}`);
  await openPrivacySignedOut({ isOnline: true });

  await press(rowName);

  expect(await screen.findByText(introduction)).toBeOnTheScreen();
});

test('the terms load on a retry after being offline', async () => {
  const phone = await openPrivacySignedOut({ isOnline: false });
  await press('Terms of use');
  await screen.findByText("You're offline");
  await phone.setOnline(true);

  await press('Try again');

  expect(await screen.findByRole('heading', { name: 'Ritu Plus' })).toBeOnTheScreen();
});
