import { createPrivateKey } from 'node:crypto';
import { once } from 'node:events';
import http2 from 'node:http2';
import { text } from 'node:stream/consumers';

import { SignJWT } from 'jose';

const APNS_URLS = {
  production: 'https://api.push.apple.com',
  sandbox: 'https://api.sandbox.push.apple.com',
};
// Apple rejects a provider token older than 60 minutes, and renewal more often than every 20.
const PROVIDER_TOKEN_MAX_AGE_MS = 50 * 60_000;
const PROVIDER_TOKEN_MIN_AGE_MS = 20 * 60_000;
const THROTTLED_RETRY_DELAY_MS = 60_000;
const SERVER_ERROR_RETRY_DELAY_MS = 15 * 60_000;

/** Creates the iOS channel of the push adapter. `privateKey` is the .p8 key, in PEM. */
export function createApnsChannel({
  teamId,
  keyId,
  privateKey,
  bundleId,
  urls = APNS_URLS,
  timeoutMs = 10_000,
}) {
  const signingKey = createPrivateKey(privateKey);
  const connections = new Map();
  let providerToken = null;

  // Holds the promise, so that concurrent requests share one signature.
  function renewProviderTokenAfter(ageMs) {
    if (!providerToken || Date.now() - providerToken.issuedAt >= ageMs) {
      providerToken = {
        issuedAt: Date.now(),
        jwt: new SignJWT()
          .setProtectedHeader({ alg: 'ES256', kid: keyId })
          .setIssuer(teamId)
          .setIssuedAt()
          .sign(signingKey),
      };
    }
  }

  function getConnection(environment) {
    let connection = connections.get(environment);
    if (!connection || connection.closed || connection.destroyed) {
      connection = http2.connect(urls[environment]);
      // A connection error also fails each open stream, which is where it is reported.
      connection.on('error', () => {});
      connections.set(environment, connection);
    }
    return connection;
  }

  async function postNotification(device, message) {
    renewProviderTokenAfter(PROVIDER_TOKEN_MAX_AGE_MS);
    const headers = {
      ':method': 'POST',
      ':path': `/3/device/${encodeURIComponent(device.token)}`,
      authorization: `bearer ${await providerToken.jwt}`,
      'content-type': 'application/json',
      'apns-topic': bundleId,
      'apns-push-type': 'alert',
      'apns-collapse-id': message.eventId,
      'apns-expiration': Math.floor(message.expiresAt.getTime() / 1000),
    };
    const connection = getConnection(device.environment);
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const stream = connection.request(headers, { signal });
      // A timeout emits an error after `once` has rejected and removed its listener.
      stream.on('error', () => {});
      stream.end(JSON.stringify(buildPayload(message)));
      const [responseHeaders] = await once(stream, 'response', { signal });
      return { status: responseHeaders[':status'], body: parseErrorBody(await text(stream)) };
    } catch (error) {
      // A connection that stopped answering can stay open indefinitely, so it is replaced.
      connection.destroy();
      throw error;
    }
  }

  return {
    async deliver(device, message) {
      const response = await postNotification(device, message);
      if (response.body.reason === 'ExpiredProviderToken') {
        renewProviderTokenAfter(PROVIDER_TOKEN_MIN_AGE_MS);
      }
      return toDeliveryResult(response);
    },

    close() {
      connections.forEach(connection => connection.close());
    },
  };
}

function buildPayload({ title, body, eventId }) {
  // expo-notifications exposes the top-level `body` object as the notification's `data`.
  return { aps: { alert: { title, body }, sound: 'default' }, body: { eventId } };
}

function parseErrorBody(responseText) {
  try {
    return JSON.parse(responseText);
  } catch {
    return {};
  }
}

function toDeliveryResult({ status, body }) {
  const reason = body.reason ?? `status ${status}`;
  if (status === 200) {
    return { outcome: 'delivered' };
  }
  if (status === 410) {
    return { outcome: 'unregistered', reason, invalidSinceMs: body.timestamp };
  }
  if (status === 429) {
    return { outcome: 'retry', reason, retryDelayMs: THROTTLED_RETRY_DELAY_MS };
  }
  if (status >= 500) {
    return { outcome: 'retry', reason, retryDelayMs: SERVER_ERROR_RETRY_DELAY_MS };
  }
  // These name the provider's credentials or connection, not the message.
  if (['ExpiredProviderToken', 'InvalidProviderToken', 'IdleTimeout'].includes(reason)) {
    return { outcome: 'retry', reason };
  }
  return { outcome: 'rejected', reason };
}
