import { getFormatters } from '../../../src/domain/formatters.js';
import { toEntryContent } from '../../../src/domain/journalEntry.js';
import { createExcerpt } from '../../../src/domain/journalSearch.js';
import { formatEntryDate, summariseEntry } from '../../../src/domain/journalSummary.js';

test.each([
  ['2026-01-01', 'Today'],
  ['2025-12-31', 'Yesterday'],
  ['2025-12-30', '30 December 2025'],
  ['2026-01-02', 'Friday 2 January'],
])('formatEntryDate formats %s on 1 January 2026 as "%s"', (date, expectedText) => {
  const context = { today: '2026-01-01', formatters: getFormatters('en-GB') };

  expect(formatEntryDate(date, context)).toBe(expectedText);
});

test('formatEntryDate omits the weekday when isShort', () => {
  const context = { today: '2026-10-05', formatters: getFormatters('en-GB'), isShort: true };

  expect(formatEntryDate('2026-09-30', context)).toBe('30 September');
});

test.each([
  [{ mood: 3, text: ' Slow\n\nmorning ' }, 'Slow morning'],
  [{ mood: 3, tags: ['Tired'], photoIds: ['a', 'b'] }, 'Okay, Tired, 2 photos'],
])('summariseEntry summarises %j as "%s"', (values, expectedText) => {
  expect(summariseEntry(toEntryContent(values))).toBe(expectedText);
});

describe('createExcerpt', () => {
  const text = 'one two three four five six seven eight Café ten';

  test('starts six words before the first match', () => {
    expect(createExcerpt(text, 'cafe')).toBe('…three four five six seven eight Café ten');
  });

  test('starts at the beginning when the match is in a tag', () => {
    expect(createExcerpt(text, 'tired')).toBe(text);
  });
});
