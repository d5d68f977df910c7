import { formatCount } from '../../domain/labels.js';
import { isOfflineError } from '../../services/apiClient.js';

export const INVALID_EMAIL_MESSAGE = 'Enter an address like you@example.com.';

const MESSAGES_BY_CODE = {
  invalid_code: 'That code does not match. Have another look at the latest e-mail.',
  code_expired: 'That code has expired. You can ask for a new one below.',
  mail_unavailable: 'We could not send the e-mail just now. Please try again in a moment.',
};

function formatDelay(delaySec) {
  if (delaySec <= 60) return formatCount(delaySec, 'second');
  if (delaySec <= 3600) return formatCount(Math.ceil(delaySec / 60), 'minute');
  return formatCount(Math.ceil(delaySec / 3600), 'hour');
}

/** Returns what to tell the member about a failed sign-in request. */
export function getSignInErrorMessage(error) {
  if (isOfflineError(error)) return "You're offline. Signing in needs a connection.";
  if (error.code === 'rate_limited') {
    return `That was a lot of tries. You can try again in ${formatDelay(error.retryAfterSec)}.`;
  }
  if (error.fields?.email) return INVALID_EMAIL_MESSAGE;
  return MESSAGES_BY_CODE[error.code] ?? 'Something went wrong. Please try again in a moment.';
}
