import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { motion } from '../../styles/index.js';
import { ThemeProvider, useTheme } from '../hooks/useTheme.js';
import { Portal } from './OverlayHost.js';

/** The scrim under a sheet or dialog. A tap on it, or Android's back button, calls `onClose`. */
export function Overlay({ onClose, style, children }) {
  const { colors, scheme } = useTheme();
  const closeOverlay = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <ThemeProvider scheme={scheme}>
        <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
          <Animated.View
            entering={FadeIn.duration(motion.fastDurationMs)}
            exiting={FadeOut.duration(motion.fastDurationMs)}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          >
            <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.scrim} />
          </Animated.View>
          <KeyboardAvoidingView
            behavior="padding"
            pointerEvents="box-none"
            style={[styles.content, style]}
          >
            {children}
          </KeyboardAvoidingView>
        </View>
      </ThemeProvider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  content: { flex: 1, alignItems: 'center' },
});
