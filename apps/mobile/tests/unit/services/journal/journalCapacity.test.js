import { addDays } from '../../../../src/domain/dates.js';
import { createTestJournal } from '../../../support/journal.js';

const ENTRY_COUNT = 1000;
const FIRST_DATE = '2023-01-01';

function createMaximumLengthText(index) {
  const characters = Array.from(`${index} 🌙 سلام שלום 🧘🏽‍♀️ calm `.repeat(250));
  return characters.slice(0, 5000).join('');
}

test('1,000 entries of 5,000 characters with emoji and right-to-left text reopen', async () => {
  const { repository, restart } = createTestJournal();
  const expectedTexts = Array.from({ length: ENTRY_COUNT }, (_, index) =>
    createMaximumLengthText(index)
  );
  for (const [index, text] of expectedTexts.entries()) {
    await repository.saveEntry({ entryDate: addDays(FIRST_DATE, index), text });
  }

  const entries = await restart().readRange({ startDate: FIRST_DATE, endDate: '2026-03-11' });

  expect(Array.from(expectedTexts[0])).toHaveLength(5000);
  expect(entries.map(entry => entry.text)).toEqual(expectedTexts);
});
