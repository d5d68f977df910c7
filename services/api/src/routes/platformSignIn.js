import formbody from '@fastify/formbody';
import { renderMessagePage, sendPage } from '../pages/layout.js';
import {
  callbackSchema,
  grantInputSchema,
  providerParamsSchema,
  redirectResponseSchema,
  startQuerySchema,
} from '../schemas/platformSignIn.js';
import {
  completeAuthorization,
  exchangeGrant,
  startAuthorization,
} from '../services/platformSignIn.js';

const CALLBACK_PATH = '/v1/auth/providers/:provider/callback';
const SEE_OTHER = 303;

export default async function registerPlatformSignInRoutes(app) {
  await app.register(formbody);

  const config = {
    isPublic: true,
    rateLimit: { max: app.config.ipLimits.signInRequestsPerMinute },
  };
  const redirectSchema = {
    params: providerParamsSchema,
    response: { [SEE_OTHER]: redirectResponseSchema },
  };

  async function handleCallback({ params, body, query }, reply) {
    const { state, code, error } = body ?? query;
    const appUrl = await completeAuthorization(app, { ...params, state, code, error });
    if (appUrl) {
      return reply.redirect(appUrl, SEE_OTHER);
    }
    const paragraphs = ['Close this window and try again from Ritu.'];
    return sendPage(reply.code(400), renderMessagePage('This sign-in has expired', paragraphs));
  }

  app.get(
    '/v1/auth/providers/:provider/start',
    {
      config,
      schema: {
        ...redirectSchema,
        summary: 'Start a sign-in with Apple or Google',
        querystring: startQuerySchema,
      },
    },
    async ({ params, query }, reply) => {
      const url = await startAuthorization(app, {
        provider: params.provider,
        appState: query.state,
        appRedirectUri: query.redirect_uri,
        codeChallenge: query.code_challenge,
      });
      return reply.redirect(url, SEE_OTHER);
    }
  );

  app.get(
    CALLBACK_PATH,
    {
      config,
      schema: { ...redirectSchema, summary: "Google's callback", querystring: callbackSchema },
    },
    handleCallback
  );

  app.post(
    CALLBACK_PATH,
    {
      config,
      schema: {
        ...redirectSchema,
        summary: "Apple's callback",
        consumes: ['application/x-www-form-urlencoded'],
        body: callbackSchema,
      },
    },
    handleCallback
  );

  app.post(
    '/v1/auth/platform-sessions',
    {
      config,
      schema: {
        summary: 'Exchange the code of a platform sign-in for a session',
        body: grantInputSchema,
        response: { 200: { $ref: 'Session#' } },
      },
    },
    request => exchangeGrant(app, request.body)
  );
}
