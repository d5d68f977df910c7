import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { iconSizes, sizes, spacing } from '../../../styles/index.js';
import { Text } from '../../components/Text.js';
import { DAY_STATE_LABELS } from './calendarWording.js';
import { DayStateShape } from './DayStateShape.js';

export function Legend() {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale < sizes.compactWidth;

  return (
    <View style={styles.legend}>
      {Object.entries(DAY_STATE_LABELS).map(([dayState, label]) => (
        <View key={dayState} style={[styles.item, hasTwoColumns && styles.column]}>
          <DayStateShape dayState={dayState} size={iconSizes.sm} />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
  column: { minWidth: '50%' },
});
