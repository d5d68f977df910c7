import { StyleSheet, View } from 'react-native';
import { corners, sizes, spacing } from '../../../styles/index.js';
import { PracticeCover } from '../../components/art/PracticeCover.js';
import { Scene } from '../../components/art/Scene.js';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { EventDateTile } from '../../components/EventDateTile.js';
import { Text } from '../../components/Text.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { describeRecord } from './describeRecord.js';
import { StatusBadge } from './StatusBadge.js';

export function RecordRow({ type, record, isInset, onPress }) {
  const { title, details, remark } = describeRecord(type, record, useFormatters());
  const isShortText = 'text' in record;

  return (
    <Card isInset={isInset} onPress={onPress} style={styles.card}>
      <View aria-hidden>
        <RecordPicture type={type} record={record} />
      </View>
      <View style={styles.body}>
        <Text weight={isShortText ? 'regular' : 'semiBold'}>{title}</Text>
        <View style={[styles.footer, isShortText && styles.inlineFooter]}>
          <Text variant="label" color="textMuted">
            {details}
          </Text>
          <View style={styles.badges}>
            <StatusBadge status={record.status} />
            {remark && <Badge label={remark} tone="muted" />}
            {record.warnings.length > 0 && <Badge label="Check wording" icon="flag-outline" />}
          </View>
        </View>
      </View>
    </Card>
  );
}

function RecordPicture({ type, record }) {
  if (type === 'practices') return <PracticeCover practice={record} style={styles.cover} />;
  if (type === 'events') return <EventDateTile event={record} />;
  return <Scene phase={record.phase} style={styles.scene} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  cover: { ...corners.control, width: sizes.cover, height: sizes.cover },
  scene: { ...corners.control, width: sizes.control, height: sizes.control },
  body: { flex: 1, gap: spacing.xxs },
  footer: { gap: spacing.xs },
  inlineFooter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
});
