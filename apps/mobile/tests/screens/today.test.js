import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { listDates } from '../../src/domain/dates.js';
import { press } from '../support/interactions.js';
import { launchSignedIn } from '../support/launchApp.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();
const periodDates = listDates('2026-03-01', '2026-03-05');

const launchOn = (date, options) =>
  launchSignedIn(server, { now: `${date}T09:00:00Z`, periodDates, ...options });
const getPracticeLabel = () =>
  screen.getByRole('button', { name: /^Today’s practice: / }).props.accessibilityLabel;

async function chooseEnergy(currentLabel, nextLabel) {
  await press(currentLabel);
  await press(new RegExp(`^${nextLabel},`), 'radio');
}

test.each([
  ['2026-03-02', 'Day 2 · Menstrual', 'Your inner winter'],
  ['2026-03-11', 'Day 11 · Follicular', 'Your inner spring'],
  ['2026-03-29', 'Day 29 · Luteal', 'Your period may start today'],
  ['2026-03-30', 'Day 30 · Luteal', 'Your cycle may be running longer'],
])('on %s shows "%s" and "%s"', async (date, expectedTitle, expectedSubtitle) => {
  await launchOn(date);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
});

test('prompts for a period when none is logged', async () => {
  await launchOn('2026-03-11', { periodDates: [] });

  expect(screen.getByRole('button', { name: /Add your last period/ })).toBeOnTheScreen();
});

test('offers a practice and no cycle day while tracking is paused', async () => {
  await launchOn('2026-04-20', { cycleSettings: { isPaused: true } });

  expect(screen.getByText('Tracking is paused')).toBeOnTheScreen();
  expect(screen.queryByText(/^Day \d/)).toBeNull();
});

test('formats the date in the locale of the phone', async () => {
  await launchOn('2026-03-11', { locale: 'en-US' });

  expect(screen.getByText('Wednesday, March 11')).toBeOnTheScreen();
});

test('saves the locale of the phone on the user', async () => {
  const phone = await launchOn('2026-03-11', { locale: 'pt-PT' });

  await waitFor(async () =>
    expect((await phone.account.request('GET', '/v1/me')).locale).toBe('pt-PT')
  );
});

test('returns to the first practice when energy goes low, high, low', async () => {
  await launchOn('2026-03-11');
  await chooseEnergy('How is your energy?', 'Low');
  const firstLabel = getPracticeLabel();

  await chooseEnergy('Low energy', 'High');
  await chooseEnergy('High energy', 'Low');

  expect(getPracticeLabel()).toBe(firstLabel);
});

test('Log period starts a new cycle today', async () => {
  await launchOn('2026-03-30');

  await press('Log period');

  expect(screen.getByText('Day 1 · Menstrual')).toBeOnTheScreen();
});

test('a second press removes today as a period day', async () => {
  await launchOn('2026-03-30');

  await press('Log period');
  await press('Period logged');

  expect(screen.getByText('Day 30 · Luteal')).toBeOnTheScreen();
});

test('shows the day and the practice from the cache when no request is answered', async () => {
  const phone = await launchOn('2026-03-11');
  const expectedLabel = getPracticeLabel();

  phone.network.intercept(() => new Promise(() => {}));
  await phone.restart();

  expect(await screen.findByText('Day 11 · Follicular')).toBeOnTheScreen();
  expect(getPracticeLabel()).toBe(expectedLabel);
});

test('the back button closes a sheet before anything else', async () => {
  await launchSignedIn(server);
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await press('How is your energy?');
  const [, handleBackPress] = addListener.mock.lastCall;

  const isHandled = await act(async () => handleBackPress());

  expect(isHandled).toBe(true);
  expect(screen.queryByRole('radio')).toBeNull();
});
