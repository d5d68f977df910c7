import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sceneBanner, spacing } from '../../../styles/index.js';
import { Scene } from '../../components/art/Scene.js';
import { Button } from '../../components/Button.js';
import { FieldError } from '../../components/FieldError.js';
import { Header } from '../../components/Header.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';
import {
  CODE_LENGTH,
  requestSignInCode,
  RESEND_COOLDOWN_SEC,
  verifySignInCode,
} from '../../services/signIn.js';
import { CodeInput } from './CodeInput.js';
import { getSignInErrorMessage } from './signInMessages.js';
import { useCountdown } from './useCountdown.js';

export function CodeScreen({ navigation, route }) {
  const { email, resendAtMs } = route.params;
  const { clock } = useAdapters();
  const { apiClient, startSession } = useSession();
  const showToast = useToast();
  const isCompact = useIsCompact();
  const resendDelaySec = useCountdown(resendAtMs);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const [activeRequest, setActiveRequest] = useState(null);

  async function runRequest(requestName, sendRequest) {
    if (activeRequest) return;
    setErrorMessage(null);
    setActiveRequest(requestName);
    try {
      await sendRequest();
    } catch (error) {
      if (error.code === 'invalid_code' || error.code === 'code_expired') setCode('');
      setErrorMessage(getSignInErrorMessage(error));
    } finally {
      setActiveRequest(null);
    }
  }

  function submitCode(enteredCode) {
    runRequest('verify', async () => {
      await startSession(await verifySignInCode(apiClient, { email, code: enteredCode }));
    });
  }

  function resendCode() {
    runRequest('resend', async () => {
      await requestSignInCode(apiClient, email);
      setCode('');
      navigation.setParams({ resendAtMs: clock.now() + RESEND_COOLDOWN_SEC * 1000 });
      showToast({ message: 'A new code is on its way.' });
    });
  }

  function changeCode(nextCode) {
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) submitCode(nextCode);
  }

  const continueButton = (
    <Button
      label="Continue"
      isDisabled={code.length < CODE_LENGTH}
      isLoading={activeRequest === 'verify'}
      onPress={() => submitCode(code)}
    />
  );

  return (
    <Screen header={<Header />} footer={continueButton} contentStyle={styles.content}>
      {!isCompact && <Scene phase="luteal" style={sceneBanner} />}
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          Check your e-mail
        </Text>
        <Text variant="label" color="textMuted">
          We sent six digits to{' '}
          <Text variant="label" weight="semiBold">
            {email}
          </Text>
          . They work for 10 minutes.
        </Text>
      </View>
      <CodeInput value={code} hasError={Boolean(errorMessage)} onChange={changeCode} />
      <FieldError message={errorMessage} />
      {resendDelaySec > 0 ? (
        <Text variant="label" color="textMuted" align="center" style={styles.countdown}>
          You can ask for a new code in {resendDelaySec} s
        </Text>
      ) : (
        <Button
          label="Send a new code"
          variant="text"
          isLoading={activeRequest === 'resend'}
          onPress={resendCode}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.base },
  titles: { gap: spacing.xs },
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
});
