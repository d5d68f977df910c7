import fastifyPlugin from 'fastify-plugin';
import { isDatabaseUnavailableError, isMissingUserError } from '../db/errors.js';
import { ApiError } from '../errors.js';
import { createAccountDeletedError } from '../services/sessions.js';

const MAX_FIELD_ERROR_COUNT = 50;
const CLIENT_ERROR_CODES = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function createValidationError({ validation, validationContext }) {
  const fields = new Map();
  for (const { instancePath, params, message } of validation.slice(0, MAX_FIELD_ERROR_COUNT)) {
    const property = params.missingProperty ?? params.additionalProperty;
    const path = [...instancePath.split('/'), property].filter(Boolean).join('.');
    const fieldName = path || validationContext;
    if (!fields.has(fieldName)) {
      fields.set(fieldName, params.additionalProperty ? 'is not a known property' : message);
    }
  }
  const [[fieldName, message]] = fields;
  return new ApiError(400, 'invalid_request', `${fieldName} ${message}`, {
    fields: Object.fromEntries(fields),
  });
}

export function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    return createValidationError(error);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = CLIENT_ERROR_CODES[error.statusCode] ?? 'invalid_request';
    return new ApiError(error.statusCode, code, error.message);
  }
  if (isMissingUserError(error)) {
    return createAccountDeletedError();
  }
  if (isDatabaseUnavailableError(error)) {
    return new ApiError(503, 'service_unavailable', 'A required service is unavailable');
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}

export function sendError(error, request, reply) {
  const { statusCode, code, message, details } = toApiError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  if (details.retryAfterSec) {
    reply.header('retry-after', details.retryAfterSec);
  }
  return reply
    .code(statusCode)
    .type('application/json')
    .send({ code, message, ...details });
}

async function registerErrorHandlers(app) {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async request => {
    throw new ApiError(404, 'not_found', `No ${request.method} route matches the request path`);
  });
}

export default fastifyPlugin(registerErrorHandlers, { name: 'errors' });
