import { api } from './api.js';

const EVENT_TAG = 'Event';

const selectItems = response => response.items;

function createRegistrationMutation(method) {
  return {
    query: eventId => ({ method, url: `/v1/events/${eventId}/registration` }),
    // A failure reloads too: a 409 or 422 means that the event on screen is out of date.
    invalidatesTags: [EVENT_TAG],
    onQueryStarted(eventId, { dispatch, queryFulfilled }) {
      // The caller of the mutation reports a failure.
      queryFulfilled.then(
        ({ data }) =>
          dispatch(eventsApi.util.updateQueryData('getEvent', eventId, () => data.event)),
        () => {}
      );
    },
  };
}

const eventsApi = api.enhanceEndpoints({ addTagTypes: [EVENT_TAG] }).injectEndpoints({
  endpoints: build => ({
    listUpcomingEvents: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg: { city }, pageParam }) => ({
        url: '/v1/events',
        params: { city, cursor: pageParam },
      }),
      providesTags: [EVENT_TAG],
    }),
    listEventCities: build.query({
      query: () => ({ url: '/v1/event-cities' }),
      transformResponse: selectItems,
      providesTags: [EVENT_TAG],
    }),
    listMyEvents: build.query({
      query: () => ({ url: '/v1/me/events' }),
      transformResponse: selectItems,
      providesTags: [EVENT_TAG],
    }),
    getEvent: build.query({
      query: eventId => ({ url: `/v1/events/${encodeURIComponent(eventId)}` }),
      providesTags: [EVENT_TAG],
    }),
    registerForEvent: build.mutation(createRegistrationMutation('PUT')),
    cancelRegistration: build.mutation(createRegistrationMutation('DELETE')),
  }),
});

export const {
  useCancelRegistrationMutation,
  useGetEventQuery,
  useListEventCitiesQuery,
  useListMyEventsQuery,
  useListUpcomingEventsInfiniteQuery,
  useRegisterForEventMutation,
} = eventsApi;

/** Reloads every event and event list that is on screen. */
export function invalidateEvents() {
  return eventsApi.util.invalidateTags([EVENT_TAG]);
}
