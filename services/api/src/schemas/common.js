export const uuidSchema = { type: 'string', format: 'uuid' };
export const dateSchema = { type: 'string', format: 'date' };
export const dateTimeSchema = { type: 'string', format: 'date-time' };
export const emptyResponseSchema = { type: 'null', description: 'No content' };

/**
 * An object schema that refuses unknown properties.
 * @param {object} properties
 * @param {string[]} [required] Defaults to every property.
 */
export function createObjectSchema(properties, required = Object.keys(properties)) {
  return { type: 'object', additionalProperties: false, required, properties };
}

/** Text that is not blank. */
export function createTextSchema(maxLength) {
  return { type: 'string', maxLength, pattern: '\\S' };
}

export function createEnumSchema(values) {
  return { type: 'string', enum: values };
}

export function createNullableSchema(schema) {
  return {
    ...schema,
    type: [schema.type, 'null'],
    ...(schema.enum && { enum: [...schema.enum, null] }),
  };
}

export function createListSchema(itemSchemaId) {
  return createObjectSchema({ items: { type: 'array', items: { $ref: `${itemSchemaId}#` } } });
}

export const idParamsSchema = createObjectSchema({ id: uuidSchema });

export const errorSchema = {
  $id: 'Error',
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string' },
    fields: { type: 'object', additionalProperties: { type: 'string' } },
    retryAfterSec: { type: 'integer' },
  },
};
