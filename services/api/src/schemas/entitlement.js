import {
  createEnumSchema,
  createNullableSchema,
  createObjectSchema,
  dateTimeSchema,
} from './common.js';

const capabilitySchema = createObjectSchema({
  isOpen: { type: 'boolean' },
  until: createNullableSchema(dateTimeSchema),
});

export const entitlementSchema = {
  $id: 'Entitlement',
  ...createObjectSchema({
    plan: createEnumSchema(['monthly', 'yearly', 'none']),
    status: createEnumSchema(['none', 'active', 'grace', 'lapsed', 'refunded']),
    active: { type: 'boolean' },
    expiresAt: createNullableSchema(dateTimeSchema),
    willRenew: { type: 'boolean' },
    source: { type: ['string', 'null'] },
    capabilities: createObjectSchema({
      premiumPractices: capabilitySchema,
      prompts: capabilitySchema,
      pdfExport: capabilitySchema,
    }),
  }),
};
