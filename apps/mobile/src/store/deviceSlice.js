import { createSlice } from '@reduxjs/toolkit';
import { toZonedTime } from '../domain/zonedTime.js';

/** The phone's clock and connection. Never persisted. */
const deviceSlice = createSlice({
  name: 'device',
  initialState: { nowMs: null, timeZone: null, today: null, time: null, isConnected: true },
  reducers: {
    clockRead(state, { payload }) {
      Object.assign(state, payload);
    },
    connectivityChanged(state, { payload: isConnected }) {
      state.isConnected = isConnected;
    },
  },
});

export const deviceReducer = deviceSlice.reducer;
export const { connectivityChanged } = deviceSlice.actions;

/** Reads the clock and time zone again, which moves `today` after midnight or travel. */
export function refreshClock() {
  return (dispatch, getState, { adapters: { clock, localization } }) => {
    const nowMs = clock.now();
    const timeZone = localization.getTimeZone();
    const { date, time } = toZonedTime(nowMs, timeZone);
    dispatch(deviceSlice.actions.clockRead({ nowMs, timeZone, today: date, time }));
  };
}

/** The time of the last clock reading, at most a minute old while the app is open. */
export const selectNowMs = state => state.device.nowMs;
export const selectTimeZone = state => state.device.timeZone;
export const selectToday = state => state.device.today;
export const selectLocalHour = state => Number(state.device.time.slice(0, 2));
export const selectIsConnected = state => state.device.isConnected;
