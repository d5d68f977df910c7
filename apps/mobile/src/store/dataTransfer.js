import { formatPeriodCsv } from '../domain/periodCsv.js';
import { createImportPlan } from '../domain/periodImport/importPlan.js';
import { selectToday } from './deviceSlice.js';
import { importedDatesChanged, selectImportedDates } from './lastImportSlice.js';
import { setPeriodDays } from './memberEdits.js';
import { selectHasSynced, selectPeriodDates, selectPeriodDays } from './memberSelectors.js';
import { syncNow } from './sync.js';

/** Logs those of a file's `periodDays` that are not logged yet. */
export function importPeriodDays(periodDays) {
  return (dispatch, getState) => {
    const { newDays } = createImportPlan(periodDays, selectPeriodDates(getState()));
    dispatch(setPeriodDays(newDays.map(day => ({ ...day, isLogged: true }))));
    dispatch(importedDatesChanged(newDays.map(({ date }) => date)));
  };
}

export function undoImport() {
  return (dispatch, getState) => {
    const dates = selectImportedDates(getState());
    dispatch(setPeriodDays(dates.map(date => ({ date, isLogged: false }))));
    dispatch(importedDatesChanged([]));
  };
}

/** Shares the logged days as CSV. It needs a connection only on a phone that has never synced. */
export function sharePeriodCsv() {
  return async (dispatch, getState, { adapters }) => {
    if (!selectHasSynced(getState())) await dispatch(requireSync());
    const loggedDays = Object.values(selectPeriodDays(getState())).filter(day => day.isLogged);
    await adapters.sharing.shareText({
      text: formatPeriodCsv(loggedDays),
      fileName: `ritu-period-days-${selectToday(getState())}.csv`,
      mimeType: 'text/csv',
    });
  };
}

/** Shares everything that the server holds about the member, queued edits included. */
export function shareAccountData() {
  return async (dispatch, getState, { adapters, apiClient }) => {
    await dispatch(requireSync());
    const { data } = await apiClient.get('/v1/me/export');
    await adapters.sharing.shareText({
      text: JSON.stringify(data, null, 2),
      fileName: `ritu-data-${selectToday(getState())}.json`,
      mimeType: 'application/json',
    });
  };
}

function requireSync() {
  return async dispatch => {
    const { error } = await dispatch(syncNow());
    if (error) throw error;
  };
}
