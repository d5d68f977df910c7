import { screen } from '@testing-library/react-native';
import {
  closeSheet,
  launchCalendar,
  listDaysLabelled,
  MARCH_PERIOD,
  matchDay,
  pressDay,
  readServerDays,
  waitForServerDates,
} from '../support/calendar.js';
import { press } from '../support/interactions.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

async function launchEditor() {
  const phone = await launchCalendar(server, '2026-03-11');
  await press('Edit period dates');
  return phone;
}

test('saves days added and removed in several months at once', async () => {
  const { account } = await launchEditor();
  await pressDay('5 March', 'checkbox');
  await press('Previous month');
  await pressDay('2 February', 'checkbox');
  expect(screen.getByText('1 day to add · 1 day to remove')).toBeOnTheScreen();

  await press('Save');

  await waitForServerDates(server, account, ['2026-02-02', ...MARCH_PERIOD.slice(0, 4)]);
});

test('Undo restores a removed day with its flow', async () => {
  const phone = await launchCalendar(server, '2026-03-11');
  await pressDay('5 March');
  await press('Light', 'radio');
  await closeSheet();
  await press('Edit period dates');
  await pressDay('5 March', 'checkbox');
  await press('Save');
  await waitForServerDates(server, phone.account, MARCH_PERIOD.slice(0, 4));

  await press('Undo');

  await waitForServerDates(server, phone.account, MARCH_PERIOD);
  expect((await readServerDays(server, phone.account)).at(-1).flow).toBe('light');
});

test('disables future days', async () => {
  await launchEditor();

  expect(screen.getByRole('checkbox', { name: matchDay('12 March') })).toBeDisabled();
});

test('has nothing to save after a day is pressed twice', async () => {
  await launchEditor();

  await pressDay('6 March', 'checkbox');
  await pressDay('6 March', 'checkbox');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('asks before discarding changes, and then saves none', async () => {
  await launchEditor();
  await pressDay('6 March', 'checkbox');

  await press('Close');
  await press('Discard changes');

  expect(listDaysLabelled('logged period day')).toEqual([1, 2, 3, 4, 5]);
});

test('the banner of an early start undoes the whole save', async () => {
  await launchEditor();
  await pressDay('10 March', 'checkbox');
  await pressDay('11 March', 'checkbox');
  await press('Save');
  await screen.findByText('A new cycle began on 10 March');

  await press('Undo');

  expect(listDaysLabelled('logged period day')).toEqual([1, 2, 3, 4, 5]);
});
