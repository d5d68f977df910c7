import { StyleSheet, View } from 'react-native';
import { corners, sizes, spacing } from '../../../styles/index.js';
import { PracticeCover } from '../../components/art/PracticeCover.js';
import { Scene } from '../../components/art/Scene.js';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { describeRecord } from './describeRecord.js';
import { STATUS_LABELS } from './recordTypes.js';
import { StatusBadge } from './StatusBadge.js';

const WORDING_LABEL = 'Check wording';

export function RecordRow({ type, record, isInset, onPress }) {
  const { title, details, remark } = describeRecord(type, record, useFormatters());
  const hasWarnings = record.warnings.length > 0;
  const label = [title, details, STATUS_LABELS[record.status], remark, hasWarnings && WORDING_LABEL]
    .filter(Boolean)
    .join(', ');

  return (
    <Card aria-label={onPress && label} isInset={isInset} onPress={onPress} style={styles.card}>
      {type === 'practices' && <PracticeCover practice={record} style={styles.cover} />}
      {record.phase && <Scene phase={record.phase} style={styles.scene} />}
      <View style={styles.body}>
        <Text weight={record.text ? undefined : 'semiBold'}>{title}</Text>
        <Text variant="label" color="textMuted">
          {details}
        </Text>
        <View style={styles.badges}>
          <StatusBadge status={record.status} />
          {remark && <Badge label={remark} tone="muted" />}
          {hasWarnings && <Badge label={WORDING_LABEL} icon="flag-outline" />}
        </View>
      </View>
      {onPress && <Icon name="chevron-forward" size="sm" color="textMuted" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  cover: { ...corners.control, width: sizes.cover, height: sizes.cover },
  scene: {
    ...corners.control,
    width: sizes.control,
    height: sizes.control,
    alignSelf: 'flex-start',
  },
  body: { flex: 1, gap: spacing.xxs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xxs },
});
