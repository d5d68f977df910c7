import { createApi } from '@reduxjs/toolkit/query/react';

/** Sends an axios request config. The error is ApiError's fields as a plain object. */
async function sendRequest(requestConfig, { extra: { apiClient } }) {
  try {
    const { data } = await apiClient.request(requestConfig);
    return { data };
  } catch (error) {
    return { error: { ...error, message: error.message } };
  }
}

/** Server data that is never persisted. Features add their endpoints with `injectEndpoints`. */
export const api = createApi({
  baseQuery: sendRequest,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
