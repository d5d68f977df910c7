import { screen } from '@testing-library/react-native';
import { addDays, listDates } from '../../src/domain/dates.js';
import { launchSignedIn } from '../support/launchApp.js';
import { findPaywall, pressLockedPractice } from '../support/plus.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

test('a premium practice opens the Paywall for a free member', async () => {
  await launchSignedIn(server);

  await pressLockedPractice();

  expect(await findPaywall()).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Continue with yearly' })).toBeEnabled();
});

test('the practice of the day is free on every day of a cycle', async () => {
  const startDate = '2026-03-01';
  const phone = await launchSignedIn(server, {
    now: `${startDate}T09:00:00Z`,
    periodDates: [startDate],
  });
  const { items } = await phone.account.request('GET', '/v1/practices');
  const shownPractices = new Set();

  for (const date of listDates(startDate, addDays(startDate, 27))) {
    phone.setTime(`${date}T09:00:00Z`);
    await phone.setAppState('active');
    const { accessibilityLabel } = screen.getByRole('button', {
      name: /^Today’s practice: /,
    }).props;
    shownPractices.add(items.find(({ title }) => accessibilityLabel.includes(`: ${title},`)));
  }

  expect(shownPractices.size).toBeGreaterThan(4);
  expect([...shownPractices].filter(practice => practice.isPremium)).toEqual([]);
});
