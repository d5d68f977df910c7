import { createSlice } from '@reduxjs/toolkit';

/** Settings that belong to this phone and are not synced. */
const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    /** 'system', 'light' or 'dark' */
    appearance: 'system',
    /** 0 (Sunday) to 6, or null to follow the phone */
    firstWeekday: null,
    isDailyReminderOn: false,
    dailyReminderTime: '08:00',
    isPeriodReminderOn: false,
    isAppLockOn: false,
    isSoundEnabled: true,
    isVoiceEnabled: true,
    hasSeenPracticeNotice: false,
  },
  reducers: {
    preferencesChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { preferencesChanged } = preferencesSlice.actions;

export const selectPreferences = state => state.preferences;
