import { screen, waitFor } from '@testing-library/react-native';
import { press } from '../support/interactions.js';
import { launchSignedIn } from '../support/launchApp.js';
import {
  buyMonthlyPlan,
  findPaywall,
  pressLockedPractice,
  setServerPlan,
} from '../support/plus.js';
import { advancePlayback, overridePractice, startPractice } from '../support/practices.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

function failCatalogueRequests(phone) {
  phone.network.intercept((config, send) =>
    config.url === '/v1/practices' ? Promise.reject(new Error('Network Error')) : send(config)
  );
}

/** Buys Plus from a locked practice whose steps then fail to load, and restores the network. */
async function unlockPracticeWithoutSteps() {
  const phone = await launchSignedIn(server);
  await pressLockedPractice();
  failCatalogueRequests(phone);
  await buyMonthlyPlan();
  await screen.findByText("You're offline");
  await waitFor(() => expect(screen.getByRole('button', { name: 'Try again' })).not.toBeBusy());
  phone.network.intercept();
  return phone;
}

test('offers a retry when the steps of a newly unlocked practice did not load', async () => {
  await unlockPracticeWithoutSteps();

  await press('Try again');

  expect(await screen.findByRole('button', { name: 'Begin' })).toBeOnTheScreen();
});

describe('when Plus is refunded before the practice opens', () => {
  let phone;

  beforeEach(async () => {
    phone = await unlockPracticeWithoutSteps();
    await setServerPlan(server, phone, 'refunded');
    await press('Try again');
    await screen.findByText('This practice is part of Ritu Plus');
  });

  test('plays nothing', () => {
    expect(phone.adapters.audio.players).toEqual([]);
  });

  test('leads to the Paywall', async () => {
    await press('See Ritu Plus');

    expect(await findPaywall()).toBeOnTheScreen();
  });
});

test('says so when the practice has left the catalogue', async () => {
  const phone = await launchSignedIn(server);
  const title = await pressLockedPractice();
  overridePractice(phone, title, { id: 'another-practice' });
  await buyMonthlyPlan();

  expect(await screen.findByText('This practice is no longer here')).toBeOnTheScreen();
});

test('plays to the end a practice that is unpublished after it started', async () => {
  const phone = await launchSignedIn(server);
  await startPractice('Breathing', 'Open window');
  await server.query("UPDATE practices SET status = 'draft' WHERE title = 'Open window'");
  await phone.setOnline(false);
  await phone.setOnline(true);
  await waitFor(() =>
    expect(screen.queryByLabelText(/^Open window, /, { includeHiddenElements: true })).toBeNull()
  );

  await advancePlayback(phone, 180);

  expect(screen.getByText('Open window · 3 minutes')).toBeOnTheScreen();
});
