import { lockEvent, updateSeatCounts } from '../../db/events.js';
import { findActiveRegistration, saveRegistration } from '../../db/registrations.js';
import { ApiError } from '../../errors.js';
import { runAccountTransaction } from '../accountTransaction.js';
import { createEventNotFoundError, getMemberEvent } from './memberEvents.js';
import { hasEventStarted, MAX_WAITLIST_LENGTH, releaseSeat } from './seats.js';

export function registerForEvent(context, userId, eventId) {
  return runAccountTransaction(context, userId, async transactionContext => {
    const { database } = transactionContext;
    const event = await lockVisibleEvent(database, eventId);
    assertRegistrationOpen(context, event);
    if (!(await findActiveRegistration(database, { eventId, userId }))) {
      await saveRegistration(database, { eventId, userId, status: chooseStatus(event) });
      await updateSeatCounts(database, eventId);
    }
    return getRegistrationResult(transactionContext, userId, eventId);
  });
}

export function cancelRegistration(context, userId, eventId) {
  return runAccountTransaction(context, userId, async transactionContext => {
    const event = await lockVisibleEvent(transactionContext.database, eventId);
    await releaseSeat(transactionContext, event, userId);
    return getRegistrationResult(transactionContext, userId, eventId);
  });
}

async function lockVisibleEvent(transaction, eventId) {
  const event = await lockEvent(transaction, eventId);
  if (!event || event.status === 'draft') {
    throw createEventNotFoundError(eventId);
  }
  return event;
}

function assertRegistrationOpen(context, event) {
  if (event.status === 'cancelled') {
    throw new ApiError(422, 'event_cancelled', `Event ${event.id} is cancelled`);
  }
  if (hasEventStarted(context, event)) {
    throw new ApiError(422, 'event_started', `Event ${event.id} has started`);
  }
}

function chooseStatus(event) {
  if (event.registeredCount < event.capacity) {
    return 'registered';
  }
  if (event.waitlistedCount < MAX_WAITLIST_LENGTH) {
    return 'waitlisted';
  }
  throw new ApiError(409, 'event_full', `The waitlist has its maximum of ${MAX_WAITLIST_LENGTH}`);
}

async function getRegistrationResult(context, userId, eventId) {
  const event = await getMemberEvent(context, userId, eventId);
  return {
    status: event.registrationStatus ?? 'cancelled',
    waitlistPosition: event.waitlistPosition,
    event,
  };
}
