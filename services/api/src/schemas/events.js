import { PRACTICE_TYPES } from '../constants.js';
import {
  createEnumSchema,
  createNullableSchema,
  createObjectSchema,
  createTextSchema,
  dateTimeSchema,
  uuidSchema,
} from './common.js';
import { wordingWarningsSchema } from './wording.js';

const EVENT_STATUSES = ['draft', 'published', 'cancelled'];
const ACTIVE_REGISTRATION_STATUSES = ['registered', 'waitlisted'];

const countSchema = { type: 'integer' };
const waitlistPositionSchema = createNullableSchema(countSchema);
const cursorSchema = {
  type: 'string',
  pattern: '^\\d{1,14}_[\\da-f]{8}(-[\\da-f]{4}){3}-[\\da-f]{12}$',
  description: 'The nextCursor of the previous page',
};

function createLimitSchema(defaultLimit) {
  return { type: 'integer', minimum: 1, maximum: 100, default: defaultLimit };
}

export function createEventPageSchema(itemSchemaId) {
  return createObjectSchema({
    items: { type: 'array', items: { $ref: `${itemSchemaId}#` } },
    nextCursor: { type: ['string', 'null'] },
  });
}

const editableProperties = {
  title: createTextSchema(80),
  description: createTextSchema(2000),
  format: createEnumSchema([...PRACTICE_TYPES, 'circle']),
  startsAt: dateTimeSchema,
  timeZone: { type: 'string', maxLength: 64, pattern: '^[A-Za-z]', description: 'IANA name' },
  durationMin: { type: 'integer', minimum: 5, maximum: 720 },
  city: createTextSchema(80),
  venueName: createTextSchema(120),
  address: createTextSchema(200),
  lat: { type: 'number', minimum: -90, maximum: 90 },
  lng: { type: 'number', minimum: -180, maximum: 180 },
  capacity: { type: 'integer', minimum: 1, maximum: 10_000 },
};

const storedProperties = {
  id: uuidSchema,
  ...editableProperties,
  status: createEnumSchema(EVENT_STATUSES),
  registeredCount: countSchema,
  waitlistedCount: countSchema,
};

export const eventSchema = {
  $id: 'Event',
  ...createObjectSchema({
    ...storedProperties,
    seatsLeft: countSchema,
    isWaitlistFull: { type: 'boolean' },
    registrationStatus: createNullableSchema(createEnumSchema(ACTIVE_REGISTRATION_STATUSES)),
    waitlistPosition: waitlistPositionSchema,
  }),
};

export const eventCitySchema = {
  $id: 'EventCity',
  ...createObjectSchema({ name: { type: 'string' }, eventCount: countSchema }),
};

export const registrationResultSchema = {
  $id: 'RegistrationResult',
  ...createObjectSchema({
    status: createEnumSchema([...ACTIVE_REGISTRATION_STATUSES, 'cancelled']),
    waitlistPosition: waitlistPositionSchema,
    event: { $ref: 'Event#' },
  }),
};

export const editorEventSchema = {
  $id: 'EditorEvent',
  ...createObjectSchema({
    ...storedProperties,
    version: countSchema,
    warnings: wordingWarningsSchema,
  }),
};

export const eventRegistrationSchema = {
  $id: 'EventRegistration',
  ...createObjectSchema({
    id: uuidSchema,
    email: { type: 'string' },
    status: createEnumSchema(ACTIVE_REGISTRATION_STATUSES),
    position: { ...countSchema, description: 'From 1, within the status' },
    createdAt: dateTimeSchema,
  }),
};

export const eventQuerySchema = createObjectSchema(
  { city: editableProperties.city, cursor: cursorSchema, limit: createLimitSchema(20) },
  []
);

export const editorEventQuerySchema = createObjectSchema(
  {
    status: createEnumSchema(EVENT_STATUSES),
    search: { type: 'string', maxLength: 200 },
    cursor: cursorSchema,
    limit: createLimitSchema(50),
  },
  []
);

export const newEventSchema = createObjectSchema(
  {
    ...editableProperties,
    status: { ...createEnumSchema(['draft', 'published']), default: 'draft' },
  },
  Object.keys(editableProperties)
);

export const eventChangesSchema = createObjectSchema(
  {
    ...editableProperties,
    status: createEnumSchema(EVENT_STATUSES),
    version: { ...countSchema, description: 'The version that was edited; a stale one gives 409' },
  },
  []
);
