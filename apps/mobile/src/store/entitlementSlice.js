import { createSlice } from '@reduxjs/toolkit';
import { selectNowMs } from './deviceSlice.js';

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { current: null },
  reducers: {
    entitlementLoaded(state, { payload }) {
      state.current = payload;
    },
  },
});

export const entitlementReducer = entitlementSlice.reducer;
export const { entitlementLoaded } = entitlementSlice.actions;

/** @returns {import('../api/schema').components['schemas']['Entitlement'] | null} */
export const selectEntitlement = state => state.entitlement.current;

/**
 * The server decides access; the phone only compares the end time, so this works offline.
 * @param {'premiumPractices' | 'prompts' | 'pdfExport'} capabilityName
 */
export function selectHasCapability(state, capabilityName) {
  const capability = selectEntitlement(state)?.capabilities[capabilityName];
  if (!capability?.isOpen) return false;
  return capability.until === null || Date.parse(capability.until) > selectNowMs(state);
}
