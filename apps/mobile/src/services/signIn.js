export const CODE_LENGTH = 6;
export const RESEND_COOLDOWN_SEC = 60;

export async function requestSignInCode(apiClient, email) {
  await apiClient.post('/v1/auth/codes', { email });
}

/** @returns {Promise<import('../api/schema').components['schemas']['Session']>} */
export async function verifySignInCode(apiClient, { email, code }) {
  const { data } = await apiClient.post('/v1/auth/sessions', { email, code });
  return data;
}
