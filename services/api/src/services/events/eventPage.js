/** A cursor is the sort key of a page's last event: `<startsAt in ms>_<id>`. */
export function parseEventCursor(cursor) {
  if (!cursor) {
    return undefined;
  }
  const [startsAtMs, id] = cursor.split('_');
  return { startsAt: new Date(Number(startsAtMs)), id };
}

/** `events` holds one more than `limit` when there is a next page. */
export function createEventPage(events, limit) {
  const items = events.slice(0, limit);
  const lastEvent = items.at(-1);
  return {
    items,
    nextCursor: events.length > limit ? `${lastEvent.startsAt.getTime()}_${lastEvent.id}` : null,
  };
}
