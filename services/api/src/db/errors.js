const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
  'ENETUNREACH',
];
// SQLSTATE classes: connection exception, insufficient resources and operator intervention.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)\w{3}$/;
// pg reports a lost connection without a code.
const LOST_CONNECTION_PATTERN = /Connection terminated|not queryable|timeout expired/;
const FOREIGN_KEY_VIOLATION = '23503';

export function isDatabaseUnavailableError(error) {
  return (
    error.name === 'KnexTimeoutError' ||
    NETWORK_ERROR_CODES.includes(error.code) ||
    UNAVAILABLE_SQLSTATE_PATTERN.test(error.code) ||
    LOST_CONNECTION_PATTERN.test(error.message)
  );
}

/** Whether a write failed because its user was deleted after the request was authenticated. */
export function isMissingUserError(error) {
  return error.code === FOREIGN_KEY_VIOLATION && error.constraint.endsWith('_user_id_fkey');
}
