import { ENERGY_LEVELS, FLOW_LEVELS } from '../constants.js';
import {
  createEnumSchema,
  createNullableSchema,
  createObjectSchema,
  dateSchema,
  dateTimeSchema,
  uuidSchema,
} from './common.js';

const MAX_OPERATION_COUNT = 500;

const operationIdSchema = {
  type: 'string',
  minLength: 1,
  maxLength: 64,
  description: 'Unique for the member, such as a UUID',
};

/** The payload of each operation type. The service applies these, one operation at a time. */
export const payloadSchemas = {
  periodDay: createObjectSchema(
    {
      date: dateSchema,
      isLogged: { type: 'boolean' },
      flow: { ...createNullableSchema(createEnumSchema(FLOW_LEVELS)), default: null },
    },
    ['date', 'isLogged']
  ),
  dailyState: createObjectSchema({
    date: dateSchema,
    energy: createNullableSchema(createEnumSchema(ENERGY_LEVELS)),
  }),
  cycleSettings: createObjectSchema(
    {
      avgCycleLength: { type: 'integer', minimum: 21, maximum: 45 },
      avgPeriodLength: { type: 'integer', minimum: 2, maximum: 10 },
      isPaused: { type: 'boolean', default: false },
    },
    ['avgCycleLength', 'avgPeriodLength']
  ),
  practiceSession: createObjectSchema({
    id: uuidSchema,
    practiceId: uuidSchema,
    startedAt: dateTimeSchema,
    localDate: dateSchema,
    completed: { type: 'boolean' },
  }),
  favourite: createObjectSchema({ practiceId: uuidSchema, isFavourite: { type: 'boolean' } }),
};

function createRecordSchema(schemaId, payloadSchema) {
  const properties = { ...payloadSchema.properties, modifiedAt: dateTimeSchema };
  return { $id: schemaId, ...createObjectSchema(properties) };
}

export const periodDaySchema = createRecordSchema('PeriodDay', payloadSchemas.periodDay);
export const dailyStateSchema = createRecordSchema('DailyState', payloadSchemas.dailyState);
export const cycleSettingsSchema = createRecordSchema(
  'CycleSettings',
  payloadSchemas.cycleSettings
);
export const practiceSessionSchema = createRecordSchema(
  'PracticeSession',
  payloadSchemas.practiceSession
);
export const favouriteSchema = createRecordSchema('Favourite', payloadSchemas.favourite);

export const syncOperationSchema = {
  $id: 'SyncOperation',
  description: 'An invalid type, modifiedAt or payload rejects this operation, not the request',
  ...createObjectSchema({
    operationId: operationIdSchema,
    type: { type: 'string', description: Object.keys(payloadSchemas).join(', ') },
    modifiedAt: { type: 'string', description: 'An RFC 3339 timestamp' },
    payload: { description: 'The record of that type, without modifiedAt' },
  }),
};

export const syncChangesSchema = {
  $id: 'SyncChanges',
  ...createObjectSchema({
    periodDays: { type: 'array', items: { $ref: 'PeriodDay#' } },
    dailyStates: { type: 'array', items: { $ref: 'DailyState#' } },
    cycleSettings: { type: 'array', items: { $ref: 'CycleSettings#' } },
    practiceSessions: { type: 'array', items: { $ref: 'PracticeSession#' } },
    favourites: { type: 'array', items: { $ref: 'Favourite#' } },
  }),
};

export const syncRequestSchema = createObjectSchema(
  {
    cursor: { type: ['integer', 'null'], minimum: 0, maximum: Number.MAX_SAFE_INTEGER },
    operations: { type: 'array', maxItems: MAX_OPERATION_COUNT, items: { $ref: 'SyncOperation#' } },
  },
  ['operations']
);

export const syncResponseSchema = {
  $id: 'SyncResponse',
  ...createObjectSchema({
    cursor: { type: 'integer' },
    hasMore: { type: 'boolean' },
    serverTime: dateTimeSchema,
    results: {
      type: 'array',
      items: createObjectSchema(
        {
          operationId: operationIdSchema,
          status: createEnumSchema(['applied', 'superseded', 'duplicate', 'rejected']),
          code: createEnumSchema(['invalid_operation', 'future_date', 'unknown_practice']),
        },
        ['operationId', 'status']
      ),
    },
    changes: { $ref: 'SyncChanges#' },
  }),
};
