import { screen, waitFor } from '@testing-library/react-native';
import { launchProfile } from '../support/account.js';
import { press } from '../support/interactions.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

function expectServerSettings({ account }, expectedSettings) {
  return waitFor(async () => {
    const { changes } = await account.request('POST', '/v1/sync', { operations: [] });
    expect(changes.cycleSettings).toMatchObject([expectedSettings]);
  });
}

test.each([
  ['none', /^plan-none@ritu.test, Free plan$/],
  ['active', /^plan-active@ritu.test, Plus · renews \d+ \w+/],
])('shows the address and the status of plan %s', async (plan, name) => {
  await launchProfile(server, { email: `plan-${plan}@ritu.test`, plan });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test.each([
  ['Cycle length, 28 days', 'Increase cycle length', { avgCycleLength: 29 }],
  ['Period length, 5 days', 'Decrease period length', { avgPeriodLength: 4 }],
])('syncs a change to "%s"', async (rowName, buttonName, expectedSettings) => {
  const phone = await launchProfile(server);

  await press(rowName);
  await press(buttonName);

  await expectServerSettings(phone, expectedSettings);
});

test('says when logged cycles override the cycle length', async () => {
  await launchProfile(server, {
    now: '2026-03-11T09:00:00Z',
    periodDates: ['2026-01-30', '2026-03-01'],
  });

  expect(screen.getByText(/^Your logged cycles average 30 days/)).toBeOnTheScreen();
});

test('syncs a pause', async () => {
  const phone = await launchProfile(server);

  await press('Pause tracking', 'switch');

  await expectServerSettings(phone, { isPaused: true });
});

test('keeps the chosen appearance after a restart', async () => {
  const phone = await launchProfile(server);
  await press('Appearance, System');
  await press('Dark', 'radio');

  await phone.restart();
  await press('Profile');

  expect(screen.getByRole('button', { name: 'Appearance, Dark' })).toBeOnTheScreen();
  expect(phone.adapters.appearance.scheme).toBe('dark');
});

test('changes the first day of the week', async () => {
  await launchProfile(server);

  await press('Week starts on, System');
  await press('Sunday', 'radio');

  expect(screen.getByRole('button', { name: 'Week starts on, Sunday' })).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])('with isEditor %s shows %i editor console row', async (isEditor, expectedCount) => {
  await launchProfile(server, { isEditor });

  expect(screen.queryAllByRole('button', { name: 'Editor console' })).toHaveLength(expectedCount);
});

test('marks the PDF export as locked on the free plan', async () => {
  await launchProfile(server);

  expect(screen.getByRole('button', { name: 'Export PDF, Plus, locked' })).toBeOnTheScreen();
});

test('shows the app version', async () => {
  const phone = await launchProfile(server);

  expect(screen.getByText(phone.adapters.config.appVersion)).toBeOnTheScreen();
});

test('credits the map data', async () => {
  await launchProfile(server);

  await press('Credits');

  expect(screen.getByText(/GeoNames.*CC BY/)).toBeOnTheScreen();
});
