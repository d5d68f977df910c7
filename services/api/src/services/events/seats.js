import { updateSeatCounts } from '../../db/events.js';
import { deletePendingPushes, enqueuePushes } from '../../db/pushOutbox.js';
import {
  markRegistrationCancelled,
  promoteWaitlistedRegistrations,
} from '../../db/registrations.js';
import { createPromotionMessage } from './pushMessages.js';

export const MAX_WAITLIST_LENGTH = 500;

export function hasEventStarted({ adapters }, event) {
  return event.startsAt.getTime() <= adapters.clock.now();
}

/** Promotes waitlisted members into free seats. The context's transaction must lock `event`. */
export async function fillFreeSeats(context, event) {
  const { database } = context;
  const { id: eventId, capacity } = event;
  if (event.status === 'published' && !hasEventStarted(context, event)) {
    const userIds = await promoteWaitlistedRegistrations(database, { eventId, capacity });
    await enqueuePushes(database, { userIds, eventId, ...createPromotionMessage(event) });
  }
  await updateSeatCounts(database, eventId);
}

/** Ends the user's registration, if any. The context's transaction must lock `event`. */
export async function releaseSeat(context, event, userId) {
  await markRegistrationCancelled(context.database, { eventId: event.id, userId });
  await deletePendingPushes(context.database, { eventId: event.id, userId });
  await fillFreeSeats(context, event);
}
