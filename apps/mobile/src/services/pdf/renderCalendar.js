import { getDayStatus } from '../../domain/cycleForecast.js';
import {
  addDays,
  getDayOfMonth,
  getMonth,
  getWeekdayIndex,
  listDates,
  listMonthDates,
} from '../../domain/dates.js';
import { ESTIMATE_NOTICE } from '../../domain/labels.js';
import { splitIntoChunks } from './chunks.js';
import { markup } from './markup.js';

const DAYS_PER_WEEK = 7;
const MAX_LARGE_MONTH_COUNT = 4;
const LEGEND = [
  ['logged', 'Logged'],
  ['predicted', 'Predicted'],
  ['fertile', 'Fertile'],
  ['ovulation', 'Ovulation'],
  ['note', 'Note'],
];

function listMonths({ startDate, endDate }) {
  return [...new Set(listDates(startDate, endDate).map(getMonth))];
}

function renderDay(date, { range, forecast, entryDates }) {
  const isInRange = date >= range.startDate && date <= range.endDate;
  const classNames = isInRange
    ? [getDayStatus(forecast, date).dayState, entryDates.has(date) && 'note']
    : ['outside'];
  const className = ['day', ...classNames].filter(Boolean).join(' ');
  return markup`<span class="${className}">${getDayOfMonth(date)}</span>`;
}

function renderMonth(month, content) {
  const { formatters, firstWeekday } = content;
  const firstDate = `${month}-01`;
  const blankCount = getWeekdayIndex(firstDate, firstWeekday);
  const gridDates = listDates(addDays(firstDate, -blankCount), listMonthDates(month).at(-1));
  const weeks = splitIntoChunks(gridDates, DAYS_PER_WEEK);
  const headings = weeks[0].map(date => markup`<th>${formatters.formatNarrowWeekday(date)}</th>`);
  const rows = weeks.map(
    week =>
      markup`<tr>${week.map(
        date => markup`<td>${date >= firstDate && renderDay(date, content)}</td>`
      )}</tr>`
  );
  return markup`<div class="month">
    <h3>${formatters.formatMonthYear(firstDate)}</h3>
    <table><tr>${headings}</tr>${rows}</table>
  </div>`;
}

export function renderCalendar({ range, forecast, formatters, firstWeekday, entries }) {
  const entryDates = new Set(entries.map(entry => entry.entryDate));
  const content = { range, forecast, formatters, firstWeekday, entryDates };
  const months = listMonths(range);
  const columnCount = months.length > MAX_LARGE_MONTH_COUNT ? 3 : 2;
  const rows = splitIntoChunks(months, columnCount).map(
    row =>
      markup`<div class="month-row columns-${columnCount}">${row.map(month => renderMonth(month, content))}</div>`
  );
  const legendItems = LEGEND.map(
    ([state, label]) => markup`<span><i class="day ${state}"></i>${label}</span>`
  );
  return markup`<section class="new-page">
    <h2>Your calendar</h2>
    <p class="legend">${legendItems}</p>
    <p class="caption">${ESTIMATE_NOTICE}</p>
    ${rows}
  </section>`;
}
