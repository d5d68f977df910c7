import { StyleSheet, View } from 'react-native';
import { iconSizes, spacing } from '../../../styles/index.js';
import { Text } from '../../components/Text.js';
import { DAY_STATE_LABELS } from './calendarWording.js';
import { DayStateShape } from './DayStateShape.js';

export function Legend() {
  return (
    <View style={styles.legend}>
      {Object.entries(DAY_STATE_LABELS).map(([dayState, label]) => (
        <View key={dayState} style={styles.item}>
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
    gap: spacing.sm,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
});
