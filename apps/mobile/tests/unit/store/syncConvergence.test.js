import fc from 'fast-check';
import { ENERGY_LEVELS, FLOW_LEVELS } from '../../../src/domain/constants.js';
import { listDates } from '../../../src/domain/dates.js';
import { selectPendingOperationCount } from '../../../src/store/queueSlice.js';
import { queueEdits, syncNow } from '../../../src/store/sync.js';
import { createDevice } from '../../support/device.js';
import { setUpApiServer } from '../../support/setUpApiServer.js';
import { dropResponse, openStore } from '../../support/storeHarness.js';

const server = setUpApiServer();
const PHONE_COUNT = 3;

const date = fc.constantFrom(...listDates('2019-03-01', '2019-03-04'));
const clockTime = fc.constantFrom(
  '2020-01-01T00:00:00Z',
  '2026-03-01T00:00:00Z',
  '2099-01-01T00:00:00Z'
);
const createEditArbitrary = (type, payloadFields) =>
  fc.record({ type: fc.constant(type), payload: fc.record(payloadFields) });

const edit = fc.oneof(
  createEditArbitrary('periodDay', {
    date,
    isLogged: fc.constant(true),
    flow: fc.constantFrom(...FLOW_LEVELS),
  }),
  createEditArbitrary('periodDay', { date, isLogged: fc.constant(false), flow: fc.constant(null) }),
  createEditArbitrary('dailyState', { date, energy: fc.constantFrom(null, ...ENERGY_LEVELS) }),
  createEditArbitrary('cycleSettings', {
    avgCycleLength: fc.integer({ min: 21, max: 45 }),
    avgPeriodLength: fc.integer({ min: 2, max: 10 }),
    isPaused: fc.boolean(),
  })
);

const step = fc.record({
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  networkState: fc.constantFrom('online', 'offline', 'dropsResponses'),
  newClockTime: fc.option(clockTime, { freq: 2 }),
  waitsForSync: fc.boolean(),
  edit,
});

function setNetworkState(phone, networkState) {
  phone.setOnline(networkState !== 'offline');
  phone.network.intercept(networkState === 'dropsResponses' ? dropResponse : undefined);
}

async function runStep(phone, { networkState, newClockTime, waitsForSync, edit }) {
  setNetworkState(phone, networkState);
  if (newClockTime) phone.setTime(newClockTime);
  phone.dispatch(queueEdits([edit]));
  if (waitsForSync) await phone.dispatch(syncNow());
}

const selectRecords = ({ records: { periodDay, dailyState, cycleSettings } }) => ({
  periodDay,
  dailyState,
  cycleSettings,
});

test('phones with random edits, lost responses and skewed clocks converge on the server state', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 8, maxLength: 25 }),
    async steps => {
      const account = await server.createUser();
      const openPhone = () => openStore(createDevice(server), account);
      const phones = await Promise.all(Array.from({ length: PHONE_COUNT }, openPhone));

      for (const step of steps) await runStep(phones[step.phoneIndex], step);
      phones.forEach(phone => setNetworkState(phone, 'online'));
      // The first round sends every queue; the second pulls what the other phones sent.
      for (const phone of [...phones, ...phones]) await phone.dispatch(syncNow());
      const newPhone = await openPhone();
      await newPhone.dispatch(syncNow());

      for (const phone of phones) {
        expect(phone.select(selectPendingOperationCount)).toBe(0);
        expect(phone.select(selectRecords)).toEqual(newPhone.select(selectRecords));
      }
    }
  );

  await fc.assert(property, { seed: 20260301, numRuns: 30 });
});
