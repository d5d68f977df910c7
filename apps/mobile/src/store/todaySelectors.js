import { createSelector } from '@reduxjs/toolkit';
import { getDayStatus } from '../domain/cycleForecast.js';
import { pickDailyHint, pickDailyPractice } from '../domain/dailyPick.js';
import { selectHints, selectPractices } from './catalogueSlice.js';
import { selectToday } from './deviceSlice.js';
import { selectHasCapability } from './entitlementSlice.js';
import { selectForecast, selectPracticeSessions, selectTodayEnergy } from './memberSelectors.js';

export const selectTodayStatus = createSelector(selectForecast, selectToday, getDayStatus);

/** The phase that practices and hints follow; null while paused or without an estimate. */
export function selectTodayPhase(state) {
  return selectForecast(state).isPaused ? null : selectTodayStatus(state).phase;
}

export const selectDailyPractice = createSelector(
  selectPractices,
  selectToday,
  selectTodayPhase,
  selectTodayEnergy,
  state => selectHasCapability(state, 'premiumPractices'),
  selectPracticeSessions,
  (practices, date, phase, energy, hasPremiumAccess, sessions) =>
    pickDailyPractice({ practices, date, phase, energy, hasPremiumAccess, sessions })
);

export const selectIsDailyPracticeDone = createSelector(
  selectDailyPractice,
  selectPracticeSessions,
  selectToday,
  (practice, sessions, today) =>
    sessions.some(
      session =>
        session.completed && session.localDate === today && session.practiceId === practice?.id
    )
);

export const selectDailyHint = createSelector(
  selectHints,
  selectToday,
  selectTodayPhase,
  selectTodayEnergy,
  (hints, date, phase, energy) => pickDailyHint({ hints, date, phase, energy })
);
