import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} PeriodEdit The latest edit that the member can still undo.
 * @property {{ date: string, isLogged: boolean, flow: string | null }[]} undoChanges
 * @property {{ startDate: string, gapDates: string[] } | null} earlyStart
 */

const cycleNoticeSlice = createSlice({
  name: 'cycleNotice',
  initialState: { periodEdit: null, isResumeOffered: false },
  reducers: {
    setPeriodEdit(state, { payload }) {
      state.periodEdit = payload;
    },
    setResumeOffered(state, { payload }) {
      state.isResumeOffered = payload;
    },
  },
  selectors: {
    selectPeriodEdit: state => state.periodEdit,
    selectIsResumeOffered: state => state.isResumeOffered,
  },
});

export const { setPeriodEdit, setResumeOffered } = cycleNoticeSlice.actions;
export const { selectPeriodEdit, selectIsResumeOffered } = cycleNoticeSlice.selectors;
export const cycleNoticeReducer = cycleNoticeSlice.reducer;
