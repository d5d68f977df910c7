import { act, screen, waitFor } from '@testing-library/react-native';
import {
  launchCalendar,
  listDaysLabelled,
  MARCH_PERIOD,
  togglePeriodDay,
  waitForServerDates,
} from '../support/calendar.js';
import { openTab } from '../support/interactions.js';
import { launchApp, launchSignedIn } from '../support/launchApp.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();
const PENDING_LINE = '1 change saved on this phone, waiting to sync';

function waitForEmptyQueue() {
  return waitFor(() => expect(screen.queryByText(/waiting to sync/)).toBeNull());
}

function closeApp() {
  return act(async () => screen.unmount());
}

/** Opens the app again with a connection, and waits until the server has answered a sync. */
async function syncPhone(phone) {
  let hasResponse = false;
  phone.network.intercept(async (config, send) => {
    const response = await send(config);
    hasResponse ||= config.url === '/v1/sync';
    return response;
  });
  await phone.setOnline(true);
  await launchApp(phone);
  await openTab('Calendar');
  await waitFor(() => expect(hasResponse).toBe(true));
  await act(async () => {});
}

test('an offline change survives a restart and is said to be waiting', async () => {
  const phone = await launchCalendar(server, '2026-03-11');
  await phone.setOnline(false);
  await togglePeriodDay('6 March');

  await phone.restart();

  await openTab('Calendar');
  expect(listDaysLabelled('logged period day')).toEqual([1, 2, 3, 4, 5, 6]);
  expect(screen.getByText(PENDING_LINE)).toBeOnTheScreen();
});

test('a batch whose response was lost is sent again without duplicate or loss', async () => {
  const phone = await launchCalendar(server, '2026-03-11');
  phone.network.intercept(async (config, send) => {
    await send(config);
    throw new Error('Network Error');
  });
  await togglePeriodDay('6 March');
  await screen.findByText(PENDING_LINE);

  phone.network.intercept();

  await waitForEmptyQueue();
  await waitForServerDates(server, phone.account, [...MARCH_PERIOD, '2026-03-06']);
  expect(listDaysLabelled('logged period day')).toEqual([1, 2, 3, 4, 5, 6]);
});

test.each([
  ['earlier', [0, 1]],
  ['later', [1, 0]],
])('two phones end with the later edit when the %s one syncs first', async (_, syncOrder) => {
  const addingPhone = await launchCalendar(server, '2026-03-11');
  await addingPhone.setOnline(false);
  await togglePeriodDay('6 March');
  await closeApp();

  const { account } = addingPhone;
  const removingPhone = await launchSignedIn(server, { account, now: '2026-03-11T10:00:00Z' });
  await removingPhone.setOnline(false);
  await openTab('Calendar');
  await togglePeriodDay('6 March');
  await togglePeriodDay('6 March');
  await closeApp();

  const phones = syncOrder.map(index => [addingPhone, removingPhone][index]);
  for (const phone of phones) {
    await syncPhone(phone);
    await closeApp();
  }

  for (const phone of phones) {
    await syncPhone(phone);
    expect(listDaysLabelled('logged period day')).toEqual([1, 2, 3, 4, 5]);
    await closeApp();
  }
});
