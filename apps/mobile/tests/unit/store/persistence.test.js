import { selectPractices } from '../../../src/store/catalogueSlice.js';
import { selectHasCapability } from '../../../src/store/entitlementSlice.js';
import { setPeriodDays } from '../../../src/store/memberEdits.js';
import {
  selectCycleSettings,
  selectFavouriteIds,
  selectForecast,
  selectPeriodDates,
  selectPracticeSessions,
  selectTodayEnergy,
} from '../../../src/store/memberSelectors.js';
import { selectPreferences } from '../../../src/store/preferencesSlice.js';
import { selectPendingOperationCount } from '../../../src/store/queueSlice.js';
import { selectFailedWriteCount } from '../../../src/store/statusSlice.js';
import { STORED_SLICES } from '../../../src/store/storedSlices.js';
import { selectDailyHint, selectDailyPractice } from '../../../src/store/todaySelectors.js';
import cacheFixture from '../../fixtures/phone-cache-v1.json';
import { createDevice } from '../../support/device.js';
import { openStore } from '../../support/storeHarness.js';

const account = { token: 'unused', user: JSON.parse(cacheFixture['ritu/user']) };
const getSliceKey = sliceName => `ritu/${account.user.id}/state/${sliceName}`;

function createOfflineDevice(now = '2026-03-11T09:00:00Z') {
  const device = createDevice({ url: 'http://127.0.0.1' }, { now });
  device.setOnline(false);
  Object.entries(cacheFixture).forEach(([key, value]) =>
    device.adapters.storage.values.set(key, value)
  );
  return device;
}

function failReads(device, failingKey) {
  const { storage } = device.adapters;
  const { getItem } = storage;
  storage.getItem = key => (key === failingKey ? Promise.reject(new Error('I/O')) : getItem(key));
}

describe('the version 1 cache', () => {
  test.each([
    ['period dates', selectPeriodDates, ['2026-03-01', '2026-03-02', '2026-03-03']],
    [
      'cycle settings',
      selectCycleSettings,
      { avgCycleLength: 30, avgPeriodLength: 4, isPaused: false },
    ],
    ['energy', selectTodayEnergy, 'low'],
    ['unsynced edit', selectPendingOperationCount, 1],
    ['practice session', state => selectPracticeSessions(state)[0].localDate, '2026-03-10'],
    ['favourite', state => selectFavouriteIds(state).size, 1],
    ['catalogue', state => selectPractices(state).length, 1],
    ['entitlement', state => selectHasCapability(state, 'pdfExport'), true],
    ['preferences', state => selectPreferences(state).appearance, 'dark'],
  ])('opens with its %s', async (contentName, selector, expectedValue) => {
    const phone = await openStore(createOfflineDevice(), account);

    expect(phone.select(selector)).toEqual(expectedValue);
  });
});

test('a capability closes offline once its end time has passed', async () => {
  const phone = await openStore(createOfflineDevice('2026-05-01T09:00:00Z'), account);

  expect(phone.select(selectHasCapability, 'pdfExport')).toBe(false);
});

describe.each(Object.keys(STORED_SLICES))('a corrupt %s value', sliceName => {
  const storedFields = Object.keys(JSON.parse(cacheFixture[getSliceKey(sliceName)]));
  const replaceFields = json =>
    JSON.stringify(Object.fromEntries(storedFields.map(field => [field, json])));

  test.each([
    ['truncated', cacheFixture[getSliceKey(sliceName)].slice(0, 40)],
    ['null', 'null'],
    ['an array', '[1,2]'],
    ['null fields', replaceFields('null')],
    ['string fields', replaceFields('"text"')],
    ['fields of null items', replaceFields('{"items":[null],"periodDay":{"x":null}}')],
  ])('(%s) still lets Today compute', async (description, storedValue) => {
    const device = createOfflineDevice();
    device.adapters.storage.values.set(getSliceKey(sliceName), storedValue);

    const phone = await openStore(device, account);

    const selectors = [
      selectForecast,
      selectDailyHint,
      selectDailyPractice,
      selectPendingOperationCount,
    ];
    expect(() => selectors.forEach(selector => phone.select(selector))).not.toThrow();
  });
});

test('corrupt records do not cost the unsynced edits', async () => {
  const device = createOfflineDevice();
  device.adapters.storage.values.set(getSliceKey('records'), '{');

  const phone = await openStore(device, account);

  expect(phone.select(selectPeriodDates)).toEqual(['2026-03-03']);
});

test('a failed read of the queue rejects and leaves the stored queue as it was', async () => {
  const device = createOfflineDevice();
  failReads(device, getSliceKey('queue'));

  await expect(openStore(device, account)).rejects.toThrow('I/O');

  expect(device.adapters.storage.values.get(getSliceKey('queue'))).toBe(
    cacheFixture[getSliceKey('queue')]
  );
});

test('an unreadable catalogue opens as empty', async () => {
  const device = createOfflineDevice();
  failReads(device, getSliceKey('catalogue'));

  const phone = await openStore(device, account);

  expect(phone.select(selectPractices)).toEqual([]);
});

test('counts a failed write so that the member can be told', async () => {
  const printError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await openStore(createOfflineDevice(), account);
  phone.adapters.storage.setItem = () => Promise.reject(new Error('Disk full'));

  phone.dispatch(setPeriodDays([{ date: '2026-03-04', isLogged: true }]));
  await phone.closeStore();

  expect(phone.select(selectFailedWriteCount)).toBeGreaterThan(0);
  printError.mockRestore();
});

test('writes an edit without a timer, which Android does not run in the background', async () => {
  const phone = await openStore(createOfflineDevice(), account);
  const setItem = jest.spyOn(phone.adapters.storage, 'setItem');

  phone.dispatch(setPeriodDays([{ date: '2026-03-11', isLogged: true }]));

  expect(setItem).toHaveBeenCalledWith(
    getSliceKey('queue'),
    expect.stringContaining('"2026-03-11')
  );
});
