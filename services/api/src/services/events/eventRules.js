import { ApiError } from '../../errors.js';
import { hasEventStarted } from './seats.js';

function createFieldError(code, field, message, fieldText) {
  return new ApiError(422, code, message, { fields: { [field]: fieldText } });
}

function isKnownTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export function assertKnownTimeZone({ timeZone }) {
  if (!isKnownTimeZone(timeZone)) {
    throw createFieldError(
      'invalid_time_zone',
      'timeZone',
      `timeZone must be an IANA zone, received ${timeZone}`,
      'Choose a time zone such as Europe/Lisbon.'
    );
  }
}

export function assertFutureStart(context, event) {
  if (hasEventStarted(context, event)) {
    throw createFieldError(
      'starts_at_in_past',
      'startsAt',
      `startsAt must be in the future, received ${event.startsAt.toISOString()}`,
      'Choose a time in the future.'
    );
  }
}

export function assertSufficientCapacity({ capacity, registeredCount }) {
  if (capacity < registeredCount) {
    throw createFieldError(
      'capacity_below_registered',
      'capacity',
      `capacity must be at least the registered count ${registeredCount}, received ${capacity}`,
      `${registeredCount} members are registered, so keep at least ${registeredCount} seats.`
    );
  }
}

export function assertAllowedStatusChange(event, nextStatus) {
  if (event.status === 'cancelled') {
    throw new ApiError(422, 'event_cancelled', 'A cancelled event cannot be changed');
  }
  if (event.status === 'draft' && nextStatus === 'cancelled') {
    throw new ApiError(422, 'event_not_published', 'A draft cannot be cancelled');
  }
  if (nextStatus === 'draft' && event.registeredCount + event.waitlistedCount > 0) {
    throw new ApiError(
      422,
      'event_has_registrations',
      'An event with registrations cannot return to draft'
    );
  }
}
