import { createSlice } from '@reduxjs/toolkit';

export const CATALOGUE_LIST_NAMES = ['practices', 'hints', 'prompts'];

const EMPTY_LIST = { etag: null, items: [] };

const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState: { practices: EMPTY_LIST, hints: EMPTY_LIST, prompts: EMPTY_LIST },
  reducers: {
    listLoaded(state, { payload: { listName, etag, items } }) {
      state[listName] = { etag, items };
    },
  },
});

export const catalogueReducer = catalogueSlice.reducer;

/** Revalidates one of CATALOGUE_LIST_NAMES by its ETag. */
export function fetchCatalogueList(listName) {
  return async (dispatch, getState, { apiClient }) => {
    const { etag } = getState().catalogue[listName];
    const { status, headers, data } = await apiClient.get(`/v1/${listName}`, {
      headers: etag ? { 'If-None-Match': etag } : {},
      validateStatus: responseStatus => responseStatus === 200 || responseStatus === 304,
    });
    if (status === 304) return;
    dispatch(
      catalogueSlice.actions.listLoaded({ listName, etag: headers.etag, items: data.items })
    );
  };
}

/** @returns {import('../api/schema').components['schemas']['Practice'][]} */
export const selectPractices = state => state.catalogue.practices.items;
/** @returns {import('../api/schema').components['schemas']['Hint'][]} */
export const selectHints = state => state.catalogue.hints.items;
/** @returns {import('../api/schema').components['schemas']['Prompt'][]} */
export const selectPrompts = state => state.catalogue.prompts.items;

export const selectHasCatalogue = state => state.catalogue.practices.etag !== null;

export function selectPracticeById(state, practiceId) {
  return selectPractices(state).find(practice => practice.id === practiceId) ?? null;
}
