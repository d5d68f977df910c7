import { createSlice } from '@reduxjs/toolkit';

/**
 * What the latest period edit left to offer. `earlyStart` is the result of `findEarlyStart` with
 * the `undoChanges` that reverse the edit.
 */
const initialState = { earlyStart: null, isResumeOffered: false };

const cycleNoticeSlice = createSlice({
  name: 'cycleNotice',
  initialState,
  reducers: {
    cycleNoticesChanged(state, { payload }) {
      Object.assign(state, payload);
    },
    cycleNoticesCleared: () => initialState,
  },
});

export const cycleNoticeReducer = cycleNoticeSlice.reducer;
export const { cycleNoticesChanged, cycleNoticesCleared } = cycleNoticeSlice.actions;
