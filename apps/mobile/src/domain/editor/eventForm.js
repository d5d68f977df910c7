import { fromZonedTime, isValidTimeZone, toZonedTime } from '../zonedTime.js';
import { parseNumber, validateInteger, validateNumber, validateText } from './fieldRules.js';

export const EVENT_LIMITS = {
  title: { maxLength: 80 },
  description: { maxLength: 2000 },
  city: { maxLength: 80 },
  venueName: { maxLength: 120 },
  address: { maxLength: 200 },
  durationMin: { minimum: 5, maximum: 720 },
  capacity: { minimum: 1, maximum: 10000 },
  lat: { minimum: -90, maximum: 90 },
  lng: { minimum: -180, maximum: 180 },
};

export const UNKNOWN_ZONE_MESSAGE = 'This phone does not know that zone. Choose a nearby city.';

const TEXT_FIELDS = ['title', 'description', 'city', 'venueName', 'address'];
const INTEGER_FIELDS = ['durationMin', 'capacity'];
const COORDINATE_FIELDS = ['lat', 'lng'];
const NUMBER_FIELDS = [...INTEGER_FIELDS, ...COORDINATE_FIELDS];

function mapFields(fields, getValue) {
  return Object.fromEntries(fields.map(field => [field, getValue(field)]));
}

/** In the form, `startsAt` is the venue's wall-clock `{ date, time }`. */
function toValues(event) {
  return {
    ...mapFields([...TEXT_FIELDS, ...NUMBER_FIELDS], field => String(event[field] ?? '')),
    format: event.format ?? 'yoga',
    timeZone: event.timeZone,
    startsAt: event.startsAt
      ? toZonedTime(event.startsAt, event.timeZone)
      : { date: null, time: null },
  };
}

function isStartUnchanged({ startsAt, timeZone }, storedEvent) {
  if (storedEvent?.timeZone !== timeZone) return false;
  const { date, time } = toZonedTime(storedEvent.startsAt, timeZone);
  return date === startsAt.date && time === startsAt.time;
}

// A wall-clock time drops seconds and is ambiguous in a repeated hour. Converting an untouched
// one back could move the event and notify its members.
function getStartInstant(values, storedEvent) {
  if (isStartUnchanged(values, storedEvent)) return storedEvent.startsAt;
  return fromZonedTime(values.startsAt, values.timeZone);
}

function toBody(values, storedEvent) {
  return {
    ...mapFields(TEXT_FIELDS, field => values[field].trim()),
    ...mapFields(NUMBER_FIELDS, field => parseNumber(values[field])),
    format: values.format,
    timeZone: values.timeZone,
    startsAt: getStartInstant(values, storedEvent),
  };
}

function validateStart(values, storedEvent) {
  const { startsAt, timeZone } = values;
  if (!startsAt.date || !startsAt.time) return 'Choose a date and a time.';
  if (isStartUnchanged(values, storedEvent)) return undefined;
  if (!isValidTimeZone(timeZone)) return UNKNOWN_ZONE_MESSAGE;
  const isSkipped = fromZonedTime(startsAt, timeZone) === null;
  return isSkipped ? 'The clocks go forward and skip this time. Choose another.' : undefined;
}

function validate(values, storedEvent) {
  return {
    ...mapFields(TEXT_FIELDS, field => validateText(values[field], EVENT_LIMITS[field])),
    ...mapFields(INTEGER_FIELDS, field => validateInteger(values[field], EVENT_LIMITS[field])),
    ...mapFields(COORDINATE_FIELDS, field => validateNumber(values[field], EVENT_LIMITS[field])),
    startsAt: validateStart(values, storedEvent),
  };
}

export const eventForm = {
  type: 'events',
  isWordingEnforced: false,
  toValues,
  toCopyValues: values => ({ ...values, startsAt: { ...values.startsAt, date: null } }),
  toBody,
  getCheckedTexts: ({ title, description, venueName }) => ({ title, description, venueName }),
  validate,
};

/** Returns `{ lat, lng }` as numbers, or null while either is missing or out of range. */
export function parseCoordinates(values) {
  const isValid = COORDINATE_FIELDS.every(
    field => !validateNumber(values[field], EVENT_LIMITS[field])
  );
  return isValid ? mapFields(COORDINATE_FIELDS, field => parseNumber(values[field])) : null;
}

/** Splits "38.7223, -9.1393", as map apps copy it, into two texts. Null for any other text. */
export function splitCoordinatePair(text) {
  const match = /^\s*(-?\d+\.\d+)\s*,\s*(-?\d+\.\d+)\s*$/.exec(text);
  return match && { lat: match[1], lng: match[2] };
}

/** Returns the event as members would see it, or null while any value is invalid. */
export function toPreviewEvent(values, storedEvent) {
  if (Object.values(validate(values, storedEvent)).some(Boolean)) return null;
  const event = {
    registeredCount: 0,
    waitlistedCount: 0,
    ...storedEvent,
    ...toBody(values, storedEvent),
  };
  return { ...event, seatsLeft: Math.max(0, event.capacity - event.registeredCount) };
}

/** The members who hear about a change or a cancellation. */
export function countSignedUpMembers(event) {
  return event.registeredCount + event.waitlistedCount;
}
