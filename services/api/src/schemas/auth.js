import { createObjectSchema } from './common.js';

export const emailInputSchema = {
  type: 'string',
  description: 'Surrounding whitespace and letter case are ignored',
  maxLength: 254,
  // Excludes the punctuation of address lists and display names, so that a code has one recipient.
  pattern:
    "^\\s*[\\w!#$%&'*+/=?^`{|}~-]+(\\.[\\w!#$%&'*+/=?^`{|}~-]+)*@([A-Za-z0-9-]+\\.)+[A-Za-z][A-Za-z0-9-]+\\s*$",
};

export const codeInputSchema = {
  type: 'string',
  description: 'Six digits; whitespace is ignored',
  maxLength: 32,
  pattern: '^\\s*(\\d\\s*){6}$',
};

export const codeReceiptSchema = createObjectSchema({
  expiresInSec: { type: 'integer' },
  resendAfterSec: { type: 'integer' },
});

export const sessionSchema = {
  $id: 'Session',
  ...createObjectSchema({ token: { type: 'string' }, user: { $ref: 'User#' } }),
};
