import { SECOND_MS } from '../constants.js';
import { codeInputSchema, codeReceiptSchema, emailInputSchema } from '../schemas/auth.js';
import { createObjectSchema, emptyResponseSchema } from '../schemas/common.js';
import { revokeSession } from '../services/sessions.js';
import {
  CODE_LIFETIME_MS,
  RESEND_COOLDOWN_MS,
  sendSignInCode,
  signInWithCode,
} from '../services/signInCodes.js';

export default async function registerAuthRoutes(app) {
  const signInConfig = {
    isPublic: true,
    rateLimit: { max: app.config.ipLimits.signInRequestsPerMinute },
  };

  app.post(
    '/v1/auth/codes',
    {
      config: signInConfig,
      schema: {
        summary: 'Mail a sign-in code',
        body: createObjectSchema({ email: emailInputSchema }),
        response: { 202: codeReceiptSchema },
      },
    },
    async (request, reply) => {
      await sendSignInCode(app, { email: request.body.email });
      return reply.code(202).send({
        expiresInSec: CODE_LIFETIME_MS / SECOND_MS,
        resendAfterSec: RESEND_COOLDOWN_MS / SECOND_MS,
      });
    }
  );

  app.post(
    '/v1/auth/sessions',
    {
      config: signInConfig,
      schema: {
        summary: 'Exchange a code for a session, creating the account if it is new',
        body: createObjectSchema({ email: emailInputSchema, code: codeInputSchema }),
        response: { 200: { $ref: 'Session#' } },
      },
    },
    request => signInWithCode(app, { ...request.body, ip: request.ip })
  );

  app.delete(
    '/v1/auth/sessions/current',
    { schema: { summary: 'Sign out', response: { 204: emptyResponseSchema } } },
    async (request, reply) => {
      await revokeSession(app, request.sessionToken);
      return reply.code(204).send();
    }
  );
}
