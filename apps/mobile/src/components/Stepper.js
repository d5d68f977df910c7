import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/index.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

/** A labelled number with minus and plus buttons, kept between `min` and `max`. */
export function Stepper({
  label,
  description,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}) {
  function changeBy(difference) {
    const nextValue = Math.min(max, Math.max(min, value + difference));
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    onChange(nextValue);
  }

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text weight="semiBold">{label}</Text>
        {description && (
          <Text variant="label" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          variant="inset"
          isDisabled={value <= min}
          onPress={() => changeBy(-step)}
        />
        <Text variant="heading" align="center" style={styles.value}>
          {formatValue(value)}
        </Text>
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          variant="inset"
          isDisabled={value >= max}
          onPress={() => changeBy(step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  labels: { flexGrow: 1, flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  value: { minWidth: sizes.touchTarget },
});
