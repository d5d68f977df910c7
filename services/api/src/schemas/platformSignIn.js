import { createEnumSchema, createObjectSchema } from './common.js';

function createTokenSchema(minLength, maxLength) {
  return { type: 'string', pattern: '^[\\w.~-]+$', minLength, maxLength };
}

export const providerParamsSchema = createObjectSchema({
  provider: createEnumSchema(['apple', 'google']),
});

export const startQuerySchema = createObjectSchema(
  {
    state: createTokenSchema(1, 128),
    code_challenge: createTokenSchema(43, 43),
    code_challenge_method: createEnumSchema(['S256']),
    redirect_uri: { type: 'string', maxLength: 200 },
    client_id: { type: 'string', maxLength: 64 },
    response_type: createEnumSchema(['code']),
  },
  ['state', 'code_challenge', 'code_challenge_method', 'redirect_uri']
);

// Providers add parameters of their own, so unknown properties are allowed.
export const callbackSchema = {
  type: 'object',
  required: ['state'],
  properties: {
    state: createTokenSchema(1, 128),
    code: { type: 'string', maxLength: 2048 },
    error: { type: 'string', maxLength: 128 },
  },
};

export const grantInputSchema = createObjectSchema({
  code: createTokenSchema(1, 128),
  codeVerifier: createTokenSchema(43, 128),
});

export const redirectResponseSchema = { type: 'null', description: 'Redirect' };
