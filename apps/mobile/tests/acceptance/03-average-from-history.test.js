import { screen } from '@testing-library/react-native';
import { launchCalendar, pressDay } from '../support/calendar.js';
import { press } from '../support/interactions.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

test('cycles of 26, 30 and 60 days give an average of 28', async () => {
  const cycleSettings = { avgCycleLength: 35 };
  await launchCalendar(server, '2026-04-30', { periodDates: [], cycleSettings });

  await press('Edit period dates');
  await pressDay('27 April', 'checkbox');
  await press('Previous month');
  await press('Previous month');
  await pressDay('26 February', 'checkbox');
  await press('Previous month');
  await pressDay('27 January', 'checkbox');
  await pressDay('1 January', 'checkbox');
  await press('Save');

  expect(await screen.findByText('Next period around 25 May')).toBeOnTheScreen();
  await press('Your cycles, 28 days on average');
  expect(screen.getByText('Not counted: over 45 days')).toBeOnTheScreen();
});
