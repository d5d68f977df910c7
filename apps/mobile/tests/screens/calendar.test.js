import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { CalendarDay } from '../../src/screens/calendar/CalendarDay.js';
import { createJournalRepository } from '../../src/services/journal/journalRepository.js';
import {
  closeSheet,
  launchCalendar,
  listDaysLabelled,
  MARCH_PERIOD,
  pressDay,
  readServerDays,
  togglePeriodDay,
  waitForServerDates,
} from '../support/calendar.js';
import { press } from '../support/interactions.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

jest.mock('../../src/screens/calendar/CalendarDay.js', () => ({
  CalendarDay: jest.fn(jest.requireActual('../../src/screens/calendar/CalendarDay.js').CalendarDay),
}));

const server = setUpApiServer();

describe('the month', () => {
  test('names each day state in the spoken labels', async () => {
    await launchCalendar(server, '2026-03-11');

    expect(listDaysLabelled('logged period day')).toEqual([1, 2, 3, 4, 5]);
    expect(listDaysLabelled('estimated fertile day')).toEqual([10, 11, 12, 13, 14, 16]);
    expect(listDaysLabelled('estimated ovulation day')).toEqual([15]);
    expect(listDaysLabelled('predicted period day')).toEqual([29, 30, 31]);
    expect(listDaysLabelled('today')).toEqual([11]);
  });

  test('has a legend of the four states and the note on estimates', async () => {
    await launchCalendar(server, '2026-03-11');

    expect(screen.getAllByText(/^(Logged|Predicted|Fertile|Ovulation)$/)).toHaveLength(4);
    expect(screen.getByText(/estimates, and not a way to prevent pregnancy/)).toBeOnTheScreen();
  });

  test.each([
    [1, 'MTWTFSS'],
    [0, 'SMTWTFS'],
  ])('starts the week on weekday %i', async (firstWeekday, expectedInitials) => {
    await launchCalendar(server, '2026-03-11', { firstWeekday });

    const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
    expect(initials.map(initial => initial.props.children).join('')).toBe(expectedInitials);
  });

  test('moves on with a swipe', async () => {
    await launchCalendar(server, '2026-03-11');

    await act(async () => {
      fireGestureHandler(getByGestureTestId('monthSwipe'), [{ translationX: -120 }]);
    });

    expect(screen.getByText('April 2026')).toBeOnTheScreen();
  });

  test('returns to today from another month', async () => {
    await launchCalendar(server, '2026-03-11');
    await press('Previous month');

    await press('Back to today');

    expect(screen.getByText('March 2026')).toBeOnTheScreen();
  });

  test('marks a day that has a journal entry', async () => {
    await launchCalendar(server, '2026-03-11', {
      beforeLaunch: ({ adapters, account }) =>
        createJournalRepository({ adapters, userId: account.user.id }).saveEntry({
          entryDate: '2026-03-08',
          mood: 3,
        }),
    });

    await waitFor(() => expect(listDaysLabelled('journal entry')).toEqual([8]));
  });

  test('renders only the changed cell again after a toggle', async () => {
    const phone = await launchCalendar(server, '2026-03-11');
    CalendarDay.mockClear();

    await togglePeriodDay('6 March');
    await waitForServerDates(server, phone.account, [...MARCH_PERIOD, '2026-03-06']);

    expect(CalendarDay.mock.calls.map(([props]) => props.date)).toEqual(['2026-03-06']);
  });
});

describe('the next start', () => {
  test('comes with its prediction interval', async () => {
    await launchCalendar(server, '2026-03-11');

    expect(screen.getByText('Next period around 29 March')).toBeOnTheScreen();
    expect(screen.getByText('Likely between 25 March and 2 April')).toBeOnTheScreen();
  });

  test('is withheld while late', async () => {
    await launchCalendar(server, '2026-03-30');

    expect(screen.getByText('Updates when you log')).toBeOnTheScreen();
  });

  test('leads to adding a period when none is logged', async () => {
    await launchCalendar(server, '2026-03-11', { periodDates: [] });

    await press(/^Add your last period/);

    expect(screen.getByText('No changes yet')).toBeOnTheScreen();
  });
});

describe('the day sheet', () => {
  test('shows the cycle day and phase', async () => {
    await launchCalendar(server, '2026-03-11');

    await pressDay('2 March');

    expect(screen.getByText('Day 2 · Menstrual')).toBeOnTheScreen();
  });

  test('shows the estimate of a future day, which cannot be logged', async () => {
    await launchCalendar(server, '2026-03-11');

    await pressDay('15 March');

    expect(screen.getByText('Estimated ovulation day')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('has no estimate for a cycle outside 21-45 days', async () => {
    await launchCalendar(server, '2026-03-26', { periodDates: ['2026-01-29', '2026-03-26'] });

    await pressDay('10 March');

    expect(screen.getByText('Day 41 · No estimate for this cycle')).toBeOnTheScreen();
  });

  test('saves the chosen flow', async () => {
    const { account } = await launchCalendar(server, '2026-03-11');

    await pressDay('1 March');
    await press('Heavy', 'radio');

    await waitFor(async () =>
      expect((await readServerDays(server, account))[0].flow).toBe('heavy')
    );
  });

  test('clears the flow when it is pressed again', async () => {
    await launchCalendar(server, '2026-03-11');
    await pressDay('1 March');
    await press('Heavy', 'radio');

    await press('Heavy', 'radio');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  test('removes a logged date that is ahead of today', async () => {
    await launchCalendar(server, '2026-03-04');

    await pressDay('5 March');
    await press('Period day', 'switch');
    await closeSheet();

    expect(listDaysLabelled('logged period day')).toEqual([1, 2, 3, 4]);
  });

  test('opens the journal editor', async () => {
    await launchCalendar(server, '2026-03-11');
    await pressDay('8 March');

    await press(/^Write a note/);

    expect(await screen.findByRole('radio', { name: 'Bright' })).toBeOnTheScreen();
  });
});

test('announces a new month once', async () => {
  await launchCalendar(server, '2026-03-11');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await press('Next month');

  expect(announce.mock.calls).toEqual([['April 2026']]);
});
