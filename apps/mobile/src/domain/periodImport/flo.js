import { parseJson } from './json.js';
import { getFlowForIntensity, listPeriodDates, parseTimestampDate } from './records.js';

export function isFloExport(json) {
  return Array.isArray(json.operationalData?.cycles);
}

export function readFloExport({ operationalData }) {
  return operationalData.cycles.flatMap((cycle, index) => readCycle(cycle, `Cycle ${index + 1}`));
}

function readCycle(cycle, location) {
  const startDate = parseTimestampDate(cycle?.period_start_date, location);
  const endDate = parseTimestampDate(cycle.period_end_date || startDate, location);
  const intensityByOffset = parseJson(cycle.period_intensity || '{}');
  return listPeriodDates({ startDate, endDate, location }).map((date, dayOffset) => ({
    date,
    flow: getFlowForIntensity(intensityByOffset?.[dayOffset]),
  }));
}
