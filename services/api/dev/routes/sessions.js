import { emailInputSchema } from '../../src/schemas/auth.js';
import { createEnumSchema, createObjectSchema } from '../../src/schemas/common.js';
import { createSession } from '../../src/services/sessions.js';
import { TEST_PLANS } from '../planControls.js';
import { saveTestUser } from '../testUsers.js';

export default async function registerSessionRoutes(app) {
  app.post(
    '/dev/sessions',
    {
      schema: {
        body: createObjectSchema(
          {
            email: emailInputSchema,
            isEditor: { type: 'boolean' },
            plan: createEnumSchema(TEST_PLANS),
          },
          ['email']
        ),
        response: { 200: { $ref: 'Session#' } },
      },
    },
    async request => createSession(app, await saveTestUser(app, request.body))
  );
}
