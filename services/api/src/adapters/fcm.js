import { createGoogleAccessTokenProvider } from './googleAccessToken.js';

const FCM_URL = 'https://fcm.googleapis.com';
const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const MAX_TTL_SEC = 28 * 24 * 60 * 60;
const THROTTLED_RETRY_DELAY_MS = 60_000;
// Created by the app's push adapter.
const ANDROID_CHANNEL_ID = 'events';

/** Creates the Android channel of the push adapter, on FCM HTTP v1. */
export function createFcmChannel({
  projectId,
  clientEmail,
  privateKey,
  url = FCM_URL,
  tokenUrl,
  timeoutMs = 10_000,
}) {
  const { getAccessToken, invalidateAccessToken } = createGoogleAccessTokenProvider({
    clientEmail,
    privateKey,
    scope: FCM_SCOPE,
    tokenUrl,
    timeoutMs,
  });

  return {
    async deliver(device, message) {
      const response = await fetch(`${url}/v1/projects/${projectId}/messages:send`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${await getAccessToken()}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ message: buildMessage(device, message) }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      const body = await response.json().catch(() => ({}));
      if (response.status === 401) {
        invalidateAccessToken();
      }
      return toDeliveryResult(response, body);
    },
  };
}

function buildMessage({ token }, { title, body, eventId, expiresAt }) {
  const ttlSec = Math.floor((expiresAt.getTime() - Date.now()) / 1000);
  return {
    token,
    notification: { title, body },
    data: { eventId },
    android: {
      priority: 'HIGH',
      ttl: `${Math.max(0, Math.min(ttlSec, MAX_TTL_SEC))}s`,
      notification: { channel_id: ANDROID_CHANNEL_ID, tag: eventId },
    },
  };
}

/** Retry-After is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header) {
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}

function toDeliveryResult({ ok, status, headers }, { error }) {
  if (ok) {
    return { outcome: 'delivered' };
  }
  const errorCode = error?.details?.find(detail => detail.errorCode)?.errorCode;
  const reason = errorCode ?? error?.status ?? `status ${status}`;
  const retryDelayMs = parseRetryAfterMs(headers.get('retry-after'));
  if (reason === 'UNREGISTERED') {
    return { outcome: 'unregistered', reason };
  }
  if (status === 429) {
    return {
      outcome: 'retry',
      reason,
      retryDelayMs: Math.max(retryDelayMs, THROTTLED_RETRY_DELAY_MS),
    };
  }
  // These name the service account, not the message, which is kept until the account is repaired.
  const isCredentialError = status === 401 || reason === 'PERMISSION_DENIED';
  if (status >= 500 || isCredentialError) {
    return { outcome: 'retry', reason, retryDelayMs };
  }
  return { outcome: 'rejected', reason };
}
