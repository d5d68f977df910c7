import { toEntryContent } from '../../../src/domain/journalEntry.js';
import {
  describePattern,
  findPhasePatterns,
  getPatternRange,
} from '../../../src/domain/journalPatterns.js';
import { createForecast, listStartDates } from '../../support/forecast.js';

const LUTEAL_DATE = '2026-03-20';
const PRACTICES = [
  { id: 'exhale', title: 'Evening exhale' },
  { id: 'flow', title: 'Rising flow' },
];

const buildForecast = periodDates => createForecast({ periodDates, today: '2026-03-25' });

/** Pads `valueList` to `entryCount` luteal entries, and returns the luteal pattern. */
function findLutealPattern(valueList, entryCount = 5) {
  const entries = Array.from({ length: Math.max(entryCount, valueList.length) }, (_, index) => ({
    entryDate: LUTEAL_DATE,
    status: 'readable',
    ...toEntryContent({}),
    ...valueList[index],
  }));
  const forecast = buildForecast(['2026-03-01']);
  return findPhasePatterns({ entries, forecast, practices: PRACTICES }).at(-1);
}

describe('getPatternRange', () => {
  test('covers the last six cycles', () => {
    const startDates = listStartDates(Array(7).fill(28));

    expect(getPatternRange(buildForecast(startDates))).toEqual({
      startDate: '2025-10-12',
      endDate: '2026-03-25',
    });
  });

  test('is null without a logged period', () => {
    expect(getPatternRange(buildForecast([]))).toBeNull();
  });
});

describe('findPhasePatterns', () => {
  const tired = { tags: ['Tired'] };

  test('finds nothing in a phase with four entries', () => {
    expect(findLutealPattern([tired, tired], 4)).toMatchObject({ missingEntryCount: 1, tags: [] });
  });

  test.each([
    ['another phase', { entryDate: '2026-03-02' }],
    ['no phase', { entryDate: '2026-02-01' }],
    ['damaged content', { status: 'damaged' }],
  ])('does not count an entry with %s', (_name, values) => {
    expect(findLutealPattern([values]).missingEntryCount).toBe(1);
  });

  test('ranks repeated tags by frequency', () => {
    const valueList = [{ tags: ['Calm', 'Achy'] }, { tags: ['Calm', 'Tired'] }, tired, tired];

    expect(findLutealPattern(valueList).tags).toEqual(['Tired', 'Calm']);
  });

  test.each([
    [[2, 2, 2, 4, 4], [2]],
    [
      [4, 4, 2, 2, 1],
      [2, 4],
    ],
    [[1, 2, 3, 4, 5], []],
    [[1, 1, 2, 2, 3, 3], []],
  ])('finds in the moods %j the most frequent %j', (moods, expectedMoods) => {
    expect(findLutealPattern(moods.map(mood => ({ mood }))).moods).toEqual(expectedMoods);
  });

  test('ranks practices by the mean mood after them', () => {
    const pattern = findLutealPattern([
      { practiceId: 'flow', mood: 4 },
      { practiceId: 'exhale', mood: 5 },
    ]);

    expect(pattern.practiceTitles).toEqual(['Evening exhale', 'Rising flow']);
  });

  test.each([
    ['was followed by a mood below Good', { practiceId: 'flow', mood: 3 }],
    ['is no longer published', { practiceId: 'withdrawn', mood: 5 }],
  ])('omits a practice that %s', (_name, values) => {
    expect(findLutealPattern([values]).practiceTitles).toEqual([]);
  });
});

test.each([
  [
    { tags: ['Tired'], practiceTitles: ['Evening exhale'] },
    'In your luteal days you often noted Tired. You felt good after Evening exhale.',
  ],
  [
    { tags: ['Tired', 'Calm', 'Achy'], moods: [2, 3] },
    'In your luteal days you often noted Tired, Calm and Achy. Your mood was most often Tender or Okay.',
  ],
  [{ moods: [4] }, 'In your luteal days your mood was most often Good.'],
  [{}, 'In your luteal days each note has been a little different.'],
])('describePattern describes %j', (values, expectedText) => {
  const pattern = { phase: 'luteal', tags: [], moods: [], practiceTitles: [], ...values };

  expect(describePattern(pattern)).toBe(expectedText);
});
