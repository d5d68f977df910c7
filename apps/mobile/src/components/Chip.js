import { View } from 'react-native';
import { corners, sizes, spacing } from '../../styles/index.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** @param {{ role?: 'button' | 'radio' | 'checkbox' }} props */
export function Chip({ label, isSelected = false, isInset, role = 'button', ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isInset && styles.inset, isSelected && styles.selected]}>
        <Text
          variant="label"
          weight={isSelected ? 'semiBold' : 'medium'}
          color={isSelected ? 'onSelected' : 'text'}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { paddingVertical: (sizes.touchTarget - sizes.chip) / 2, maxWidth: '100%' },
  chip: {
    ...corners.round,
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  inset: { backgroundColor: colors.cardInset },
  selected: { backgroundColor: colors.selected },
}));
