import { createEnumSchema, createObjectSchema, dateSchema } from './common.js';

const textSchema = { type: 'string' };

export const legalParamsSchema = createObjectSchema({
  name: createEnumSchema(['privacy', 'terms']),
});

export const legalDocumentSchema = {
  $id: 'LegalDocument',
  ...createObjectSchema({
    title: textSchema,
    updatedOn: dateSchema,
    introduction: textSchema,
    sections: {
      type: 'array',
      items: createObjectSchema({
        heading: textSchema,
        paragraphs: { type: 'array', items: textSchema },
      }),
    },
  }),
};
