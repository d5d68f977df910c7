import { screen } from '@testing-library/react-native';
import { createPeriodHistory } from '../../bench/periodHistory.js';
import { formatPeriodCsv } from '../../src/domain/periodCsv.js';
import { launchOnDate, readServerDays, waitForServerDates } from '../support/calendar.js';
import { press, signInWithCode } from '../support/interactions.js';
import { createPhone, launchApp } from '../support/launchApp.js';
import { readImportFixture, stagePickedFile } from '../support/periodFiles.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();
const CLUE_FILE = { name: 'measurements.json', text: readImportFixture('clue-measurements.json') };
const CLUE_DATES = ['2026-03-01', '2026-03-02', '2026-03-03', '2026-03-29'];

async function launchImport(periodDates = ['2026-03-01']) {
  const phone = await launchOnDate(server, '2026-04-10', { periodDates });
  await press('Profile');
  await press(/^Import or download/);
  await press(/^Import period days/);
  return phone;
}

async function chooseFile(phone, file) {
  await stagePickedFile(phone.adapters, file);
  await press('Choose a file');
}

test('previews a file without writing anything', async () => {
  const phone = await launchImport();

  await chooseFile(phone, CLUE_FILE);

  expect(await screen.findByText('4 days in 2 periods')).toBeOnTheScreen();
  expect(screen.getByLabelText('New to Ritu, 3 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Already logged, 1 day')).toBeOnTheScreen();
  expect(screen.getByLabelText('Skipped: spotting, 1 day')).toBeOnTheScreen();
  expect(screen.getByLabelText('Skipped: in the future, 1 day')).toBeOnTheScreen();
  await waitForServerDates(server, phone.account, ['2026-03-01']);
});

test('adds the new days and leaves a logged day as it was', async () => {
  const phone = await launchImport();
  await chooseFile(phone, CLUE_FILE);

  await press('Add 3 days');

  await waitForServerDates(server, phone.account, CLUE_DATES);
  const days = await readServerDays(server, phone.account);
  expect(days.map(day => day.flow)).toEqual([null, 'heavy', 'medium', 'heavy']);
});

test('a second import has nothing to add', async () => {
  const phone = await launchImport();
  await chooseFile(phone, CLUE_FILE);
  await press('Add 3 days');
  await press('Done');
  await press(/^Import period days/);

  await chooseFile(phone, CLUE_FILE);

  expect(await screen.findByText('There is nothing new to add from this file.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});

test('Undo removes only what the import added, also after leaving the screen', async () => {
  const phone = await launchImport();
  await chooseFile(phone, CLUE_FILE);
  await press('Add 3 days');
  await waitForServerDates(server, phone.account, CLUE_DATES);
  await press('Done');
  await press(/^Import period days/);

  await press('Undo import');

  await waitForServerDates(server, phone.account, ['2026-03-01']);
});

test('a bad file names its cause and changes nothing', async () => {
  const phone = await launchImport();

  await chooseFile(phone, { name: 'periods.csv', text: 'date\n2026-02-01\n2026-02-30' });

  expect(await screen.findByText(/^Row 3 has “2026-02-30”/)).toBeOnTheScreen();
  await waitForServerDates(server, phone.account, ['2026-03-01']);
});

test('says so when the picker fails', async () => {
  const phone = await launchImport();
  jest.spyOn(phone.adapters.documentPicker, 'pickFile').mockRejectedValue(new Error('No provider'));

  await press('Choose a file');

  expect(await screen.findByText(/^The file could not be opened/)).toBeOnTheScreen();
});

test('ten years of history sync in batches of at most 500', async () => {
  const phone = await launchImport([]);
  const history = createPeriodHistory();
  await chooseFile(phone, { name: 'periods.csv', text: formatPeriodCsv(history) });

  await press('Add 650 days');

  await waitForServerDates(
    server,
    phone.account,
    history.map(({ date }) => date)
  );
  const batchSizes = phone.network.requests
    .filter(request => request.url === '/v1/sync')
    .map(request => JSON.parse(request.data).operations.length);
  expect(batchSizes.filter(Boolean)).toEqual([500, 150]);
});

test('an import during onboarding replaces the start date', async () => {
  const phone = createPhone(server, { now: '2026-04-10T09:00:00Z' });
  await launchApp(phone);
  await signInWithCode(server, 'switching@example.com');
  await press('Import from another app');
  await chooseFile(phone, CLUE_FILE);
  await press('Add 4 days');
  await press('Done');

  await press('Continue');
  await press('Begin');

  expect(await screen.findByText('Day 13 · Follicular')).toBeOnTheScreen();
});
