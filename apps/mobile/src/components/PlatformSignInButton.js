import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/index.js';
import { useAdapters } from '../hooks/useAdapters.js';
import { useSession } from '../hooks/useSession.js';
import { isOfflineError } from '../services/apiClient.js';
import { requestPlatformSession } from '../services/platformSession.js';
import { Button } from './Button.js';
import { FieldError } from './FieldError.js';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

function describeSignInError(error, providerName) {
  if (isOfflineError(error)) return "You're offline. Connect and try again.";
  if (error.code === 'email_unverified') {
    return `${providerName} has not confirmed your e-mail address. You can sign in with a code instead.`;
  }
  return `Signing in with ${providerName} did not work. Try again, or sign in with a code.`;
}

export function PlatformSignInButton() {
  const { platformSignIn } = useAdapters();
  const { apiClient, startSession } = useSession();
  const [isLoading, setIsLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const providerName = PROVIDER_NAMES[platformSignIn.provider];

  async function signIn() {
    setIsLoading(true);
    setErrorMessage(null);
    try {
      const session = await requestPlatformSession({ apiClient, platformSignIn });
      if (session) await startSession(session);
    } catch (error) {
      setErrorMessage(describeSignInError(error, providerName));
    } finally {
      setIsLoading(false);
    }
  }

  return (
    <View style={styles.container}>
      <Button
        variant="contrast"
        icon={`logo-${platformSignIn.provider}`}
        label={`Continue with ${providerName}`}
        isLoading={isLoading}
        onPress={signIn}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
