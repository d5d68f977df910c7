import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentColumn, sizes, spacing } from '../../../styles/index.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { PlatformSignInButton } from '../../components/PlatformSignInButton.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { Touchable } from '../../components/Touchable.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useSession } from '../../hooks/useSession.js';
import { requestSignInCode, RESEND_COOLDOWN_SEC } from '../../services/signIn.js';
import { getSignInErrorMessage, INVALID_EMAIL_MESSAGE } from './signInMessages.js';
import { WelcomeHero } from './WelcomeHero.js';

const END_MESSAGES = {
  expired: 'Please sign in again. Your journal and changes are still on this phone.',
  deleted: 'Your account and its journal have been deleted.',
};

export function WelcomeScreen({ navigation }) {
  const { clock } = useAdapters();
  const { apiClient, endReason } = useSession();
  const [emailText, setEmailText] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const [isSending, setIsSending] = useState(false);
  const lastRequestRef = useRef(null);

  async function sendCode() {
    if (isSending) return;
    const email = emailText.trim().toLowerCase();
    if (!email.includes('@')) {
      setErrorMessage(INVALID_EMAIL_MESSAGE);
      return;
    }
    // Coming back within the cooldown, the code that was already sent is the one to enter.
    const lastRequest = lastRequestRef.current;
    if (lastRequest?.email === email && clock.now() < lastRequest.resendAtMs) {
      navigation.navigate('Code', lastRequest);
      return;
    }
    setErrorMessage(null);
    setIsSending(true);
    try {
      await requestSignInCode(apiClient, email);
      lastRequestRef.current = { email, resendAtMs: clock.now() + RESEND_COOLDOWN_SEC * 1000 };
      navigation.navigate('Code', lastRequestRef.current);
    } catch (error) {
      setErrorMessage(getSignInErrorMessage(error));
    } finally {
      setIsSending(false);
    }
  }

  return (
    <Screen isEdgeToEdge bottomOffset={sizes.control + spacing.x5l} contentStyle={styles.content}>
      <WelcomeHero />
      <View style={styles.form}>
        {END_MESSAGES[endReason] && (
          <Banner icon="leaf-outline" message={END_MESSAGES[endReason]} />
        )}
        <TextField
          label="E-mail"
          icon="mail-outline"
          placeholder="you@example.com"
          value={emailText}
          onChangeText={setEmailText}
          onSubmitEditing={sendCode}
          error={errorMessage}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
        />
        <Button label="Send me a code" isLoading={isSending} onPress={sendCode} />
        <Text variant="caption" color="textMuted" align="center">
          or
        </Text>
        <PlatformSignInButton />
        <Touchable
          role="link"
          aria-label="Your journal stays on your phone. Privacy"
          onPress={() => navigation.navigate('Privacy')}
          style={styles.privacy}
        >
          <Text variant="caption" color="textMuted" align="center">
            Your journal stays on your phone.{' '}
            <Text variant="caption" weight="semiBold" color="link">
              Privacy
            </Text>
          </Text>
        </Touchable>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: '100%', paddingHorizontal: 0, paddingTop: 0, gap: spacing.lg },
  form: { ...contentColumn, gap: spacing.md },
  privacy: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: -spacing.md },
});
