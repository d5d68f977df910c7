import { screen } from '@testing-library/react-native';
import {
  launchCalendar,
  launchOnDate,
  listDaysLabelled,
  MARCH_PERIOD,
  pressDay,
  waitForServerDates,
} from '../support/calendar.js';
import { openTab, press } from '../support/interactions.js';
import { launchSignedIn } from '../support/launchApp.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

async function resumeAt(phone, now) {
  await phone.setAppState('background');
  phone.setTime(now);
  await phone.setAppState('active');
}

test.each([
  ['23:30 in Los Angeles', '2026-03-02T07:30:00Z', 'America/Los_Angeles'],
  ['00:30 in Tokyo', '2026-02-28T15:30:00Z', 'Asia/Tokyo'],
])('logging at %s stores the local date', async (_, now, timeZone) => {
  const { account } = await launchSignedIn(server, { now, timeZone, periodDates: [] });

  await press('Log period');

  await waitForServerDates(server, account, ['2026-03-01']);
});

test('9 March is day 9 in New York despite the clock change', async () => {
  const options = { now: '2026-03-09T04:30:00Z', timeZone: 'America/New_York' };
  await launchOnDate(server, '2026-03-09', options);

  expect(screen.getByText('Day 9 · Follicular')).toBeOnTheScreen();
});

test('1 March logged in Berlin is still 1 March in Los Angeles', async () => {
  const options = { now: '2026-02-28T23:30:00Z', timeZone: 'Europe/Berlin', periodDates: [] };
  const phone = await launchSignedIn(server, options);
  await press('Log period');

  phone.setTimeZone('America/Los_Angeles');
  await resumeAt(phone, '2026-03-01T20:00:00Z');

  await openTab('Calendar');
  expect(listDaysLabelled('logged period day')).toEqual([1]);
  expect(screen.getByText('Next period around 29 March')).toBeOnTheScreen();
});

test('resuming the next morning shows day 10, unsets energy and logs 10 March', async () => {
  const phone = await launchOnDate(server, '2026-03-09', { now: '2026-03-09T23:00:00Z' });
  await press('How is your energy?');
  await press(/^Low,/, 'radio');

  await resumeAt(phone, '2026-03-10T08:00:00Z');

  expect(screen.getByText('Day 10 · Follicular')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'How is your energy?' })).toBeOnTheScreen();
  await press('Log period');
  await waitForServerDates(server, phone.account, [...MARCH_PERIOD, '2026-03-10']);
});

test('a 56-day cycle does not move the next start', async () => {
  const periodDates = ['2026-01-01', '2026-01-29', '2026-03-26'];
  await launchCalendar(server, '2026-03-30', { periodDates });

  expect(screen.getByText('Next period around 23 April')).toBeOnTheScreen();
});

test('a late period starts day 1 and lengthens the average', async () => {
  const phone = await launchOnDate(server, '2026-05-11', { periodDates: ['2026-04-12'] });
  expect(screen.getByText('Day 30 · Luteal')).toBeOnTheScreen();
  expect(screen.getByText('Your cycle may be running longer')).toBeOnTheScreen();

  await resumeAt(phone, '2026-05-12T09:00:00Z');
  await press('Log period');

  expect(screen.getByText('Day 1 · Menstrual')).toBeOnTheScreen();
  await openTab('Calendar');
  expect(screen.getByText('30 days on average')).toBeOnTheScreen();
  expect(screen.getByText('Next period around 11 June')).toBeOnTheScreen();
});

test('the month before the first start has no day states or phases', async () => {
  await launchCalendar(server, '2026-08-15', { periodDates: ['2026-08-10'] });

  await press('Previous month');

  expect(listDaysLabelled('(logged|predicted|estimated)')).toEqual([]);
  await pressDay('27 July');
  expect(screen.getByText('No phase for this day')).toBeOnTheScreen();
});
