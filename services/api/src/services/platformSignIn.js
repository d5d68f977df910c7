import { MINUTE_MS } from '../constants.js';
import {
  consumeAuthorizationGrant,
  consumeAuthorizationRequest,
  insertAuthorizationGrant,
  insertAuthorizationRequest,
} from '../db/authorizations.js';
import { findUserById } from '../db/users.js';
import { ApiError } from '../errors.js';
import { linkIdentity } from './identities.js';
import { createSession } from './sessions.js';
import { createRandomToken, hashToken } from './tokens.js';

const REQUEST_LIFETIME_MS = 10 * MINUTE_MS;
const GRANT_LIFETIME_MS = 2 * MINUTE_MS;
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

function buildCallbackUrl(config, provider) {
  return `${config.publicUrl}/v1/auth/providers/${provider}/callback`;
}

function buildAppUrl({ appRedirectUri, appState }, result) {
  return `${appRedirectUri}?${new URLSearchParams({ ...result, state: appState })}`;
}

/**
 * Resolves with the URL that the browser opens next.
 * @param {{ provider: string, appState: string, appRedirectUri: string, codeChallenge: string }} request
 */
export async function startAuthorization({ config, database, adapters }, request) {
  if (!config.appRedirectUris.includes(request.appRedirectUri)) {
    throw new ApiError(400, 'invalid_redirect_uri', 'redirect_uri is not on the allow-list');
  }
  const identityProvider = adapters.identityProviders[request.provider];
  if (!identityProvider) {
    return buildAppUrl(request, { error: 'provider_unavailable' });
  }

  const state = createRandomToken();
  const nonce = createRandomToken();
  await insertAuthorizationRequest(database, {
    ...request,
    stateHash: hashToken(state),
    nonce,
    expiresAt: new Date(adapters.clock.now() + REQUEST_LIFETIME_MS),
  });
  const redirectUri = buildCallbackUrl(config, request.provider);
  return identityProvider.buildAuthorizationUrl({ redirectUri, state, nonce });
}

async function verifyIdentity({ config, adapters, log }, { provider, code, nonce }) {
  try {
    const redirectUri = buildCallbackUrl(config, provider);
    return await adapters.identityProviders[provider].exchangeCode({ code, redirectUri, nonce });
  } catch (error) {
    log.warn({ err: error, provider }, 'Identity verification failed');
    return null;
  }
}

async function issueGrant({ database, adapters }, { userId, codeChallenge }) {
  const code = createRandomToken();
  await insertAuthorizationGrant(database, {
    codeHash: hashToken(code),
    userId,
    codeChallenge,
    expiresAt: new Date(adapters.clock.now() + GRANT_LIFETIME_MS),
  });
  return code;
}

/** Resolves with the app URL that carries a single-use code or an error; null for a stale `state`. */
export async function completeAuthorization(context, { provider, state, code, error }) {
  const request = await consumeAuthorizationRequest(context.database, {
    stateHash: hashToken(state),
    provider,
    now: new Date(context.adapters.clock.now()),
  });
  if (!request) {
    return null;
  }
  if (CANCELLATION_ERRORS.includes(error)) {
    return buildAppUrl(request, { error: 'access_denied' });
  }

  const { nonce, codeChallenge } = request;
  const identity = code && (await verifyIdentity(context, { provider, code, nonce }));
  if (!identity) {
    return buildAppUrl(request, { error: 'verification_failed' });
  }
  const userId = await linkIdentity(context, provider, identity);
  if (!userId) {
    return buildAppUrl(request, { error: 'email_unverified' });
  }
  return buildAppUrl(request, { code: await issueGrant(context, { userId, codeChallenge }) });
}

/** Resolves with `{ token, user }`. Any attempt uses up the code. */
export async function exchangeGrant(context, { code, codeVerifier }) {
  const grant = await consumeAuthorizationGrant(context.database, {
    codeHash: hashToken(code),
    now: new Date(context.adapters.clock.now()),
  });
  const isVerified = grant?.codeChallenge === hashToken(codeVerifier).toString('base64url');
  const user = isVerified && (await findUserById(context.database, grant.userId));
  if (!user) {
    throw new ApiError(400, 'invalid_grant', 'code is expired or used, or codeVerifier is wrong');
  }
  return createSession(context, user);
}
