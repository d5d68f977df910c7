/** For each operation type: its collection in a sync response, and the key that edits compete on. */
export const RECORD_TYPES = {
  periodDay: { collection: 'periodDays', getKey: record => record.date },
  dailyState: { collection: 'dailyStates', getKey: record => record.date },
  cycleSettings: { collection: 'cycleSettings', getKey: () => 'current' },
  practiceSession: { collection: 'practiceSessions', getKey: record => record.id },
  favourite: { collection: 'favourites', getKey: record => record.practiceId },
};

const CACHED_DAILY_STATE_COUNT = 60;
const CACHED_SESSION_COUNT = 200;

export function getOperationKey({ type, payload }) {
  return RECORD_TYPES[type].getKey(payload);
}

/** Returns `records` with the payloads of pending `operations` on top; both are keyed alike. */
export function overlayOperations(records, operations) {
  const result = { ...records };
  for (const [key, operation] of Object.entries(operations)) result[key] = operation.payload;
  return result;
}

/**
 * Returns the ISO time of an edit made at `serverNowMs`. It is later than the value being replaced,
 * so the edit wins over what the member saw even when the phone's clock was just set back.
 */
export function createModifiedAt(serverNowMs, replacedModifiedAt) {
  const earliestMs = replacedModifiedAt ? Date.parse(replacedModifiedAt) + 1 : 0;
  return new Date(Math.max(serverNowMs, earliestMs)).toISOString();
}

function trimDailyStates(dailyStates) {
  const latestDates = Object.keys(dailyStates).sort().slice(-CACHED_DAILY_STATE_COUNT);
  return Object.fromEntries(latestDates.map(date => [date, dailyStates[date]]));
}

function trimSessions(sessionsById) {
  const sessions = Object.values(sessionsById).sort((a, b) => (a.startedAt < b.startedAt ? -1 : 1));
  const lastCompletedByPractice = new Map(
    sessions.filter(session => session.completed).map(session => [session.practiceId, session])
  );
  const keptSessions = [
    ...lastCompletedByPractice.values(),
    ...sessions.slice(-CACHED_SESSION_COUNT),
  ];
  return Object.fromEntries(keptSessions.map(session => [session.id, session]));
}

// The server keeps all history. The phone needs only today's energy, recent sessions and the last
// completion of each practice, and Android cannot read a stored value over 2 MB.
const TRIM_FUNCTIONS = { dailyState: trimDailyStates, practiceSession: trimSessions };

/** Returns the cached `records` of `type` updated with the server's `changedRecords`. */
export function mergeChanges(type, records, changedRecords) {
  if (changedRecords.length === 0) return records;
  const merged = { ...records };
  for (const record of changedRecords) merged[RECORD_TYPES[type].getKey(record)] = record;
  return TRIM_FUNCTIONS[type]?.(merged) ?? merged;
}

/** Returns `{ periodDay: {}, dailyState: {}, … }`. */
export function createEmptyCollections() {
  return Object.fromEntries(Object.keys(RECORD_TYPES).map(type => [type, {}]));
}
