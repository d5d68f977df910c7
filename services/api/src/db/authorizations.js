export function insertAuthorizationRequest(database, request) {
  return database('authorization_requests').insert({
    state_hash: request.stateHash,
    provider: request.provider,
    nonce: request.nonce,
    app_state: request.appState,
    app_redirect_uri: request.appRedirectUri,
    code_challenge: request.codeChallenge,
    expires_at: request.expiresAt,
  });
}

/** Deletes the unexpired request and resolves with it, so that only one caller receives it. */
export async function consumeAuthorizationRequest(database, { stateHash, provider, now }) {
  const [request] = await database('authorization_requests')
    .where({ state_hash: stateHash, provider })
    .where('expires_at', '>', now)
    .delete([
      'nonce',
      'app_state AS appState',
      'app_redirect_uri AS appRedirectUri',
      'code_challenge AS codeChallenge',
    ]);
  return request;
}

export function insertAuthorizationGrant(database, { codeHash, userId, codeChallenge, expiresAt }) {
  return database('authorization_grants').insert({
    code_hash: codeHash,
    user_id: userId,
    code_challenge: codeChallenge,
    expires_at: expiresAt,
  });
}

/** Deletes the unexpired grant and resolves with it, so that only one caller receives it. */
export async function consumeAuthorizationGrant(database, { codeHash, now }) {
  const [grant] = await database('authorization_grants')
    .where({ code_hash: codeHash })
    .where('expires_at', '>', now)
    .delete(['user_id AS userId', 'code_challenge AS codeChallenge']);
  return grant;
}

export async function deleteExpiredAuthorizations(database, now) {
  await database('authorization_requests').where('expires_at', '<=', now).delete();
  await database('authorization_grants').where('expires_at', '<=', now).delete();
}
