import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { corners, sizes, spacing } from '../../styles/index.js';
import { summariseEntry } from '../domain/journalSummary.js';
import { useJournalQuery } from '../hooks/useJournalQuery.js';
import { selectToday } from '../store/deviceSlice.js';
import { Banner } from './Banner.js';
import { Button } from './Button.js';
import { IconCircle } from './IconCircle.js';
import { JournalEntryIcon } from './JournalEntryIcon.js';
import { LinkCard } from './LinkCard.js';
import { Skeleton } from './Skeleton.js';

/**
 * The journal entries of `date`, and a way to add one, for use on a sheet.
 * `onNavigate(routeName, params)` is expected to close the sheet and open that route.
 */
export function DayJournalEntries({ date, onNavigate }) {
  const canWrite = date <= useSelector(selectToday);
  const readDay = useCallback(
    repository => repository.readRange({ startDate: date, endDate: date }),
    [date]
  );
  const { data: entries, error, reload } = useJournalQuery(readDay, 'entries');
  const writeNote = () => onNavigate('JournalEditor', { entryDate: date });

  if (error) {
    const actions = [{ label: 'Try again', onPress: reload }];
    return (
      <Banner isInset message="Your journal could not be opened just now." actions={actions} />
    );
  }
  if (!canWrite && !entries?.length) return null;
  if (!entries)
    return <Skeleton height={sizes.touchTarget + 2 * spacing.md} style={corners.card} />;
  if (entries.length === 0) {
    return (
      <LinkCard
        isInset
        leading={<IconCircle icon="create-outline" variant="card" />}
        title="Write a note"
        subtitle="A mood or one word is enough."
        onPress={writeNote}
      />
    );
  }

  return (
    <View style={styles.list}>
      {entries.map(entry => (
        <LinkCard
          key={entry.id}
          isInset
          leading={<JournalEntryIcon entry={entry} variant="card" />}
          title="Open journal entry"
          subtitle={summariseEntry(entry)}
          onPress={() => onNavigate('JournalEditor', { entryId: entry.id })}
        />
      ))}
      {canWrite && (
        <Button variant="text" icon="add" label="Add another note" onPress={writeNote} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
