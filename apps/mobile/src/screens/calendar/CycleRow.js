import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/index.js';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { formatCount } from '../../domain/labels.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { CYCLE_STATUS_LABELS } from './calendarWording.js';

/** @param {{ cycle: import('../../domain/cycleHistory.js').CycleSummary }} props */
export function CycleRow({ cycle: { startDate, length, periodLength, status } }) {
  const { formatFullDate } = useFormatters();
  const isCounted = status === 'counted';

  return (
    <Card accessible style={styles.card}>
      <View style={styles.titleLine}>
        <Text weight="semiBold">{formatFullDate(startDate)}</Text>
        <Text weight="semiBold" color={length ? 'text' : 'link'}>
          {length ? formatCount(length, 'day') : 'This cycle'}
        </Text>
      </View>
      <Text variant="label" color="textMuted">
        {`Period logged over ${formatCount(periodLength, 'day')}`}
      </Text>
      <Badge
        label={CYCLE_STATUS_LABELS[status]}
        icon={isCounted ? 'checkmark' : undefined}
        tone={isCounted ? 'positive' : 'muted'}
        style={styles.badge}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  badge: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
