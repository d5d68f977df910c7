import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { createPeriodOperation, getPastDate, sendSync } from '../support/sync.js';
import { createTestApp, createTestUser } from '../support/testApp.js';

let app;
before(async () => {
  app = await createTestApp();
});
after(() => app.close());

function createBatch(firstDayIndex, length) {
  return Array.from({ length }, (_, index) =>
    createPeriodOperation(getPastDate(firstDayIndex + index))
  );
}

function listDates({ changes }) {
  return changes.periodDays.map(({ date }) => date);
}

test('returns only the changes after the cursor', async () => {
  const user = await createTestUser(app);
  const { cursor } = await sendSync(user, [createPeriodOperation('2026-03-01')]);

  const response = await sendSync(user, [createPeriodOperation('2026-03-02')], cursor);

  assert.deepEqual(listDates(response), ['2026-03-02']);
});

test('returns a long history in pages of 2,000', async () => {
  const user = await createTestUser(app);
  for (const firstDayIndex of [0, 500, 1000, 1500, 2000]) {
    await sendSync(user, createBatch(firstDayIndex, 500));
  }

  const firstPage = await sendSync(user);
  const secondPage = await sendSync(user, [], firstPage.cursor);

  assert.deepEqual([listDates(firstPage).length, firstPage.hasMore], [2000, true]);
  assert.deepEqual([listDates(secondPage).length, secondPage.hasMore], [500, false]);
});

test('starts again when the cursor is ahead of the server', async () => {
  const user = await createTestUser(app);
  await sendSync(user, [createPeriodOperation('2026-03-01')]);

  assert.deepEqual(listDates(await sendSync(user, [], 900)), ['2026-03-01']);
});

test('starts again when only the pushed operations catch up with the cursor', async () => {
  const user = await createTestUser(app);

  assert.equal(listDates(await sendSync(user, createBatch(0, 3), 2)).length, 3);
});

test('skips no change while other phones are writing', async () => {
  const user = await createTestUser(app);
  let isWriting = true;
  const writes = Promise.all(
    Array.from({ length: 20 }, (_, index) => sendSync(user, createBatch(index * 3, 3)))
  ).finally(() => {
    isWriting = false;
  });

  const receivedDates = [];
  let page = { cursor: 0 };
  while (isWriting) {
    page = await sendSync(user, [], page.cursor);
    receivedDates.push(...listDates(page));
  }
  await writes;
  receivedDates.push(...listDates(await sendSync(user, [], page.cursor)));

  assert.equal(new Set(receivedDates).size, 60);
});

test('reaches the same state for any order, batching and repetition of operations', async () => {
  const operationArbitrary = fc
    .record({
      dayIndex: fc.nat(3),
      minute: fc.nat(3),
      isLogged: fc.boolean(),
      operationId: fc.uuid(),
    })
    .map(({ dayIndex, minute, ...rest }) =>
      createPeriodOperation(getPastDate(dayIndex), {
        ...rest,
        modifiedAt: `2026-03-10T09:0${minute}:00Z`,
      })
    );
  const operationsArbitrary = fc.uniqueArray(operationArbitrary, {
    selector: ({ operationId }) => operationId,
  });

  async function getFinalState(batches) {
    const user = await createTestUser(app);
    for (const batch of batches) {
      await sendSync(user, batch);
    }
    const { periodDays } = (await sendSync(user)).changes;
    return periodDays.sort((first, second) => first.date.localeCompare(second.date));
  }

  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async operations => {
      const reversedBatches = operations.toReversed().map(operation => [operation]);
      assert.deepEqual(
        await getFinalState([...reversedBatches, operations]),
        await getFinalState([operations])
      );
    }),
    { seed: 1, numRuns: 25 }
  );
});
