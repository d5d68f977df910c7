// Allow-lists: URLs, IP addresses and the `detail` of a database error can hold personal data.
export const logSerializers = {
  req: request => ({ method: request.method, route: request.routeOptions?.url }),
  err: error => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
  }),
};
