import moment from 'moment';
import { PeriodImportError, quoteValue } from './PeriodImportError.js';
import { requireDate } from './records.js';

const MONTH_NAMES = moment.localeData('en').months();
const MONTH_COUNT = 12;

const TIME_SUFFIX = /(t|,? )\d{1,2}:\d{2}.*$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b/;
const SEPARATOR = /[ ,./-]+/;

/**
 * Creates the date parser for one file. Whether 03/04/2026 is in March or April can only be told
 * from the file's other dates, so it needs all of them first.
 *
 * @param {string[]} cells Every date cell of the file.
 * @returns {(cell: string, location: string) => string} Throws for a cell that is not a date.
 */
export function createCellDateParser(cells) {
  const isDayFirst = detectDayFirst(cells);
  return (cell, location) =>
    requireDate(formatParts(splitCell(cell), isDayFirst), { location, value: cell });
}

function splitCell(cell) {
  return cell
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .split(SEPARATOR)
    .filter(Boolean);
}

function isNumericWithYearLast(parts) {
  return /^\d{1,2} \d{1,2} (\d{2}|\d{4})$/.test(parts.join(' '));
}

function detectDayFirst(cells) {
  const pairs = cells
    .map(cell => ({ cell, parts: splitCell(cell) }))
    .filter(({ parts }) => isNumericWithYearLast(parts))
    .map(({ cell, parts }) => ({ cell, first: Number(parts[0]), second: Number(parts[1]) }));
  const dayFirstPair = pairs.find(pair => pair.first > MONTH_COUNT && pair.second <= MONTH_COUNT);
  const monthFirstPair = pairs.find(pair => pair.second > MONTH_COUNT && pair.first <= MONTH_COUNT);
  const ambiguousPair = pairs.find(
    ({ first, second }) => first !== second && Math.max(first, second) <= MONTH_COUNT
  );

  if (dayFirstPair && monthFirstPair) {
    throw new PeriodImportError(
      'mixed_date_order',
      `This file has the day first in ${quoteValue(dayFirstPair.cell)} and the month first in ` +
        `${quoteValue(monthFirstPair.cell)}. Write every date like 2026-03-25.`
    );
  }
  if (ambiguousPair && !dayFirstPair && !monthFirstPair) {
    throw new PeriodImportError(
      'ambiguous_date_order',
      `Ritu cannot tell the day from the month in dates such as ${quoteValue(ambiguousPair.cell)}. ` +
        'Write them like 2026-03-25 or 25 March 2026.'
    );
  }
  return !monthFirstPair;
}

function formatParts(parts, isDayFirst) {
  if (parts.length !== 3) {
    return null;
  }
  const [first, second, third] = parts;
  if (first.length === 4 && isDigits(first)) {
    return formatDate({ year: first, month: second, day: third });
  }
  const isMonthFirst = isNumericWithYearLast(parts) ? !isDayFirst : !isDigits(first);
  return isMonthFirst
    ? formatDate({ year: third, month: first, day: second })
    : formatDate({ year: third, month: second, day: first });
}

function formatDate({ year, month, day }) {
  const fullYear = year.length === 2 ? moment.parseTwoDigitYear(year) : year;
  const monthNumber = isDigits(month) ? month : getMonthNumber(month);
  return `${fullYear}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Returns 1-12 for an English month name or its abbreviation, and 0 for anything else. */
function getMonthNumber(name) {
  const isAbbreviationOf = monthName =>
    name.length >= 3 && monthName.toLowerCase().startsWith(name);
  return MONTH_NAMES.findIndex(isAbbreviationOf) + 1;
}

function isDigits(text) {
  return /^\d+$/.test(text);
}
