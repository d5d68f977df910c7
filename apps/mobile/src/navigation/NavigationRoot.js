import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { OverlayHost } from '../components/OverlayHost.js';
import { ToastHost } from '../components/ToastHost.js';
import { useTheme } from '../hooks/useTheme.js';

/** The navigation container with the hosts for sheets, dialogs and toasts. */
export function NavigationRoot({ children }) {
  const { colors, scheme } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.screenGradient[1] } };
  }, [colors, scheme]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ToastHost>
        <OverlayHost>{children}</OverlayHost>
      </ToastHost>
    </NavigationContainer>
  );
}
