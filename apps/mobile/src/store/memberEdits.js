import { listOnboardingDates } from '../domain/onboarding.js';
import { selectToday } from './deviceSlice.js';
import { selectCycleSettings } from './memberSelectors.js';
import { queueEdits } from './sync.js';

/** Logs or removes `days` (`{ date, isLogged, flow? }`). Dates after today cannot be logged. */
export function setPeriodDays(days) {
  return (dispatch, getState) => {
    const today = selectToday(getState());
    const edits = days
      .filter(({ date, isLogged }) => !isLogged || date <= today)
      .map(({ date, isLogged, flow = null }) => ({
        type: 'periodDay',
        payload: { date, isLogged, flow: isLogged ? flow : null },
      }));
    dispatch(queueEdits(edits));
  };
}

/** Sets today's energy level, or clears it with null. */
export function setEnergy(energy) {
  return (dispatch, getState) => {
    const date = selectToday(getState());
    dispatch(queueEdits([{ type: 'dailyState', payload: { date, energy } }]));
  };
}

/** Changes any of `avgCycleLength`, `avgPeriodLength` and `isPaused`. */
export function setCycleSettings(changes) {
  return (dispatch, getState) => {
    const payload = { ...selectCycleSettings(getState()), ...changes };
    dispatch(queueEdits([{ type: 'cycleSettings', payload }]));
  };
}

/** Saving the same `id` again replaces that session. */
export function savePracticeSession({ id, practiceId, startedAt, localDate, completed }) {
  const payload = { id, practiceId, startedAt, localDate, completed };
  return queueEdits([{ type: 'practiceSession', payload }]);
}

export function setFavourite({ practiceId, isFavourite }) {
  return queueEdits([{ type: 'favourite', payload: { practiceId, isFavourite } }]);
}

/** Stores the onboarding answers. `startDate` is null when the periods were imported instead. */
export function completeOnboarding({ startDate, avgCycleLength, avgPeriodLength }) {
  return (dispatch, getState) => {
    const today = selectToday(getState());
    const dates = startDate ? listOnboardingDates({ startDate, avgPeriodLength, today }) : [];
    dispatch(setPeriodDays(dates.map(date => ({ date, isLogged: true }))));
    dispatch(setCycleSettings({ avgCycleLength, avgPeriodLength }));
  };
}
