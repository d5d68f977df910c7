import { findEarlyStart } from '../domain/earlyStart.js';
import { cycleNoticesChanged, cycleNoticesCleared } from './cycleNoticeSlice.js';
import { setCycleSettings, setPeriodDays } from './memberEdits.js';
import { selectCycleSettings, selectPeriodDates, selectPeriodDays } from './memberSelectors.js';

/**
 * Applies `changes` (`{ date, isLogged, flow? }`) at once, then raises the notices that they call
 * for. Returns the `undoChanges` that reverse them, and whether they made an early start.
 */
export function logPeriodChanges(changes) {
  return (dispatch, getState) => {
    const previousDays = selectPeriodDays(getState());
    const previousDates = selectPeriodDates(getState());
    const undoChanges = changes.map(({ date }) => previousDays[date] ?? { date, isLogged: false });
    dispatch(setPeriodDays(changes));

    const dates = selectPeriodDates(getState());
    const addedDates = dates.filter(date => !previousDays[date]?.isLogged);
    const keptDates = dates.filter(date => previousDays[date]?.isLogged);
    const earlyStart = findEarlyStart({ periodDates: keptDates, addedDates });

    // Choosing a flow changes no date, and leaves the notices as they are.
    if (addedDates.length > 0 || keptDates.length < previousDates.length) {
      dispatch(
        cycleNoticesChanged({
          earlyStart: earlyStart && { ...earlyStart, undoChanges },
          isResumeOffered: addedDates.length > 0 && selectCycleSettings(getState()).isPaused,
        })
      );
    }
    return { undoChanges, hasEarlyStart: earlyStart !== null };
  };
}

export function undoPeriodChanges(undoChanges) {
  return dispatch => {
    dispatch(setPeriodDays(undoChanges));
    dispatch(cycleNoticesCleared());
  };
}

/** Logs the dates between an early start and the previous period, which makes them one period. */
export function joinEarlyStart({ gapDates }) {
  return logPeriodChanges(gapDates.map(date => ({ date, isLogged: true })));
}

export function resumeTracking() {
  return dispatch => {
    dispatch(setCycleSettings({ isPaused: false }));
    dispatch(cycleNoticesChanged({ isResumeOffered: false }));
  };
}

/** The early start to show, unless another phone has removed its date since. */
export function selectEarlyStart(state) {
  const { earlyStart } = state.cycleNotice;
  return earlyStart && selectPeriodDays(state)[earlyStart.startDate]?.isLogged ? earlyStart : null;
}

export function selectIsResumeOffered(state) {
  return state.cycleNotice.isResumeOffered && selectCycleSettings(state).isPaused;
}

export function selectHasCycleNotice(state) {
  return selectEarlyStart(state) !== null || selectIsResumeOffered(state);
}
