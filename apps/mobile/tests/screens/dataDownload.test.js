import { screen, waitFor } from '@testing-library/react-native';
import { launchOnDate } from '../support/calendar.js';
import { press } from '../support/interactions.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

function launchMember() {
  return launchOnDate(server, '2026-03-02', { periodDates: ['2026-03-01', '2026-03-02'] });
}

async function startDownload(name) {
  await press('Profile');
  await press(/^Import or download/);
  await press(name);
}

async function waitForSharedFile({ adapters: { sharing } }) {
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  return sharing.sharedFiles[0];
}

test('shares the logged days as CSV while offline, without removed ones', async () => {
  const phone = await launchMember();
  await phone.setOnline(false);
  await press('Period logged');

  await startDownload(/^Period days/);

  expect(await waitForSharedFile(phone)).toEqual({
    fileName: 'ritu-period-days-2026-03-02.csv',
    mimeType: 'text/csv',
    text: 'date,flow\r\n2026-03-01,\r\n',
  });
});

test('shares what the server holds as JSON', async () => {
  const phone = await launchMember();

  await startDownload(/^Everything in your account/);

  const { fileName, text } = await waitForSharedFile(phone);
  const { periodDays } = await phone.account.request('GET', '/v1/me/export');
  expect(fileName).toBe('ritu-data-2026-03-02.json');
  expect(periodDays).toHaveLength(2);
  expect(JSON.parse(text)).toMatchObject({ periodDays });
});

test('the JSON download says when it is offline, and works on a retry', async () => {
  const phone = await launchMember();
  await phone.setOnline(false);
  await startDownload(/^Everything in your account/);
  await screen.findByText("You're offline");
  await phone.setOnline(true);

  await press('Try again');

  expect((await waitForSharedFile(phone)).mimeType).toBe('application/json');
});

test('says so when the file cannot be shared', async () => {
  const phone = await launchMember();
  phone.adapters.sharing.nextError = new Error('No space left on device');

  await startDownload(/^Period days/);

  expect(await screen.findByText('The file could not be made')).toBeOnTheScreen();
});
