import { View } from 'react-native';
import { corners, MAX_CELL_FONT_SCALE, sizes, spacing } from '../../styles/index.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { PrimaryFill } from './PrimaryFill.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** Switches between views of one list. `options` are `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={styles.segment}>
              {isSelected && <PrimaryFill />}
              <Text
                variant="label"
                weight={isSelected ? 'semiBold' : 'medium'}
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    ...corners.control,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.card,
  },
  target: { flexGrow: 1, flexShrink: 1, minWidth: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    ...corners.badge,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));
