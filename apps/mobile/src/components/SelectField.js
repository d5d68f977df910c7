import { View } from 'react-native';
import { borderWidths, corners, sizes, spacing } from '../../styles/index.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { FieldError } from './FieldError.js';
import { FieldLabel } from './FieldLabel.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A field that looks like an input and opens a picker. */
export function SelectField({
  label,
  valueText,
  placeholder,
  icon,
  error,
  isInset,
  onPress,
  style,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <FieldLabel>{label}</FieldLabel>
      <Touchable
        aria-label={`${label}, ${valueText ?? placeholder}`}
        onPress={onPress}
        style={[styles.box, isInset && styles.inset, error && styles.invalid]}
      >
        {icon && <Icon name={icon} color="link" />}
        <Text color={valueText ? 'text' : 'placeholder'} style={styles.value}>
          {valueText ?? placeholder}
        </Text>
        <Icon name="chevron-down" size="sm" color="textMuted" />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  box: {
    ...corners.control,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: borderWidths.thick,
    borderColor: colors.transparent,
    backgroundColor: colors.card,
  },
  inset: { backgroundColor: colors.cardInset },
  invalid: { borderColor: colors.destructive },
  value: { flex: 1 },
}));
