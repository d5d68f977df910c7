import { DAY_MS } from '../../constants.js';
import {
  findMemberEvent,
  listRegisteredEvents,
  listUpcomingCities,
  listUpcomingEvents,
} from '../../db/memberEvents.js';
import { ApiError } from '../../errors.js';
import { createEventPage, parseEventCursor } from './eventPage.js';
import { MAX_WAITLIST_LENGTH } from './seats.js';

const PAST_EVENT_VISIBILITY_MS = 30 * DAY_MS;

export function createEventNotFoundError(eventId) {
  return new ApiError(404, 'not_found', `No event has the id ${eventId}`);
}

// Extends the row in place: copying each row of a list was its largest single cost.
function addAvailability(event) {
  return Object.assign(event, {
    seatsLeft: event.capacity - event.registeredCount,
    isWaitlistFull: event.waitlistedCount >= MAX_WAITLIST_LENGTH,
  });
}

export async function getUpcomingEventPage({ database, adapters }, userId, query) {
  const events = await listUpcomingEvents(database, {
    userId,
    now: new Date(adapters.clock.now()),
    city: query.city,
    after: parseEventCursor(query.cursor),
    limit: query.limit + 1,
  });
  return createEventPage(events.map(addAvailability), query.limit);
}

export async function getRegisteredEvents({ database, adapters }, userId) {
  const startsAfter = new Date(adapters.clock.now() - PAST_EVENT_VISIBILITY_MS);
  const events = await listRegisteredEvents(database, { userId, startsAfter });
  return events.map(addAvailability);
}

export async function getMemberEvent({ database }, userId, eventId) {
  const event = await findMemberEvent(database, { userId, eventId });
  if (!event) {
    throw createEventNotFoundError(eventId);
  }
  return addAvailability(event);
}

export function getUpcomingCities({ database, adapters }) {
  return listUpcomingCities(database, new Date(adapters.clock.now()));
}
