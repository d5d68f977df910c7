import { corners, sizes } from '../../styles/index.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { Icon } from './Icon.js';
import { PrimaryFill } from './PrimaryFill.js';
import { Touchable } from './Touchable.js';

const ICON_COLORS = { primary: 'onPrimary', translucent: 'white' };

/**
 * A round button. `children` replace the icon.
 * @param {{ variant?: 'card' | 'inset' | 'scene' | 'translucent' | 'primary' | 'plain' }} props
 */
export function IconButton({
  icon,
  label,
  variant = 'card',
  color = ICON_COLORS[variant],
  size = sizes.touchTarget,
  iconSize = 'md',
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
      {...props}
    >
      {variant === 'primary' && <PrimaryFill />}
      {children ?? <Icon name={icon} size={iconSize} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { ...corners.round, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  card: { backgroundColor: colors.card },
  inset: { backgroundColor: colors.cardInset },
  scene: { backgroundColor: colors.sceneControl },
  translucent: { backgroundColor: colors.translucentControl },
}));
