import { DEFAULT_CYCLE_SETTINGS } from '../../../../src/domain/constants.js';
import { buildCycleForecast } from '../../../../src/domain/cycleForecast.js';
import { getFormatters } from '../../../../src/domain/formatters.js';
import { renderDocument } from '../../../../src/services/pdf/renderDocument.js';
import { EMBEDDED_FONT_FAMILIES } from '../../../../src/services/pdf/renderStyles.js';

const ENTRY = {
  entryDate: '2026-03-10',
  mood: 5,
  tags: [],
  text: '',
  promptText: null,
  photoIds: [],
};
const MARKUP_TEXT = '<img src=x onerror="alert(1)">';

function render({ periodDates = ['2026-03-01', '2026-03-02'], ...changes } = {}) {
  const cycleSettings = DEFAULT_CYCLE_SETTINGS;
  return renderDocument({
    range: { startDate: '2026-03-01', endDate: '2026-03-29' },
    forecast: buildCycleForecast({ periodDates, cycleSettings, today: '2026-03-29' }),
    formatters: getFormatters('en-GB'),
    firstWeekday: 1,
    entries: [],
    omittedEntryCount: 0,
    photoUris: new Map(),
    photoVariant: 'full',
    fontUris: Object.fromEntries(EMBEDDED_FONT_FAMILIES.map(name => [name, `data:,${name}`])),
    ...changes,
  });
}

function findMatches(html, pattern) {
  return [...html.matchAll(pattern)].map(match => match[1]);
}

function listDays(html, className) {
  const pattern = new RegExp(`<span class="day [^"]*${className}[^"]*">(\\d+)`, 'g');
  return findMatches(html, pattern).map(Number);
}

test.each([{ text: MARKUP_TEXT }, { tags: [MARKUP_TEXT] }, { promptText: MARKUP_TEXT }])(
  'prints %j as text',
  changes => {
    const html = render({ entries: [{ ...ENTRY, ...changes }] });

    expect(html).toContain('&lt;img src=x onerror=&quot;alert(1)&quot;&gt;');
    expect(html).not.toContain('<img');
  }
);

test('gives each entry its date, mood and cycle day', () => {
  expect(render({ entries: [ENTRY] })).toMatch(
    /Tuesday,? 10 March[^]*Bright · Day 10 · Follicular/
  );
});

test.each([
  ['logged', [1, 2]],
  ['fertile', [10, 11, 12, 13, 14, 16]],
  ['ovulation', [15]],
  ['predicted', [29]],
  ['note', [10]],
  ['outside', [30, 31]],
])('marks the %s days of the month grid', (className, expectedDays) => {
  expect(listDays(render({ entries: [ENTRY] }), className)).toEqual(expectedDays);
});

test.each([
  [0, 'SMTWTFS', 0],
  [1, 'MTWTFSS', 6],
  [6, 'SSMTWTF', 1],
])('starts the week on day %i', (firstWeekday, expectedHeadings, expectedBlankCount) => {
  const html = render({ firstWeekday, periodDates: [] });

  expect(findMatches(html, /<th>(\w)<\/th>/g).join('')).toBe(expectedHeadings);
  expect(findMatches(html, /(<td><\/td>)/g)).toHaveLength(expectedBlankCount);
});

test('draws each day of a twelve-month range once', () => {
  const html = render({ range: { startDate: '2025-03-12', endDate: '2026-03-11' } });

  expect(findMatches(html, /(<span class="day(?! outside))/g)).toHaveLength(365);
});

test('lists only the cycles that have a day in the range', () => {
  const html = render({
    periodDates: ['2026-01-04', '2026-02-01', '2026-03-03', '2026-03-28'],
    range: { startDate: '2026-03-01', endDate: '2026-03-20' },
  });

  expect(findMatches(html, /<th>(\d+ \w+) 2026<\/th>/g)).toEqual(['1 February', '3 March']);
});

test('says that the dates are estimates', () => {
  expect(render()).toContain('These dates are estimates, and not a way to prevent pregnancy.');
});

test('says that an empty range has no periods and no notes', () => {
  expect(render({ periodDates: [] })).toMatch(/No periods were logged[^]*No notes to show/);
});

test('embeds every font family that its styles name', () => {
  const html = render();
  const namedFamilies = new Set(findMatches(html, /((?:Fraunces|Figtree)-\w+)/g));

  expect(new Set(findMatches(html, /url\(data:,([\w-]+)\)/g))).toEqual(namedFamilies);
});
