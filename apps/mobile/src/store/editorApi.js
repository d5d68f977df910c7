import { api } from './api.js';
import { refreshRemoteData } from './remoteData.js';

const EDITOR_TAG = 'EditorRecord';

/** Reloads everything that shows a saved record, the editor's own member screens included. */
const refreshAfterWrite = {
  invalidatesTags: record => (record ? [EDITOR_TAG, 'Event'] : []),
  onQueryStarted(argument, { dispatch, queryFulfilled }) {
    // The caller of the mutation reports a failure.
    queryFulfilled.then(
      () => dispatch(refreshRemoteData()),
      () => {}
    );
  },
};

/** `type` is the collection's path segment: practices, hints, prompts or events. */
const editorApi = api.enhanceEndpoints({ addTagTypes: [EDITOR_TAG, 'Event'] }).injectEndpoints({
  endpoints: build => ({
    listEditorRecords: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg: { type, status, search }, pageParam }) => ({
        url: `/v1/editor/${type}`,
        params: { status, search: search || null, cursor: pageParam },
      }),
      providesTags: [EDITOR_TAG],
    }),
    getEditorRecord: build.query({
      query: ({ type, id }) => ({ url: `/v1/editor/${type}/${id}` }),
      providesTags: [EDITOR_TAG],
      // A form that opened on a cached version would always end in a conflict.
      keepUnusedDataFor: 0,
    }),
    saveEditorRecord: build.mutation({
      query: ({ type, id, body }) =>
        id
          ? { method: 'PATCH', url: `/v1/editor/${type}/${id}`, data: body }
          : { method: 'POST', url: `/v1/editor/${type}`, data: body },
      ...refreshAfterWrite,
    }),
    cancelEditorEvent: build.mutation({
      query: eventId => ({ method: 'POST', url: `/v1/editor/events/${eventId}/cancel` }),
      ...refreshAfterWrite,
    }),
    listEventRegistrations: build.query({
      query: eventId => ({ url: `/v1/editor/events/${eventId}/registrations` }),
      transformResponse: response => response.items,
      providesTags: [EDITOR_TAG],
      keepUnusedDataFor: 0,
    }),
    getCoverage: build.query({
      query: () => ({ url: '/v1/editor/coverage' }),
      transformResponse: response => response.items,
      providesTags: [EDITOR_TAG],
    }),
    checkWording: build.query({
      query: texts => ({ method: 'POST', url: '/v1/editor/wording-checks', data: { texts } }),
      transformResponse: response => response.warnings,
    }),
    listTimeZones: build.query({
      query: () => ({ url: '/v1/editor/time-zones' }),
      transformResponse: response => response.items,
    }),
  }),
});

export const {
  useCancelEditorEventMutation,
  useCheckWordingQuery,
  useGetCoverageQuery,
  useGetEditorRecordQuery,
  useLazyGetCoverageQuery,
  useLazyGetEditorRecordQuery,
  useListEditorRecordsInfiniteQuery,
  useListEventRegistrationsQuery,
  useListTimeZonesQuery,
  useSaveEditorRecordMutation,
} = editorApi;
