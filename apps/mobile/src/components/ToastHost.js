import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, corners, createShadow, sizes, spacing } from '../../styles/index.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { ToastContext } from '../hooks/useToast.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10000;

/** Shows one toast at a time, below the header, where no keyboard or main action can be. */
export function ToastHost({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast.onAction();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.layer, { top: insets.top + spacing.x5l }]}>
          <Animated.View
            key={toast.message}
            entering={FadeInUp}
            exiting={FadeOut}
            style={styles.toast}
          >
            <Text variant="label" weight="medium" color="onSelected" style={styles.message}>
              {toast.message}
            </Text>
            {toast.onAction && (
              <Touchable aria-label={toast.actionLabel} onPress={runAction} style={styles.action}>
                <Text variant="label" weight="bold" color="onSelectedLink">
                  {toast.actionLabel}
                </Text>
              </Touchable>
            )}
            <IconButton
              icon="close"
              label="Hide message"
              variant="plain"
              color="onSelected"
              onPress={() => setToast(null)}
            />
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { ...contentColumn, position: 'absolute', pointerEvents: 'box-none' },
  toast: {
    ...corners.control,
    ...createShadow(colors.shadow, 'high'),
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.selected,
  },
  message: { flex: 1, paddingStart: spacing.base, paddingVertical: spacing.md },
  action: { minHeight: sizes.control, justifyContent: 'center', paddingHorizontal: spacing.sm },
}));
