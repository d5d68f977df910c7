import { screen, within } from '@testing-library/react-native';
import { DayStateShape } from '../../src/screens/calendar/DayStateShape.js';
import { listDaysLabelled, matchDay } from '../support/calendar.js';
import { openTab } from '../support/interactions.js';
import { onboardNewMember } from '../support/onboarding.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

function getDrawnState(dayMonth) {
  const cell = screen.getByRole('button', { name: matchDay(dayMonth) });
  return within(cell).UNSAFE_getByType(DayStateShape).props.dayState;
}

test('ovulation is cycle day 15 within fertile days 10 to 16, each in its own style', async () => {
  await onboardNewMember(server);

  await openTab('Calendar');

  expect(listDaysLabelled('estimated ovulation day')).toEqual([15]);
  expect(listDaysLabelled('estimated fertile day')).toEqual([10, 11, 12, 13, 14, 16]);
  expect(['14 March', '15 March'].map(getDrawnState)).toEqual(['fertile', 'ovulation']);
});
