import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { fontAssets } from '../styles/fonts.js';
import { ErrorBoundary } from './components/ErrorBoundary.js';
import { AdaptersContext } from './hooks/useAdapters.js';
import { SessionContext } from './hooks/useSession.js';
import { ThemeProvider } from './hooks/useTheme.js';
import { SessionSwitch } from './navigation/SessionSwitch.js';
import { createSessionManager } from './store/sessionManager.js';

const FONTS = { ...fontAssets, ...Ionicons.font };

/** The whole app. `adapters` are the device capabilities that the entry point created. */
export function App({ adapters }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const session = useManagedSession(adapters);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const hasFonts = areFontsLoaded || fontError !== null;
  const isReady = hasFonts && session.status !== 'loading';

  useEffect(() => {
    if (isReady) adapters.splashScreen.hide();
  }, [adapters, isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <SessionContext value={session}>
              <ThemeProvider scheme={systemScheme}>
                <ErrorBoundary onError={adapters.crashReporter.captureError}>
                  {hasFonts && <SessionSwitch />}
                </ErrorBoundary>
              </ThemeProvider>
            </SessionContext>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function useManagedSession(adapters) {
  const [sessionManager] = useState(() => createSessionManager(adapters));
  const state = useSyncExternalStore(sessionManager.subscribe, sessionManager.getState);

  useEffect(() => {
    sessionManager.actions.restoreSession();
    return sessionManager.dispose;
  }, [sessionManager]);

  return useMemo(() => ({ ...state, ...sessionManager.actions }), [state, sessionManager]);
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
