import { createRetryingTask } from '../../../src/services/retryingTask.js';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function createFailingTask() {
  const startTimesSec = [];
  const retryingTask = createRetryingTask(async () => {
    startTimesSec.push(Date.now() / 1000);
    throw new Error('offline');
  });
  return { startTimesSec, ...retryingTask };
}

test('resolves with the error of a failed run', async () => {
  const { error } = await createFailingTask().run();

  expect(error.message).toBe('offline');
});

test('doubles the retry delay up to five minutes', async () => {
  const { run, startTimesSec } = createFailingTask();

  run();
  await jest.advanceTimersByTimeAsync(1_110_000);

  const delaysSec = startTimesSec.slice(1).map((timeSec, index) => timeSec - startTimesSec[index]);
  expect(delaysSec).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('does not retry after stop', async () => {
  const { run, stop, startTimesSec } = createFailingTask();
  await run();

  stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(startTimesSec).toHaveLength(1);
});

test('calls made during a run share one run that starts after it', async () => {
  const startTimesMs = [];
  const { run } = createRetryingTask(() => {
    startTimesMs.push(Date.now());
    return new Promise(resolve => setTimeout(resolve, 100));
  });

  run();
  await jest.advanceTimersByTimeAsync(10);
  run();
  run();
  await jest.advanceTimersByTimeAsync(1000);

  expect(startTimesMs).toEqual([0, 100]);
});
