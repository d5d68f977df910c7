import { randomUUID } from 'node:crypto';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

/** An OpenID provider on loopback, with Apple's paths. It records every form that it receives. */
export async function startIdentityServer() {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const publicJwk = { ...(await exportJWK(publicKey)), kid: 'test', alg: 'RS256' };
  const tokensByCode = new Map();
  const tokenRequests = [];
  const revocationRequests = [];

  const server = Fastify();
  await server.register(formbody);
  server.get('/auth/keys', async () => ({ keys: [publicJwk] }));
  server.post('/auth/token', async ({ body }, reply) => {
    tokenRequests.push(body);
    const tokens = tokensByCode.get(body.code);
    tokensByCode.delete(body.code);
    return tokens ?? reply.code(400).send({ error: 'invalid_grant' });
  });
  server.post('/auth/revoke', async ({ body }, reply) => {
    revocationRequests.push(body);
    return reply.send();
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });

  /** Approves the request at `authorizationUrl` and resolves with the callback's parameters. */
  async function approve(authorizationUrl, { claims, signingKey = privateKey, refreshToken } = {}) {
    const query = Object.fromEntries(new URL(authorizationUrl).searchParams);
    const idToken = await new SignJWT({
      iss: origin,
      aud: query.client_id,
      sub: randomUUID(),
      exp: Math.floor(Date.now() / 1000) + 600,
      nonce: query.nonce,
      email: `${randomUUID()}@ritu.test`,
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: publicJwk.kid })
      .sign(signingKey);
    const code = randomUUID();
    tokensByCode.set(code, { id_token: idToken, refresh_token: refreshToken });
    return { code, state: query.state };
  }

  return { origin, approve, tokenRequests, revocationRequests, close: () => server.close() };
}
