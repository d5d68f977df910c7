import formbody from '@fastify/formbody';
import {
  renderCodePage,
  renderDeletedPage,
  renderEmailPage,
  renderNoAccountPage,
} from '../pages/deletionPages.js';
import { sendPage } from '../pages/layout.js';
import { toApiError } from '../plugins/errors.js';
import { codeInputSchema, emailInputSchema } from '../schemas/auth.js';
import { createObjectSchema } from '../schemas/common.js';
import { deleteAccountByCode } from '../services/deletionByCode.js';
import { sendSignInCode } from '../services/signInCodes.js';

const ERROR_TEXTS = {
  invalid_code: 'That code does not match. Check the latest e-mail and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  rate_limited: 'That was many tries in a short time. Please try again later.',
  mail_unavailable: 'We could not send the code. Please try again in a moment.',
};
const FALLBACK_ERROR_TEXT = 'Something went wrong on our side. Please try again in a moment.';

/** Answers a failure with the same form, keeping the address that was typed. */
function createFormErrorHandler(renderForm, invalidInputText) {
  const errorTexts = { ...ERROR_TEXTS, invalid_request: invalidInputText };
  return (error, request, reply) => {
    const { statusCode, code } = toApiError(error);
    if (statusCode >= 500) {
      request.log.error({ err: error }, 'Request failed');
    }
    const email = typeof request.body?.email === 'string' ? request.body.email : '';
    const errorText = errorTexts[code] ?? FALLBACK_ERROR_TEXT;
    return sendPage(reply.code(statusCode), renderForm({ email, errorText }));
  };
}

export default async function registerDeletionPageRoutes(app) {
  await app.register(formbody);

  const config = {
    isPublic: true,
    rateLimit: { max: app.config.ipLimits.signInRequestsPerMinute },
  };

  app.get('/delete-account', { config, schema: { hide: true } }, async (request, reply) =>
    sendPage(reply, renderEmailPage())
  );

  app.post(
    '/delete-account/code',
    {
      config,
      schema: { hide: true, body: createObjectSchema({ email: emailInputSchema }) },
      errorHandler: createFormErrorHandler(
        renderEmailPage,
        'Enter an address like you@example.com.'
      ),
    },
    async ({ body: { email } }, reply) => {
      await sendSignInCode(app, { email, purpose: 'deleteAccount' });
      return sendPage(reply, renderCodePage({ email }));
    }
  );

  app.post(
    '/delete-account',
    {
      config,
      schema: {
        hide: true,
        body: createObjectSchema({ email: emailInputSchema, code: codeInputSchema }),
      },
      errorHandler: createFormErrorHandler(renderCodePage, 'Enter the six digits from the e-mail.'),
    },
    async ({ body, ip }, reply) => {
      const hadAccount = await deleteAccountByCode(app, { ...body, ip });
      return sendPage(reply, hadAccount ? renderDeletedPage() : renderNoAccountPage());
    }
  );
}
