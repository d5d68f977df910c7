import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export function createLocalAuthentication() {
  return {
    /** True when the phone has biometrics or a passcode set up. */
    async isAvailable() {
      return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
    },

    /** Resolves to whether the member passed. The system falls back to the passcode. */
    async authenticate(promptMessage) {
      const { success } = await authenticateAsync({ promptMessage });
      return success;
    },
  };
}
