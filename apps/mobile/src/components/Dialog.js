import { ScrollView, View } from 'react-native';
import { corners, sizes, spacing } from '../../styles/index.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { Button } from './Button.js';
import { Overlay } from './Overlay.js';
import { Text } from './Text.js';

/** A question with two answers. `children` go between the message and the buttons. */
export function Dialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  children,
}) {
  const styles = useStyles();
  useAnnouncement(isVisible ? title : null);
  if (!isVisible) return null;

  return (
    <Overlay onClose={onCancel} style={styles.overlay}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {message && (
            <Text color="textMuted" align="center">
              {message}
            </Text>
          )}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="text" onPress={onCancel} />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { justifyContent: 'center', paddingHorizontal: spacing.xl },
  dialog: {
    ...corners.hero,
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    maxHeight: '85%',
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.lg },
  actions: { gap: spacing.xs, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
}));
