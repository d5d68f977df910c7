import { screen, waitFor } from '@testing-library/react-native';
import { listDates } from '../../src/domain/dates.js';
import { openTab, press } from './interactions.js';
import { launchSignedIn } from './launchApp.js';

export const MARCH_PERIOD = listDates('2026-03-01', '2026-03-05');

/** Launches the app on `date` with 1-5 March 2026 logged, unless `options` say otherwise. */
export function launchOnDate(server, date, options) {
  return launchSignedIn(server, {
    now: `${date}T09:00:00Z`,
    periodDates: MARCH_PERIOD,
    ...options,
  });
}

export async function launchCalendar(server, date, options) {
  const phone = await launchOnDate(server, date, options);
  await openTab('Calendar');
  return phone;
}

/** Matches the label of the cell for `dayMonth`, such as '2 March'. */
export function matchDay(dayMonth) {
  return new RegExp(`day,? ${dayMonth}`);
}

export function pressDay(dayMonth, role) {
  return press(matchDay(dayMonth), role);
}

export async function togglePeriodDay(dayMonth) {
  await pressDay(dayMonth);
  await press('Period day', 'switch');
  await closeSheet();
}

export function closeSheet() {
  return press('Dismiss');
}

/** Returns the days of the visible month whose spoken label includes `stateText`. */
export function listDaysLabelled(stateText) {
  return screen
    .queryAllByLabelText(new RegExp(`, ${stateText}`))
    .map(cell => Number(cell.props.accessibilityLabel.match(/\d+/)[0]));
}

/** Resolves with the `{ date, flow }` days that the server holds as logged, oldest first. */
export function readServerDays(server, account) {
  return server.query(
    'SELECT date::text, flow FROM period_days WHERE user_id = ? AND is_logged ORDER BY date',
    [account.user.id]
  );
}

export function waitForServerDates(server, account, expectedDates) {
  return waitFor(async () => {
    const days = await readServerDays(server, account);
    expect(days.map(({ date }) => date)).toEqual(expectedDates);
  });
}
