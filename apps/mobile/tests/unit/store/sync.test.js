import { addDays, listDates } from '../../../src/domain/dates.js';
import { setPeriodDays } from '../../../src/store/memberEdits.js';
import { selectPeriodDates } from '../../../src/store/memberSelectors.js';
import { selectPendingOperationCount } from '../../../src/store/queueSlice.js';
import { selectRejectedOperationCount } from '../../../src/store/statusSlice.js';
import { syncNow } from '../../../src/store/sync.js';
import { seedCycleData } from '../../support/apiServer.cjs';
import { createDevice } from '../../support/device.js';
import { setUpApiServer } from '../../support/setUpApiServer.js';
import { openStore } from '../../support/storeHarness.js';

const server = setUpApiServer();
const DATE = '2019-03-01';
let account;

beforeEach(async () => {
  account = await server.createUser();
});

async function openSyncedPhone(deviceOptions) {
  const phone = await openStore(createDevice(server, deviceOptions), account);
  await phone.dispatch(syncNow());
  return phone;
}

const setDate = (phone, isLogged, date = DATE) =>
  phone.dispatch(setPeriodDays([{ date, isLogged }]));

async function readServerDates() {
  const rows = await server.query(
    'SELECT date FROM period_days WHERE user_id = ? AND is_logged ORDER BY date',
    [account.user.id]
  );
  return rows.map(row => row.date);
}

test('holds only the latest operation for a date', async () => {
  const phone = await openSyncedPhone();
  phone.setOnline(false);

  setDate(phone, true);
  setDate(phone, false);
  setDate(phone, true);

  expect(phone.select(selectPendingOperationCount)).toBe(1);
});

test('refuses to log a date after today', async () => {
  const phone = await openSyncedPhone();

  setDate(phone, true, addDays(phone.getToday(), 1));

  expect(phone.select(selectPeriodDates)).toEqual([]);
});

test('keeps an edit that is made while its predecessor is being sent', async () => {
  const phone = await openSyncedPhone();
  phone.network.intercept(async (config, send) => {
    phone.network.intercept();
    const response = await send(config);
    setDate(phone, false);
    return response;
  });

  setDate(phone, true);
  await phone.dispatch(syncNow());

  expect(phone.select(selectPeriodDates)).toEqual([]);
  expect(await readServerDates()).toEqual([]);
});

test('sends the rest of the queue when the server rejects one operation', async () => {
  const phone = await openSyncedPhone({ now: '2099-01-01T09:00:00Z' });

  phone.dispatch(
    setPeriodDays([
      { date: '2099-01-01', isLogged: true },
      { date: DATE, isLogged: true },
    ])
  );
  await phone.dispatch(syncNow());

  expect(await readServerDates()).toEqual([DATE]);
  expect(phone.select(selectPendingOperationCount)).toBe(0);
  expect(phone.select(selectRejectedOperationCount)).toBe(1);
});

test.each([
  ['2099', 'does not win forever', '2099-01-01T09:00:00Z', undefined],
  ['2020', 'does not lose forever', undefined, '2020-01-01T09:00:00Z'],
])('a phone set to %s %s', async (year, outcome, firstPhoneTime, secondPhoneTime) => {
  const firstPhone = await openSyncedPhone({ now: firstPhoneTime });
  setDate(firstPhone, true);
  await firstPhone.dispatch(syncNow());
  const secondPhone = await openSyncedPhone({ now: secondPhoneTime });

  setDate(secondPhone, false);
  await secondPhone.dispatch(syncNow());

  expect(await readServerDates()).toEqual([]);
});

test('an edit replaces the value it saw when the clock was just set back', async () => {
  const phone = await openSyncedPhone();
  setDate(phone, true);
  await phone.dispatch(syncNow());

  phone.setTime('2020-01-01T09:00:00Z');
  setDate(phone, false);
  await phone.dispatch(syncNow());

  expect(await readServerDates()).toEqual([]);
});

test('sends a long queue in batches of at most 500', async () => {
  const phone = await openSyncedPhone();
  const dates = listDates('2015-01-01', addDays('2015-01-01', 1199));

  phone.dispatch(setPeriodDays(dates.map(date => ({ date, isLogged: true }))));
  await phone.dispatch(syncNow());

  const batchSizes = phone.network.requests.map(
    config => JSON.parse(config.data).operations.length
  );
  expect(batchSizes.filter(Boolean)).toEqual([500, 500, 200]);
});

test('pulls a history that spans several pages', async () => {
  const periodDates = listDates('2010-01-01', addDays('2010-01-01', 2499));
  await seedCycleData(account, { periodDates });

  const phone = await openSyncedPhone();

  expect(phone.select(selectPeriodDates)).toEqual(periodDates);
});
