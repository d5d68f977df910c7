import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, MAX_CELL_FONT_SCALE, sizes, spacing } from '../../../../styles/index.js';
import { IconButton } from '../../../components/IconButton.js';
import { Overlay } from '../../../components/Overlay.js';
import { Text } from '../../../components/Text.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { createThemedStyles } from '../../../hooks/useTheme.js';

/** The black full-screen frame of the camera and the photo viewer. */
export function MediaOverlay({ title, trailing, footer, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  return (
    <Overlay onClose={onClose}>
      <View
        role="dialog"
        aria-label={title}
        style={[
          StyleSheet.absoluteFill,
          styles.frame,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <StatusBar style="light" />
        <View style={styles.header}>
          <IconButton icon="close" label="Close" variant="translucent" onPress={onClose} />
          <Text
            role="heading"
            variant="subheading"
            color="white"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          >
            {title}
          </Text>
          <View style={styles.trailing}>{trailing}</View>
        </View>
        <View style={styles.content}>{children}</View>
        <View style={styles.footer}>{footer}</View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { backgroundColor: colors.black },
  header: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.sm,
  },
  trailing: { width: sizes.touchTarget },
  content: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  footer: {
    ...contentColumn,
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.base,
  },
}));
