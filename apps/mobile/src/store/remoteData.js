import { CATALOGUE_LIST_NAMES, fetchCatalogueList } from './catalogueSlice.js';
import { entitlementLoaded } from './entitlementSlice.js';

function fetchUser() {
  return async (dispatch, getState, { adapters, apiClient, onUserLoaded }) => {
    const locale = adapters.localization.getLocale();
    let { data: user } = await apiClient.get('/v1/me');
    if (user.locale !== locale) ({ data: user } = await apiClient.patch('/v1/me', { locale }));
    await onUserLoaded(user);
  };
}

function fetchEntitlement() {
  return async (dispatch, getState, { apiClient }) => {
    const { data } = await apiClient.get('/v1/entitlement');
    dispatch(entitlementLoaded(data));
  };
}

/** Callers use `refreshRemoteData`, so that an old response never lands after a newer one. */
export function fetchRemoteData() {
  return async dispatch => {
    const thunks = [
      fetchUser(),
      fetchEntitlement(),
      ...CATALOGUE_LIST_NAMES.map(fetchCatalogueList),
    ];
    const outcomes = await Promise.allSettled(thunks.map(thunk => dispatch(thunk)));
    const failure = outcomes.find(outcome => outcome.status === 'rejected');
    if (failure) throw failure.reason;
  };
}

/** Reloads the user, entitlement and catalogue. Resolves with `{ error }`, null on success. */
export function refreshRemoteData() {
  return (dispatch, getState, { refreshTask }) => refreshTask.run();
}
