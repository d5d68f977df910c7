// The texts name the event by its date only. They appear on lock screens, and a title or venue
// written by an editor could mention periods, phases or fertility.

function formatDay({ startsAt, timeZone }) {
  const options = { timeZone, weekday: 'long', day: 'numeric', month: 'long' };
  return startsAt.toLocaleDateString('en-GB', options).replace(',', '');
}

export function createPromotionMessage(event) {
  return {
    title: 'You have a seat',
    body: `A seat opened up, and you are now registered for the event on ${formatDay(event)}.`,
  };
}

export function createCancellationMessage(event) {
  return {
    title: 'Event cancelled',
    body: `The event on ${formatDay(event)} will not take place.`,
  };
}

/** `previousEvent` is the event before the edit: the member knows it by that date. */
export function createChangeMessage(previousEvent, { isTimeChanged, isVenueChanged }) {
  const subject = [isTimeChanged && 'time', isVenueChanged && 'venue']
    .filter(Boolean)
    .join(' and ');
  return {
    title: 'Event updated',
    body: `The event planned for ${formatDay(previousEvent)} has a new ${subject}. Tap to see the details.`,
  };
}
