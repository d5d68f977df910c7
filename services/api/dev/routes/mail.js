import { createObjectSchema } from '../../src/schemas/common.js';
import { normalizeEmail } from '../../src/services/users.js';

export default async function registerMailRoutes(app) {
  app.get(
    '/dev/mail',
    { schema: { querystring: createObjectSchema({ to: { type: 'string' } }, []) } },
    async ({ query }) =>
      app.mailInbox.messages.filter(({ to }) => !query.to || to === normalizeEmail(query.to))
  );
}
