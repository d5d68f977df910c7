import { findUserByEmail } from '../../src/db/users.js';
import { ApiError } from '../../src/errors.js';
import { createEnumSchema, createObjectSchema } from '../../src/schemas/common.js';
import { normalizeEmail } from '../../src/services/users.js';
import { setPlan, TEST_PLANS } from '../planControls.js';

export default async function registerPlanRoutes(app) {
  app.post(
    '/dev/plans',
    {
      schema: {
        body: createObjectSchema({ email: { type: 'string' }, plan: createEnumSchema(TEST_PLANS) }),
      },
    },
    async (request, reply) => {
      const user = await findUserByEmail(app.database, normalizeEmail(request.body.email));
      if (!user) {
        throw new ApiError(404, 'not_found', 'No user has this email');
      }
      await setPlan(app, user.id, request.body.plan);
      return reply.code(204).send();
    }
  );
}
