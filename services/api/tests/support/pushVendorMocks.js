import { generateKeyPairSync } from 'node:crypto';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';

/** In place of a response: the mock accepts the request and never answers. */
export const NO_RESPONSE = Symbol('no response');

function exportPem(privateKey) {
  return privateKey.export({ type: 'pkcs8', format: 'pem' });
}

function sendQueuedResponse(mock, reply) {
  const response = mock.responses.shift() ?? { status: 200 };
  if (response === NO_RESPONSE) {
    return reply.hijack();
  }
  return reply
    .code(response.status)
    .headers(response.headers ?? {})
    .send(response.body);
}

/** Serves APNs over HTTP/2 on loopback. It answers with `responses` in order, then with 200. */
export async function startApnsMock() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const server = Fastify({ http2: true, forceCloseConnections: true });
  const mock = { requests: [], responses: [], close: () => server.close() };

  server.post('/3/device/:token', async (request, reply) => {
    const { headers, params, body } = request;
    const jwt = await jwtVerify(headers.authorization.replace('bearer ', ''), publicKey);
    mock.requests.push({ token: params.token, headers, jwt, body });
    return sendQueuedResponse(mock, reply);
  });

  mock.url = await server.listen({ host: '127.0.0.1', port: 0 });
  mock.options = {
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKey: exportPem(privateKey),
    bundleId: 'app.ritu.mobile',
    urls: { production: mock.url, sandbox: mock.url },
  };
  return mock;
}

/** Serves Google's token endpoint and FCM HTTP v1 on loopback, with the same `responses` queue. */
export async function startFcmMock() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const server = Fastify({ forceCloseConnections: true }).register(formbody);
  const mock = { requests: [], responses: [], assertions: [], close: () => server.close() };

  server.post('/token', async (request, reply) => {
    const jwt = await jwtVerify(request.body.assertion, publicKey).catch(() => null);
    if (!jwt) {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    mock.assertions.push({ grantType: request.body.grant_type, ...jwt.payload });
    return { access_token: `access-${mock.assertions.length}`, expires_in: 3600 };
  });
  server.post('/v1/projects/ritu/messages::send', async ({ headers, body }, reply) => {
    mock.requests.push({ headers, message: body.message });
    return sendQueuedResponse(mock, reply);
  });

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  mock.options = {
    projectId: 'ritu',
    clientEmail: 'push@ritu.test',
    privateKey: exportPem(privateKey),
    url,
    tokenUrl: `${url}/token`,
  };
  return mock;
}

export function createFcmError(status, errorCode, headers) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status, headers, body: { error: { code: status, details } } };
}
