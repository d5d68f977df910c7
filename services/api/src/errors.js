/** An expected failure that is sent to the client as `{ code, message, ...details }`. */
export class ApiError extends Error {
  /**
   * @param {number} statusCode HTTP status.
   * @param {string} code Stable snake_case identifier that clients branch on.
   * @param {string} message
   * @param {{ fields?: Record<string, string>, retryAfterSec?: number }} [details]
   */
  constructor(statusCode, code, message, details = {}) {
    super(message);
    this.name = 'ApiError';
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

export function createRateLimitError(retryAfterMs) {
  const retryAfterSec = Math.max(1, Math.ceil(retryAfterMs / 1000));
  return new ApiError(429, 'rate_limited', `Rate limit exceeded; retry in ${retryAfterSec} s`, {
    retryAfterSec,
  });
}
