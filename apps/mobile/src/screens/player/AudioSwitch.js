import { View } from 'react-native';
import {
  borderWidths,
  corners,
  iconSizes,
  MAX_CELL_FONT_SCALE,
  sizes,
  spacing,
} from '../../../styles/index.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { createThemedStyles } from '../../hooks/useTheme.js';

/** A labelled icon that is struck through while off. */
export function AudioSwitch({ icon, label, isOn, onChange }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={styles.icon}>
        <Icon name={isOn ? icon : `${icon}-outline`} color={isOn ? 'link' : 'textMuted'} />
        {!isOn && <View style={styles.slash} />}
      </View>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: sizes.control,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  icon: { alignItems: 'center', justifyContent: 'center' },
  slash: {
    ...corners.round,
    position: 'absolute',
    width: iconSizes.lg,
    height: borderWidths.medium,
    backgroundColor: colors.textMuted,
    transform: [{ rotate: '45deg' }],
  },
}));
