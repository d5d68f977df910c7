import { View } from 'react-native';
import { corners, spacing } from '../../styles/index.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const LABEL_COLORS = { warm: 'link', positive: 'onFertile', muted: 'textMuted' };

/** @param {{ tone?: keyof LABEL_COLORS }} props */
export function Badge({ label, icon, tone = 'warm', style, ...textProps }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, tone === 'positive' && styles.positive, style]}>
      {icon && <Icon name={icon} size="xs" color={LABEL_COLORS[tone]} />}
      <Text
        variant="caption"
        weight="semiBold"
        color={LABEL_COLORS[tone]}
        style={styles.label}
        {...textProps}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    ...corners.badge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.cardInset,
  },
  positive: { backgroundColor: colors.fertile },
  label: { flexShrink: 1 },
}));
