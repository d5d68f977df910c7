import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { headerRow, MAX_CELL_FONT_SCALE, sizes, spacing } from '../../styles/index.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

const BACK_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  collapse: { icon: 'chevron-down', label: 'Close' },
};

/**
 * The header of a stack screen. `children` replace the title.
 * @param {{ backType?: keyof BACK_BUTTONS }} props
 */
export function Header({
  title,
  subtitle,
  backType = 'back',
  buttonVariant,
  onBack,
  trailing,
  children,
}) {
  const navigation = useNavigation();
  // Both sides take the width of the wider one, which centres the title.
  const [sideWidth, setSideWidth] = useState(sizes.touchTarget);

  return (
    <View style={headerRow}>
      <View style={[styles.leading, { width: sideWidth }]}>
        <IconButton
          {...BACK_BUTTONS[backType]}
          variant={buttonVariant}
          onPress={onBack ?? navigation.goBack}
        />
      </View>
      {children ?? <Titles title={title} subtitle={subtitle} />}
      <View
        style={styles.trailing}
        onLayout={({ nativeEvent }) => setSideWidth(nativeEvent.layout.width)}
      >
        {trailing}
      </View>
    </View>
  );
}

function Titles({ title, subtitle }) {
  const textProps = {
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_CELL_FONT_SCALE,
  };
  return (
    <View style={styles.titles}>
      {title && (
        <Text role="heading" variant="subheading" {...textProps}>
          {title}
        </Text>
      )}
      {subtitle && (
        <Text variant="caption" color="textMuted" {...textProps}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A long title takes the spare width of this side before it is shortened.
  leading: { minWidth: sizes.touchTarget, flexShrink: 1000 },
  trailing: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
