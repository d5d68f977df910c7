import { sendRequest } from './serverProcess.js';
import { createPeriodOperation, getPastDate } from './sync.js';
import { waitUntil } from './waitUntil.js';

const WRITER_COUNT = 4;
const BATCH_SIZE = 3;

/**
 * Writes new dates concurrently until stopped. As a phone does, each writer sends its batch again
 * until the server acknowledges it.
 * @param {{ getUrl: () => string, token: string }} options
 */
export function startSyncWriters({ getUrl, token }) {
  const acknowledgedDates = [];
  const failureStatuses = new Set();
  let nextDayIndex = 0;
  let isRunning = true;

  function sendSync(body) {
    return sendRequest(`${getUrl()}/v1/sync`, { method: 'POST', token, body });
  }

  async function writeBatch() {
    const dates = Array.from({ length: BATCH_SIZE }, () => getPastDate(nextDayIndex++));
    const operations = dates.map(date => createPeriodOperation(date));
    await waitUntil(async () => {
      const { status } = await sendSync({ operations }).catch(() => ({ status: 'no response' }));
      if (status !== 200) {
        failureStatuses.add(status);
      }
      return status === 200;
    });
    acknowledgedDates.push(...dates);
  }

  const writers = Array.from({ length: WRITER_COUNT }, async () => {
    while (isRunning) {
      await writeBatch();
    }
  });

  return {
    failureStatuses,

    async waitForWrites() {
      const expectedCount = acknowledgedDates.length + 10 * BATCH_SIZE;
      await waitUntil(() => acknowledgedDates.length >= expectedCount);
    },

    /** Resolves with the acknowledged dates and the dates that the server returns, both sorted. */
    async stop() {
      isRunning = false;
      await Promise.all(writers);
      const storedDates = [];
      let page = { cursor: 0, hasMore: true };
      while (page.hasMore) {
        page = (await sendSync({ cursor: page.cursor, operations: [] })).body;
        storedDates.push(...page.changes.periodDays.map(({ date }) => date));
      }
      return { acknowledgedDates: acknowledgedDates.sort(), storedDates: storedDates.sort() };
    },
  };
}
