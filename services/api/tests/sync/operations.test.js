import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { insertCatalogueItem } from '../support/catalogue.js';
import { createOperation, createPeriodOperation, getPastDate, sendSync } from '../support/sync.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

const practiceId = randomUUID();
const cycleSettings = { avgCycleLength: 30, avgPeriodLength: 4, isPaused: true };
const practiceSession = {
  id: randomUUID(),
  practiceId,
  startedAt: '2026-03-01T07:30:00.000Z',
  localDate: '2026-02-28',
  completed: true,
};

let app;
let user;
before(async () => {
  app = await createTestApp();
  // 11 March has just begun at UTC+14.
  app.adapters.clock.setTime('2026-03-10T10:00:00.000Z');
  await insertCatalogueItem(app, 'practices', { id: practiceId });
});
beforeEach(async () => {
  user = await createTestUser(app);
});
after(() => app.close());

for (const [type, listName, payload] of [
  ['periodDay', 'periodDays', { date: '2026-03-01', isLogged: true, flow: 'light' }],
  ['dailyState', 'dailyStates', { date: '2026-03-01', energy: 'low' }],
  ['cycleSettings', 'cycleSettings', cycleSettings],
  ['practiceSession', 'practiceSessions', practiceSession],
  ['favourite', 'favourites', { practiceId, isFavourite: true }],
]) {
  test(`returns a ${type} as it was sent`, async () => {
    const operation = createOperation(type, payload);
    await sendSync(user, [operation]);

    const { changes } = await sendSync(user);

    assert.deepEqual(changes[listName], [{ ...payload, modifiedAt: operation.modifiedAt }]);
  });

  test(`keeps the later of two ${type} operations on one key`, async () => {
    await sendSync(user, [createOperation(type, payload)]);

    const earlier = createOperation(type, payload, { modifiedAt: '2026-03-09T00:00:00Z' });
    const { results } = await sendSync(user, [earlier]);

    assert.equal(results[0].status, 'superseded');
  });
}

test('marks the user as onboarded once cycle settings exist', async () => {
  await sendSync(user, [createOperation('cycleSettings', cycleSettings)]);

  assert.equal((await user.request('GET', '/v1/me')).json().isOnboarded, true);
});

test('accepts the current date at UTC+14', async () => {
  const { results } = await sendSync(user, [createPeriodOperation('2026-03-11')]);

  assert.equal(results[0].status, 'applied');
});

test('drops the flow of a removed date', async () => {
  const removal = createPeriodOperation('2026-03-01', { isLogged: false, flow: 'heavy' });

  assert.equal((await sendSync(user, [removal])).changes.periodDays[0].flow, null);
});

test('treats UUIDs that differ in letter case as one key', async () => {
  const operations = [practiceId, practiceId.toUpperCase()].map(id =>
    createOperation('favourite', { practiceId: id, isFavourite: true })
  );

  assert.equal((await sendSync(user, operations)).changes.favourites.length, 1);
});

const REJECTED_OPERATIONS = {
  invalid_operation: {
    'an unknown type': createOperation('constructor', {}),
    'a null payload': createOperation('periodDay', null),
    '30 February': createPeriodOperation('2026-02-30'),
    'the year 0000': createPeriodOperation('0000-01-01'),
    'an unknown flow': createPeriodOperation('2026-03-01', { flow: 'spotting' }),
    'a null isLogged': createPeriodOperation('2026-03-01', { isLogged: null }),
    'a leap second': createPeriodOperation('2026-03-01', { modifiedAt: '2016-12-31T23:59:60Z' }),
    'a note': createOperation('dailyState', { date: '2026-03-01', energy: null, note: 'text' }),
    'a cycle of 46 days': createOperation('cycleSettings', {
      ...cycleSettings,
      avgCycleLength: 46,
    }),
  },
  future_date: { 'a date after the date at UTC+14': createPeriodOperation('2026-03-12') },
  unknown_practice: {
    'an unknown practice': createOperation('practiceSession', {
      ...practiceSession,
      practiceId: randomUUID(),
    }),
  },
};

for (const [code, operations] of Object.entries(REJECTED_OPERATIONS)) {
  for (const [description, operation] of Object.entries(operations)) {
    test(`rejects only the operation with ${description}`, async () => {
      const validOperation = createPeriodOperation('2026-03-02');

      const { results } = await sendSync(user, [operation, validOperation]);

      assert.deepEqual(results, [
        { operationId: operation.operationId, status: 'rejected', code },
        { operationId: validOperation.operationId, status: 'applied' },
      ]);
    });
  }
}

test('returns 400 for 501 operations', async () => {
  const operations = Array.from({ length: 501 }, (_, index) =>
    createPeriodOperation(getPastDate(index))
  );

  assert.equal((await user.request('POST', '/v1/sync', { operations })).statusCode, 400);
});

test('fits 500 operations of the largest type within the body limit', async () => {
  const operations = Array.from({ length: 500 }, () =>
    createOperation('practiceSession', { ...practiceSession, id: randomUUID() })
  );

  assert.equal((await sendSync(user, operations)).changes.practiceSessions.length, 500);
});
