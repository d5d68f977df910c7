import { createObjectSchema } from './common.js';

export const wordingWarningSchema = {
  $id: 'WordingWarning',
  ...createObjectSchema({
    field: { type: 'string', description: 'A field path, such as steps.0.text' },
    term: { type: 'string' },
    message: { type: 'string' },
  }),
};

export const wordingWarningsSchema = { type: 'array', items: { $ref: 'WordingWarning#' } };

export const wordingCheckSchema = createObjectSchema({
  texts: {
    type: 'object',
    description: 'The texts to check, keyed by field path',
    maxProperties: 100,
    propertyNames: { maxLength: 40 },
    additionalProperties: { type: 'string', maxLength: 2000 },
  },
});

export const wordingResultSchema = createObjectSchema({ warnings: wordingWarningsSchema });
