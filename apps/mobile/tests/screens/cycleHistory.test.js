import { screen } from '@testing-library/react-native';
import { launchCalendar } from '../support/calendar.js';
import { listStartDates } from '../support/forecast.js';
import { press } from '../support/interactions.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

async function openCycleHistory(options) {
  await launchCalendar(server, '2026-03-11', options);
  await press(/^Your cycles/);
}

test('says which cycles are counted and why the others are not', async () => {
  await openCycleHistory({ periodDates: listStartDates([26, 15, 60, 30]) });

  expect(screen.getAllByText(/^(Not counted|Counted)/).map(text => text.props.children)).toEqual([
    'Not counted yet: still in progress',
    'Counted in your average',
    'Not counted: over 45 days',
    'Not counted: under 21 days',
    'Counted in your average',
  ]);
  expect(screen.getByText('From your last 2 cycles of 21 to 45 days.')).toBeOnTheScreen();
});

test('says that the setting of 45 is in use after two cycles of 50 days', async () => {
  const cycleSettings = { avgCycleLength: 45 };
  await openCycleHistory({ periodDates: listStartDates([50, 50]), cycleSettings });

  expect(screen.getByText('45 days, your setting')).toBeOnTheScreen();
  expect(screen.getByText(/^Your setting is in use/)).toBeOnTheScreen();
});

test('invites a first period when none is logged', async () => {
  await openCycleHistory({ periodDates: [] });

  expect(screen.getByRole('button', { name: 'Add a period' })).toBeOnTheScreen();
});
