import { setTimeout } from 'node:timers/promises';
import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { openTab, press } from '../support/interactions.js';
import { launchApp, launchSignedIn } from '../support/launchApp.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

const NETWORK_FAULTS = [
  ['never answers', () => new Promise(() => {})],
  ['times out', () => Promise.reject(new AxiosError('timeout', 'ECONNABORTED'))],
  [
    'answers 502 with HTML',
    config =>
      Promise.reject(
        new AxiosError('502', 'ERR_BAD_RESPONSE', config, null, { status: 502, data: '<html>' })
      ),
  ],
  [
    'answers 200 with a Wi-Fi login page',
    async config => ({ config, status: 200, headers: {}, data: '<html>' }),
  ],
];

afterEach(() => jest.restoreAllMocks());

test.each(NETWORK_FAULTS)(
  'Today, Calendar and Journal work when the API %s',
  async (fault, handler) => {
    const phone = await launchSignedIn(server);
    phone.network.intercept(handler);
    await phone.restart();

    await press('Log period');
    expect(screen.getByText('Day 1 · Menstrual')).toBeOnTheScreen();
    expect(screen.getByText('Today’s practice')).toBeOnTheScreen();
    await openTab('Calendar');
    expect(await screen.findByText(/^Next period around/)).toBeOnTheScreen();
    await openTab('Journal');
    expect(await screen.findByText('Your first note can be one word.')).toBeOnTheScreen();
  }
);

test('a corrupt cache is refilled from the server and leaves other stored values alone', async () => {
  const phone = await launchSignedIn(server);
  const { values } = phone.adapters.storage;
  const journalKey = `ritu/${phone.account.user.id}/journal/marker`;
  await phone.stopApp();
  [...values.keys()].filter(key => key.includes('/state/')).forEach(key => values.set(key, '{"'));
  values.set(journalKey, 'ciphertext');

  await launchApp(phone);

  expect(await screen.findByText('Day 11 · Follicular')).toBeOnTheScreen();
  expect(values.get(journalKey)).toBe('ciphertext');
});

test('a response that arrives after the app has stopped writes nothing', async () => {
  const phone = await launchSignedIn(server);
  const responses = [];
  let releaseRequests;
  const released = new Promise(resolve => (releaseRequests = resolve));
  phone.network.intercept((config, send) => {
    responses.push(released.then(() => send(config)));
    return responses.at(-1);
  });
  await phone.restart();
  await screen.findByText('Today’s practice');
  await phone.stopApp();
  phone.adapters.storage.values.clear();

  releaseRequests();
  await Promise.allSettled(responses);
  await setTimeout(50);

  expect(phone.adapters.storage.values.has('ritu/user')).toBe(false);
});

test('a keystore error at launch offers a retry instead of signing out', async () => {
  const phone = await launchSignedIn(server);
  jest.spyOn(phone.adapters.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
  await phone.restart();
  await screen.findByText('Ritu could not open');

  await press('Try again');

  expect(await screen.findByText('Day 11 · Follicular')).toBeOnTheScreen();
});

test('a rendering error is reported and offers a retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await launchSignedIn(server);
  const captureError = jest.spyOn(phone.adapters.crashReporter, 'captureError');
  const getLocale = jest
    .spyOn(phone.adapters.localization, 'getLocale')
    .mockReturnValue('not a locale');
  await phone.restart();
  await screen.findByText('Something went wrong');

  getLocale.mockRestore();
  await press('Try again');

  expect(await screen.findByText('Day 11 · Follicular')).toBeOnTheScreen();
  expect(captureError).toHaveBeenCalled();
});
