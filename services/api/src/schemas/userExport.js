import { createObjectSchema, dateTimeSchema, uuidSchema } from './common.js';
import { syncChangesSchema } from './sync.js';

const textSchema = { type: 'string' };

function createRowsSchema(properties) {
  return { type: 'array', items: createObjectSchema(properties) };
}

export const userExportSchema = {
  $id: 'UserExport',
  ...createObjectSchema({
    exportedAt: dateTimeSchema,
    user: { $ref: 'User#' },
    ...syncChangesSchema.properties,
    registrations: createRowsSchema({
      eventId: uuidSchema,
      eventTitle: textSchema,
      startsAt: dateTimeSchema,
      status: textSchema,
      createdAt: dateTimeSchema,
    }),
    deviceTokens: createRowsSchema({
      token: textSchema,
      platform: textSchema,
      environment: textSchema,
      registeredAt: dateTimeSchema,
    }),
    pendingPushes: createRowsSchema({ eventId: uuidSchema, title: textSchema, body: textSchema }),
    entitlement: { $ref: 'Entitlement#' },
    subscriptions: createRowsSchema({
      store: textSchema,
      plan: textSchema,
      status: textSchema,
      expiresAt: dateTimeSchema,
      willRenew: { type: 'boolean' },
    }),
    identities: createRowsSchema({
      provider: textSchema,
      subject: textSchema,
      createdAt: dateTimeSchema,
    }),
    sessions: createRowsSchema({ createdAt: dateTimeSchema, expiresAt: dateTimeSchema }),
  }),
};
