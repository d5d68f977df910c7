import { LogController } from 'fastify';

/** Writes one line for each request, with the route's pattern in place of the URL and no IP. */
class RequestLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    const fields = {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    if (error) {
      reply.log.error({ ...fields, err: error }, 'Response failed');
    } else {
      reply.log.info(fields, 'Request completed');
    }
  }
}

// Allow-lists: a URL, or the `detail` of a database error, can hold personal data.
const serializers = {
  req: request => ({ method: request.method }),
  err: error => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
  }),
};

export function createLoggingOptions(level) {
  return { logger: { level, serializers }, logController: new RequestLogController() };
}
