import { View } from 'react-native';
import { corners, sizes } from '../../styles/index.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { Icon } from './Icon.js';
import { PrimaryFill } from './PrimaryFill.js';

const ICON_COLORS = { inset: 'text', card: 'text', primary: 'onPrimary', positive: 'onFertile' };

/** A decorative icon on a disc. @param {{ variant?: keyof ICON_COLORS }} props */
export function IconCircle({ icon, variant = 'inset', style }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, styles[variant], style]}>
      {variant === 'primary' && <PrimaryFill />}
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    ...corners.round,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  inset: { backgroundColor: colors.cardInset },
  card: { backgroundColor: colors.card },
  positive: { backgroundColor: colors.fertile },
}));
