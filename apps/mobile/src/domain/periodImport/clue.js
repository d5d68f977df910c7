import { parseTimestampDate } from './records.js';

const FLOW_BY_OPTION = new Map([
  ['spotting', 'spotting'],
  ['light', 'light'],
  ['medium', 'medium'],
  ['heavy', 'heavy'],
  ['very_heavy', 'heavy'],
]);

export function isClueMeasurements(json) {
  return Array.isArray(json) && json.some(item => item?.type && item.date);
}

/** Reads Clue's measurements.json. */
export function readClueMeasurements(measurements) {
  return measurements.flatMap((measurement, index) => {
    const option = getBleedingOption(measurement);
    return option === 'none' ? [] : createRecord(measurement.date, option, index);
  });
}

export function isClueBackup(json) {
  return Array.isArray(json.data) && json.data.some(item => item?.day);
}

/** Reads Clue's older .cluedata backup. */
export function readClueBackup({ data }) {
  return data.flatMap((item, index) =>
    item?.period ? createRecord(item.day, item.period, index) : []
  );
}

function getBleedingOption(measurement) {
  if (measurement?.type === 'period') {
    return [measurement.value].flat()[0]?.option;
  }
  return measurement?.type === 'spotting' ? 'spotting' : 'none';
}

function createRecord(timestamp, option, index) {
  return {
    date: parseTimestampDate(timestamp, `Entry ${index + 1}`),
    flow: FLOW_BY_OPTION.get(option) ?? null,
  };
}
