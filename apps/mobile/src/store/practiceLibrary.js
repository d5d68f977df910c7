import { createSelector } from '@reduxjs/toolkit';
import { listLibraryItems } from '../domain/practiceLibrary.js';
import { selectPractices } from './catalogueSlice.js';
import { selectToday } from './deviceSlice.js';
import { selectHasCapability } from './entitlementSlice.js';
import { selectFavouriteIds, selectPracticeSessions } from './memberSelectors.js';

export const selectHasPremiumAccess = state => selectHasCapability(state, 'premiumPractices');

/** Takes the `filter` of `listLibraryItems` as its second argument. */
export const selectLibraryItems = createSelector(
  selectPractices,
  (state, filter) => filter,
  selectToday,
  selectHasPremiumAccess,
  selectFavouriteIds,
  selectPracticeSessions,
  (practices, filter, date, hasPremiumAccess, favouriteIds, sessions) =>
    listLibraryItems({ practices, filter, date, hasPremiumAccess, favouriteIds, sessions })
);
