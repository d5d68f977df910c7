import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, spacing } from '../../styles/index.js';
import { useBottomInset } from '../hooks/useBottomInset.js';
import { useTheme } from '../hooks/useTheme.js';

/**
 * The frame of every screen: gradient, safe area, a fixed `header`, scrolling content that stays
 * clear of the keyboard, and a `footer` that rides above it.
 *
 * With `isScrollable={false}` the children fill the space unpadded, as ScreenList needs.
 * `isEdgeToEdge` lets the content start under the status bar.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isEdgeToEdge = false,
  gradient,
  contentStyle,
  children,
  ...scrollViewProps
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const gradientColors = gradient ?? colors.screenGradient;
  const paddingTop = isEdgeToEdge ? 0 : insets.top + spacing.xs;
  const paddingBottom = footer ? spacing.xs : bottomInset;

  return (
    <LinearGradient colors={gradientColors} style={[styles.fill, { paddingTop }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.x3l}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.fill}
          contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
          {...scrollViewProps}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset - spacing.md }}
          style={{ backgroundColor: gradientColors.at(-1) }}
        >
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...contentColumn, flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  footer: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.md },
});
