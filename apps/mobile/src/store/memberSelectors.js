import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { DEFAULT_CYCLE_SETTINGS } from '../domain/constants.js';
import { buildCycleForecast } from '../domain/cycleForecast.js';
import { overlayOperations } from '../domain/syncRecords.js';
import { selectToday } from './deviceSlice.js';

// An acknowledgement moves a value from the queue to the records without changing it.
const KEEP_EQUAL_RESULT = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

function createRecordSelector(type) {
  return createSelector(
    state => state.records[type],
    state => state.queue.operations[type],
    overlayOperations
  );
}

/** `{ [date]: { date, isLogged, flow } }`, removed dates included. */
export const selectPeriodDays = createRecordSelector('periodDay');

/** The logged dates in ascending order. */
export const selectPeriodDates = createSelector(
  selectPeriodDays,
  periodDays =>
    Object.keys(periodDays)
      .filter(date => periodDays[date].isLogged)
      .sort(),
  KEEP_EQUAL_RESULT
);

const selectCycleSettingsRecords = createRecordSelector('cycleSettings');

export const selectHasCycleSettings = state => 'current' in selectCycleSettingsRecords(state);

export const selectCycleSettings = createSelector(
  selectCycleSettingsRecords,
  ({ current = DEFAULT_CYCLE_SETTINGS }) => {
    const { avgCycleLength, avgPeriodLength, isPaused } = current;
    return { avgCycleLength, avgPeriodLength, isPaused };
  },
  KEEP_EQUAL_RESULT
);

export const selectForecast = createSelector(
  selectPeriodDates,
  selectCycleSettings,
  selectToday,
  (periodDates, cycleSettings, today) => buildCycleForecast({ periodDates, cycleSettings, today })
);

const selectDailyStates = createRecordSelector('dailyState');

export const selectTodayEnergy = state =>
  selectDailyStates(state)[selectToday(state)]?.energy ?? null;

/** Recent sessions, and the last completed session of each practice. */
export const selectPracticeSessions = createSelector(
  createRecordSelector('practiceSession'),
  sessionsById => Object.values(sessionsById)
);

/** A Set of practice ids. */
export const selectFavouriteIds = createSelector(
  createRecordSelector('favourite'),
  favourites => new Set(Object.keys(favourites).filter(id => favourites[id].isFavourite))
);

/** False until the first sync on this phone has brought the member's history. */
export const selectHasSynced = state => state.records.cursor !== null;

/** False on a new phone while the member's dates are unknown, as opposed to empty. */
export const selectHasCycleData = state => selectHasSynced(state) || selectHasCycleSettings(state);
