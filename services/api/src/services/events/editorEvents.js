import { isDeepStrictEqual } from 'node:util';
import {
  findEvent,
  insertEvent,
  lockEvent,
  searchEvents,
  updateEventFields,
} from '../../db/events.js';
import { deletePendingPushes, enqueuePushes } from '../../db/pushOutbox.js';
import { listActiveRegistrations, listActiveUserIds } from '../../db/registrations.js';
import { assertCurrentVersion } from '../editor/versionCheck.js';
import { listWordingWarnings } from '../wording/matcher.js';
import { createEventPage, parseEventCursor } from './eventPage.js';
import {
  assertAllowedStatusChange,
  assertFutureStart,
  assertKnownTimeZone,
  assertSufficientCapacity,
} from './eventRules.js';
import { createEventNotFoundError } from './memberEvents.js';
import { createCancellationMessage, createChangeMessage } from './pushMessages.js';
import { fillFreeSeats } from './seats.js';

const TIME_FIELDS = ['startsAt', 'timeZone', 'durationMin'];
const VENUE_FIELDS = ['city', 'venueName', 'address', 'lat', 'lng'];

export async function getEditorEventPage({ database }, { status, search, cursor, limit }) {
  const events = await searchEvents(database, {
    status,
    search: search?.trim(),
    before: parseEventCursor(cursor),
    limit: limit + 1,
  });
  return createEventPage(events.map(addWarnings), limit);
}

export async function getEditorEvent({ database }, eventId) {
  const event = await findEvent(database, eventId);
  if (!event) {
    throw createEventNotFoundError(eventId);
  }
  return addWarnings(event);
}

export async function getEventRegistrations(context, eventId) {
  const event = await getEditorEvent(context, eventId);
  return listActiveRegistrations(context.database, event.id);
}

export async function createEvent(context, input) {
  const fields = normalizeFields(input);
  assertKnownTimeZone(fields);
  assertFutureStart(context, fields);
  return addWarnings(await insertEvent(context.database, fields));
}

/** Applies an editor's changes and, in the same transaction, moves seats and queues pushes. */
export function updateEvent({ database, adapters }, eventId, { version, ...input }) {
  return database.transaction(async transaction => {
    const context = { database: transaction, adapters };
    const event = await lockEvent(transaction, eventId);
    if (!event) {
      throw createEventNotFoundError(eventId);
    }
    assertCurrentVersion(event, version);

    const nextEvent = { ...event, ...normalizeFields(input) };
    if (!isDeepStrictEqual(nextEvent, { ...event })) {
      assertValidChange(context, event, nextEvent);
      await updateEventFields(transaction, eventId, nextEvent);
      await notifyRegistrants(transaction, event, nextEvent);
      await fillFreeSeats(context, nextEvent);
    }
    return getEditorEvent(context, eventId);
  });
}

function normalizeFields(input) {
  const fields = Object.fromEntries(
    Object.entries(input).map(([field, value]) => [
      field,
      typeof value === 'string' ? value.trim() : value,
    ])
  );
  return { ...fields, ...(input.startsAt && { startsAt: new Date(input.startsAt) }) };
}

function addWarnings(event) {
  const { title, description, venueName } = event;
  return { ...event, warnings: listWordingWarnings({ title, description, venueName }) };
}

function isAnyFieldChanged(event, nextEvent, fields) {
  return fields.some(field => !isDeepStrictEqual(event[field], nextEvent[field]));
}

function assertValidChange(context, event, nextEvent) {
  assertAllowedStatusChange(event, nextEvent.status);
  assertKnownTimeZone(nextEvent);
  assertSufficientCapacity(nextEvent);
  const isPublishing = event.status === 'draft' && nextEvent.status === 'published';
  if (isPublishing || isAnyFieldChanged(event, nextEvent, ['startsAt'])) {
    assertFutureStart(context, nextEvent);
  }
}

async function notifyRegistrants(transaction, event, nextEvent) {
  const eventId = event.id;
  const enqueueMessage = async message => {
    const userIds = await listActiveUserIds(transaction, eventId);
    await enqueuePushes(transaction, { userIds, eventId, ...message });
  };
  const isTimeChanged = isAnyFieldChanged(event, nextEvent, TIME_FIELDS);
  const isVenueChanged = isAnyFieldChanged(event, nextEvent, VENUE_FIELDS);

  if (nextEvent.status === 'cancelled') {
    // The cancellation makes every unsent message about this event untrue.
    await deletePendingPushes(transaction, { eventId });
    await enqueueMessage(createCancellationMessage(event));
  } else if (isTimeChanged || isVenueChanged) {
    await enqueueMessage(createChangeMessage(event, { isTimeChanged, isVenueChanged }));
  }
}
