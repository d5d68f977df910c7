import { screen } from '@testing-library/react-native';
import { listDaysLabelled } from '../support/calendar.js';
import { openTab, press } from '../support/interactions.js';
import { onboardNewMember } from '../support/onboarding.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

test('a start ten days ago gives day 11, and predicts cycle days 29 to 33', async () => {
  await onboardNewMember(server);

  expect(await screen.findByText('Day 11 · Follicular')).toBeOnTheScreen();

  await openTab('Calendar');
  expect(listDaysLabelled('predicted period day')).toEqual([29, 30, 31]);
  await press('Next month');
  // 1 and 2 April are cycle days 32 and 33; the second predicted period follows on the 26th.
  expect(listDaysLabelled('predicted period day')).toEqual([1, 2, 26, 27, 28, 29, 30]);
});
