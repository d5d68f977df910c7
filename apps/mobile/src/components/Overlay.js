import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { motion } from '../../styles/index.js';
import { ThemeProvider, useTheme } from '../hooks/useTheme.js';
import { Portal } from './OverlayHost.js';

const FADE_IN = FadeIn.duration(motion.fastDurationMs);
const FADE_OUT = FadeOut.duration(motion.fastDurationMs);

/**
 * The scrim under a sheet or dialog. A tap on it, or Android's back button, calls `onClose`.
 *
 * `entering` and `exiting` animate a layer that fills the window. Reanimated leaves a view at the
 * frame that it had when its animation began, and the children's frames change when the keyboard
 * closes or their content loads, so they must not have an entering animation of their own.
 */
export function Overlay({ entering = FADE_IN, exiting = FADE_OUT, onClose, style, children }) {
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
            entering={FADE_IN}
            exiting={FADE_OUT}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          >
            <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.scrim} />
          </Animated.View>
          <Animated.View
            entering={entering}
            exiting={exiting}
            pointerEvents="box-none"
            style={StyleSheet.absoluteFill}
          >
            <KeyboardAvoidingView
              behavior="padding"
              pointerEvents="box-none"
              style={[styles.content, style]}
            >
              {children}
            </KeyboardAvoidingView>
          </Animated.View>
        </View>
      </ThemeProvider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  content: { flex: 1, alignItems: 'center' },
});
