import { createOpenIdClient } from './openIdClient.js';

const GOOGLE_ENDPOINTS = {
  issuer: ['https://accounts.google.com', 'accounts.google.com'],
  authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

/** Requests online access only, so Google issues no refresh token and there is none to revoke. */
export function createGoogleIdentityProvider({
  clientId,
  clientSecret,
  endpoints = GOOGLE_ENDPOINTS,
}) {
  const { buildAuthorizationUrl, exchangeCode } = createOpenIdClient({
    clientId,
    getClientSecret: async () => clientSecret,
    endpoints,
    authorizationParameters: { scope: 'openid email', prompt: 'select_account' },
  });

  return { buildAuthorizationUrl, exchangeCode };
}
