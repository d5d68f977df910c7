import { createObjectSchema } from './common.js';

export const timeZoneSchema = {
  $id: 'TimeZone',
  ...createObjectSchema({ name: { type: 'string' }, description: { type: 'string' } }),
};
