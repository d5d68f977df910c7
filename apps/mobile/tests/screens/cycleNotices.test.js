import { screen } from '@testing-library/react-native';
import {
  closeSheet,
  launchCalendar,
  launchOnDate,
  listDaysLabelled,
  pressDay,
} from '../support/calendar.js';
import { listStartDates } from '../support/forecast.js';
import { openTab, press } from '../support/interactions.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();
const PAUSED = { cycleSettings: { isPaused: true } };

describe('an early start', () => {
  test('takes effect at once, and Undo reverses it', async () => {
    await launchOnDate(server, '2026-03-11');
    await press('Log period');
    expect(screen.getByText('Day 1 · Menstrual')).toBeOnTheScreen();

    await press('Undo');

    expect(screen.getByText('Day 11 · Follicular')).toBeOnTheScreen();
    expect(screen.queryByText(/A new cycle began/)).toBeNull();
  });

  test('four days after the last logged date, "Same period" fills the days between', async () => {
    await launchOnDate(server, '2026-03-09');
    await press('Log period');

    await press('Same period');

    expect(screen.getByText('Day 9 · Menstrual')).toBeOnTheScreen();
    await openTab('Calendar');
    expect(listDaysLabelled('logged period day')).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
  });

  test('five days after the last logged date, "Same period" is not offered', async () => {
    await launchOnDate(server, '2026-03-10');

    await press('Log period');

    expect(screen.getByText('A new cycle began on 10 March')).toBeOnTheScreen();
    expect(screen.queryByText('Same period')).toBeNull();
  });

  test('stays on Calendar after a flow is chosen in the day sheet', async () => {
    await launchCalendar(server, '2026-03-11');
    await pressDay('11 March');
    await press('Period day', 'switch');

    await press('Light', 'radio');
    await closeSheet();

    expect(screen.getByText('A new cycle began on 11 March')).toBeOnTheScreen();
  });

  test('keeps the logged day when the banner is dismissed', async () => {
    await launchOnDate(server, '2026-03-11');
    await press('Log period');

    await press('Dismiss');

    expect(screen.queryByText(/A new cycle began/)).toBeNull();
    expect(screen.getByText('Day 1 · Menstrual')).toBeOnTheScreen();
  });
});

describe('from 14 days late', () => {
  test('"Add an earlier period" opens the month of the predicted start', async () => {
    await launchOnDate(server, '2026-04-12');
    await press(/Your cycle may be running longer/);

    await press(/^Add an earlier period/);

    expect(screen.getByText('March 2026')).toBeOnTheScreen();
  });

  test('"Pause tracking" pauses', async () => {
    await launchCalendar(server, '2026-04-12');
    await press(/^Updates when you log/);

    await press(/^Pause tracking/);

    expect(screen.getByText('Tracking is paused')).toBeOnTheScreen();
  });
});

describe('while paused', () => {
  test('Calendar keeps logged days and estimates none', async () => {
    await launchCalendar(server, '2026-03-11', PAUSED);

    expect(listDaysLabelled('logged period day')).toEqual([1, 2, 3, 4, 5]);
    expect(listDaysLabelled('(predicted|estimated)')).toEqual([]);
  });

  test('Resume on Calendar brings the estimates back', async () => {
    await launchCalendar(server, '2026-03-11', PAUSED);

    await press('Resume');

    expect(screen.getByText('Next period around 29 March')).toBeOnTheScreen();
  });

  test('a period after a 368-day gap offers to resume with the earlier average', async () => {
    const periodDates = listStartDates([30, 30], '2025-03-08');
    await launchOnDate(server, '2026-03-11', { ...PAUSED, periodDates });
    await press('Log period');

    await press('Resume tracking');

    await openTab('Calendar');
    expect(screen.getByText('Next period around 10 April')).toBeOnTheScreen();
  });
});
