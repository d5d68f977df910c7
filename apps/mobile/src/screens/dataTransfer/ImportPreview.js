import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/index.js';
import { Card } from '../../components/Card.js';
import { IconCircle } from '../../components/IconCircle.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { Note } from '../../components/Note.js';
import { Text } from '../../components/Text.js';
import { formatCount } from '../../domain/labels.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const SOURCE_LABELS = {
  clue: 'From Clue',
  flo: 'From Flo',
  drip: 'From drip',
  spreadsheet: 'From Ritu or a spreadsheet',
};

export function ImportPreview({ file, plan }) {
  const { formatFullDate } = useFormatters();
  const { periodDays } = file;
  const hasDays = periodDays.length > 0;
  const title = hasDays
    ? `${formatCount(periodDays.length, 'day')} in ${formatCount(plan.periodCount, 'period')}`
    : 'No period days found';
  useAnnouncement(title);

  const countRows = [
    { icon: 'add-circle-outline', title: 'New to Ritu', count: plan.newDays.length },
    { icon: 'checkmark-circle-outline', title: 'Already logged', count: plan.knownCount },
    { icon: 'remove-circle-outline', title: 'Skipped: spotting', count: file.spottingCount },
    { icon: 'time-outline', title: 'Skipped: in the future', count: file.futureCount },
  ];

  return (
    <>
      <Card style={styles.fileCard}>
        <IconCircle icon="document-text-outline" />
        <View style={styles.fill}>
          <Text weight="semiBold" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          <Text variant="label" color="textMuted">
            {SOURCE_LABELS[file.source]}
          </Text>
        </View>
      </Card>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {hasDays && (
          <Text variant="label" color="textMuted">
            {`${formatFullDate(periodDays[0].date)} to ${formatFullDate(periodDays.at(-1).date)}`}
          </Text>
        )}
      </View>
      <ListGroup>
        {countRows.map(({ count, ...rowProps }) => (
          <CountRow key={rowProps.title} value={formatCount(count, 'day')} {...rowProps} />
        ))}
      </ListGroup>
      <Note icon="shield-checkmark-outline">
        {plan.newDays.length > 0
          ? 'Nothing is saved until you add them. Days you have logged stay as they are.'
          : 'There is nothing new to add from this file.'}
      </Note>
    </>
  );
}

/** A screen reader speaks the title and its count together. */
function CountRow(rowProps) {
  return (
    <View accessible role="group" aria-label={`${rowProps.title}, ${rowProps.value}`}>
      <ListRow {...rowProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  fileCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  titles: { gap: spacing.xs, marginVertical: spacing.sm },
});
