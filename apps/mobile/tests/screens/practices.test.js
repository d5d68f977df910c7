import { screen, waitFor } from '@testing-library/react-native';
import { openTab, press } from '../support/interactions.js';
import { launchSignedIn } from '../support/launchApp.js';
import { advancePlayback, fetchSyncedRecords, startPractice } from '../support/practices.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

const ROW_NAME = / · \d+ min · /;

async function openLibrary(options) {
  const phone = await launchSignedIn(server, options);
  await openTab('Practices');
  return phone;
}

function listRowLabels() {
  return screen.getAllByRole('button', { name: ROW_NAME }).map(row => row.props.accessibilityLabel);
}

async function showMenstrualBreathing() {
  await press('Breathing', 'tab');
  await press('Menstrual', 'radio');
}

test('defaults to the current phase', async () => {
  await openLibrary();

  expect(screen.getByRole('radio', { name: 'Follicular · now' })).toBeChecked();
});

test('defaults to all phases while tracking is paused', async () => {
  await openLibrary({ cycleSettings: { isPaused: true } });

  expect(screen.getByRole('radio', { name: 'All phases' })).toBeChecked();
});

test('filters by type', async () => {
  await openLibrary();
  await press('Meditation', 'tab');

  expect(listRowLabels().filter(label => !label.includes('Meditation · '))).toEqual([]);
});

test('filters by phase', async () => {
  await openLibrary();
  await showMenstrualBreathing();

  expect(screen.getByText('Warm hands')).toBeOnTheScreen();
  expect(screen.queryByText('Open window')).toBeNull();
});

test('opens the Paywall from a locked practice', async () => {
  await openLibrary();
  await showMenstrualBreathing();
  await press(/^Low tide, .*locked/);

  expect(await screen.findByText('More room to go deeper.')).toBeOnTheScreen();
});

test('opens a premium practice for a Plus member', async () => {
  await openLibrary({ plan: 'active' });
  await showMenstrualBreathing();
  await press(/^Low tide, /);

  expect(await screen.findByRole('button', { name: 'Begin' })).toBeOnTheScreen();
});

test('syncs a favourite', async () => {
  const phone = await openLibrary();
  await press('Favourite: Open window', 'checkbox');

  await waitFor(async () =>
    expect(await fetchSyncedRecords(phone, 'favourites')).toMatchObject([{ isFavourite: true }])
  );
});

test('lists favourites of every phase', async () => {
  await openLibrary();
  await showMenstrualBreathing();
  await press('Favourite: Warm hands', 'checkbox');
  await press('Follicular · now', 'radio');
  await press('Favourites only', 'switch');

  expect(listRowLabels()).toEqual([expect.stringMatching(/^Warm hands, /)]);
});

test('explains how to add a favourite when there is none', async () => {
  await openLibrary();
  await press('Favourites only', 'switch');

  expect(screen.getByText(/Tap the heart on a practice/)).toBeOnTheScreen();
});

test('marks a completed practice as done', async () => {
  const phone = await launchSignedIn(server);
  await startPractice('Breathing', 'Open window');
  await advancePlayback(phone, 180);
  await press('Not now');

  expect(await screen.findByRole('button', { name: /^Open window, .*done$/ })).toBeOnTheScreen();
});

test('lists the cached practices after an offline restart', async () => {
  const phone = await launchSignedIn(server);
  await phone.setOnline(false);
  await phone.restart();
  await openTab('Practices');

  expect(await screen.findByText('Open window')).toBeOnTheScreen();
});
