import { useNavigation } from '@react-navigation/native';
import { corners, MAX_CELL_FONT_SCALE, sizes, spacing } from '../../../styles/index.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { createThemedStyles } from '../../hooks/useTheme.js';

/** Shares the header with the title, so on compact phones it shows its icon alone. */
export function PatternsButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const isCompact = useIsCompact();

  return (
    <Touchable
      aria-label="Your patterns"
      onPress={() => navigation.navigate('Patterns')}
      style={styles.button}
    >
      <Icon name="sparkles-outline" />
      {!isCompact && (
        <Text variant="label" weight="medium" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          Patterns
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    ...corners.round,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
  },
}));
