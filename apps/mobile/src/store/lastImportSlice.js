import { createSlice } from '@reduxjs/toolkit';

// Kept outside the Import screen, so that Undo is still there after a look at the Calendar.
const lastImportSlice = createSlice({
  name: 'lastImport',
  initialState: { addedDates: [] },
  reducers: {
    setImportedDates(state, { payload }) {
      state.addedDates = payload;
    },
  },
  selectors: {
    selectImportedDates: state => state.addedDates,
  },
});

export const { setImportedDates } = lastImportSlice.actions;
export const { selectImportedDates } = lastImportSlice.selectors;
export const lastImportReducer = lastImportSlice.reducer;
