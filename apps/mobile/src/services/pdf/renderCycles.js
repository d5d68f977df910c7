import { CYCLE_LENGTH_RANGE } from '../../domain/constants.js';
import { listCycles } from '../../domain/cycleHistory.js';
import { formatCount } from '../../domain/labels.js';
import { markup } from './markup.js';

/** The cycles that have a day in the range, oldest first. */
export function listCyclesInRange(forecast, { startDate, endDate }) {
  return listCycles(forecast)
    .filter(cycle => cycle.startDate <= endDate && (cycle.endDate ?? endDate) >= startDate)
    .reverse();
}

function renderCycleRow({ startDate, periodLength, length }, formatters) {
  const barDayCount = Math.min(length ?? periodLength, CYCLE_LENGTH_RANGE.max);
  const barPercent = (100 * barDayCount) / CYCLE_LENGTH_RANGE.max;
  const periodPercent = Math.min(100, (100 * periodLength) / barDayCount);
  return markup`<tr>
    <th>${formatters.formatFullDate(startDate)}</th>
    <td>${formatCount(periodLength, 'day')}</td>
    <td>${length ? formatCount(length, 'day') : 'Ongoing'}</td>
    <td class="bar-cell"><div class="bar" style="width: ${barPercent}%">
      <div style="width: ${periodPercent}%"></div>
    </div></td>
  </tr>`;
}

export function renderCycles({ cycles, formatters }) {
  const table = markup`<table class="cycles">
    <thead><tr><th>Began</th><th>Period</th><th>Cycle</th><td></td></tr></thead>
    <tbody>${cycles.map(cycle => renderCycleRow(cycle, formatters))}</tbody>
  </table>`;
  return markup`<section class="unbroken">
    <h2>Your cycles</h2>
    ${cycles.length > 0 ? table : markup`<p class="empty">No periods were logged in these dates.</p>`}
  </section>`;
}
