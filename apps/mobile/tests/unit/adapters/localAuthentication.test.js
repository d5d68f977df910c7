import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { createLocalAuthentication } from '../../../src/adapters/localAuthentication.js';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['no screen lock', 0, false],
  ['a passcode alone', 1, true],
  ['biometrics', 3, true],
])('reports availability on a phone with %s', async (name, securityLevel, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(securityLevel);

  expect(await createLocalAuthentication().isAvailable()).toBe(expected);
});

test('resolves to false when the prompt is cancelled', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await createLocalAuthentication().authenticate('Unlock Ritu')).toBe(false);
});
