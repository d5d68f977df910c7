import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createPlatformSignIn } from '../../../src/adapters/platformSignIn.js';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: array => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const ENDPOINT = 'https://api.ritu.test/v1/auth/providers/apple/start';

function mockRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async (startUrl, redirectUri) => {
    const state = new URL(startUrl).searchParams.get('state');
    const query = new URLSearchParams({ state, ...parameters });
    return { type: 'success', url: `${redirectUri}?${query}` };
  });
}

test('returns the code with the verifier of the challenge that it sent', async () => {
  mockRedirect({ code: 'single-use' });

  const { code, codeVerifier } = await createPlatformSignIn().authorize(ENDPOINT);

  const { searchParams } = new URL(openAuthSessionAsync.mock.lastCall[0]);
  expect(code).toBe('single-use');
  expect(Object.fromEntries(searchParams)).toMatchObject({
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    redirect_uri: 'ritu://sign-in',
  });
});

test('returns null when the browser is closed', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  expect(await createPlatformSignIn().authorize(ENDPOINT)).toBeNull();
});

test('returns null when the member declines at the provider', async () => {
  mockRedirect({ error: 'access_denied' });

  expect(await createPlatformSignIn().authorize(ENDPOINT)).toBeNull();
});

test.each([
  [{ error: 'email_unverified' }, 'email_unverified'],
  [{ code: 'single-use', state: 'another-state' }, 'state_mismatch'],
])('rejects the redirect %j with code %s', async (parameters, code) => {
  mockRedirect(parameters);

  await expect(createPlatformSignIn().authorize(ENDPOINT)).rejects.toMatchObject({ code });
});
