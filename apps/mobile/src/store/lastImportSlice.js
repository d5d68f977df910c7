import { createSlice } from '@reduxjs/toolkit';

/** Kept outside the Import screen, so that Undo is still there after a look at the Calendar. */
const lastImportSlice = createSlice({
  name: 'lastImport',
  initialState: { addedDates: [] },
  reducers: {
    importedDatesChanged(state, { payload }) {
      state.addedDates = payload;
    },
  },
});

export const lastImportReducer = lastImportSlice.reducer;
export const { importedDatesChanged } = lastImportSlice.actions;

export const selectImportedDates = state => state.lastImport.addedDates;
