import { createEnumSchema, createObjectSchema } from './common.js';

export const deviceTokenSchema = createObjectSchema(
  {
    token: { type: 'string', maxLength: 1024, pattern: '^[\\w:-]+$' },
    platform: createEnumSchema(['ios', 'android']),
    environment: {
      ...createEnumSchema(['production', 'sandbox']),
      default: 'production',
      description: 'The APNs environment of an iOS build',
    },
  },
  ['token', 'platform']
);
