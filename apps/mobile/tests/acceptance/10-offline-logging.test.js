import { screen, waitFor } from '@testing-library/react-native';
import {
  launchCalendar,
  listDaysLabelled,
  MARCH_PERIOD,
  togglePeriodDay,
  waitForServerDates,
} from '../support/calendar.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

test('a day logged offline shows at once and reaches the server after reconnecting', async () => {
  const phone = await launchCalendar(server, '2026-03-28');
  await phone.setOnline(false);

  await togglePeriodDay('28 March');

  expect(listDaysLabelled('logged period day')).toContain(28);
  expect(screen.getByText(/waiting to sync/)).toBeOnTheScreen();
  await waitForServerDates(server, phone.account, MARCH_PERIOD);

  await phone.setOnline(true);

  await waitForServerDates(server, phone.account, [...MARCH_PERIOD, '2026-03-28']);
  await waitFor(() => expect(screen.queryByText(/waiting to sync/)).toBeNull());
});
