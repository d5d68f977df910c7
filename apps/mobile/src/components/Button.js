import { ActivityIndicator } from 'react-native';
import { borderWidths, corners, sizes, spacing } from '../../styles/index.js';
import { createThemedStyles, useTheme } from '../hooks/useTheme.js';
import { Icon } from './Icon.js';
import { PrimaryFill } from './PrimaryFill.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const LABEL_COLORS = {
  primary: 'onPrimary',
  outline: 'link',
  text: 'link',
  contrast: 'onContrast',
  logged: 'onLogged',
  destructive: 'onDestructive',
  destructiveText: 'destructive',
};

/** @param {{ variant?: keyof LABEL_COLORS }} props */
export function Button({ label, icon, variant = 'primary', isLoading, onPress, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {variant === 'primary' && <PrimaryFill />}
      {isLoading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={labelColor} />}
      <Text weight="semiBold" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    ...corners.control,
    minHeight: sizes.control,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
  outline: { borderWidth: borderWidths.thick, borderColor: colors.link },
  text: { paddingHorizontal: spacing.sm },
  destructiveText: { paddingHorizontal: spacing.sm },
  contrast: { backgroundColor: colors.contrast },
  logged: { backgroundColor: colors.logged },
  destructive: { backgroundColor: colors.destructive },
}));
