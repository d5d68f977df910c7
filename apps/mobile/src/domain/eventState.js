import { formatCount } from './labels.js';

/** @typedef {import('../api/schema').components['schemas']['Event']} Event */

const MINUTE_MS = 60_000;

export function getEventEndMs(event) {
  return Date.parse(event.startsAt) + event.durationMin * MINUTE_MS;
}

/**
 * What the event offers this member now.
 * @param {Event} event
 * @returns {'cancelled' | 'ended' | 'started' | 'registered' | 'waitlisted' | 'open' |
 *   'waitlistOpen' | 'full'}
 */
export function getEventState(event, nowMs) {
  if (event.status === 'cancelled') return 'cancelled';
  if (getEventEndMs(event) <= nowMs) return 'ended';
  if (Date.parse(event.startsAt) <= nowMs) return 'started';
  if (event.registrationStatus) return event.registrationStatus;
  if (event.seatsLeft > 0) return 'open';
  return event.isWaitlistFull ? 'full' : 'waitlistOpen';
}

/** Returns the `label` and `tone` of the badge on an event's card. */
export function getEventBadge(event, nowMs) {
  const badges = {
    cancelled: { label: 'Cancelled', tone: 'muted' },
    ended: { label: 'Ended', tone: 'muted' },
    started: { label: 'Started', tone: 'muted' },
    registered: { label: 'You’re going', tone: 'positive' },
    waitlisted: { label: `No. ${event.waitlistPosition} on the waitlist`, tone: 'warm' },
    open: { label: `${formatCount(event.seatsLeft, 'seat')} left`, tone: 'warm' },
    waitlistOpen: { label: 'Full · waitlist open', tone: 'warm' },
    full: { label: 'Full', tone: 'muted' },
  };
  return badges[getEventState(event, nowMs)];
}
