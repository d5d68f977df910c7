import { createObjectSchema, dateTimeSchema, uuidSchema } from './common.js';

export const userSchema = {
  $id: 'User',
  ...createObjectSchema({
    id: uuidSchema,
    email: { type: 'string' },
    isEditor: { type: 'boolean' },
    locale: { type: 'string' },
    isOnboarded: { type: 'boolean' },
    wantsEventUpdates: { type: 'boolean' },
    createdAt: dateTimeSchema,
  }),
};

export const userChangesSchema = {
  ...createObjectSchema(
    {
      locale: {
        type: 'string',
        description: 'A BCP 47 language tag',
        maxLength: 100,
        pattern: '^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*$',
      },
      wantsEventUpdates: { type: 'boolean' },
    },
    []
  ),
  minProperties: 1,
};
