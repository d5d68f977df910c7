import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../styles/index.js';
import { ScreenList } from '../../components/ScreenList.js';
import { Text } from '../../components/Text.js';
import { getMonth } from '../../domain/dates.js';
import { EncryptionLabel } from './EncryptionLabel.js';
import { EntryCard } from './EntryCard.js';
import { useEntryTitles } from './useEntryTitles.js';

function MonthHeading({ date, isFirst }) {
  const { monthTitle } = useEntryTitles(date);
  return (
    <View style={[styles.monthHeading, !isFirst && styles.laterMonthHeading]}>
      <Text role="heading" variant="subheading">
        {monthTitle}
      </Text>
      {isFirst && <EncryptionLabel>Encrypted on this phone</EncryptionLabel>}
    </View>
  );
}

/** Entries, newest first, under month headings. Other props go to the list. */
export function EntryList({ entries, query, ...listProps }) {
  function renderEntry({ item: entry, index }) {
    const startsMonth =
      index === 0 || getMonth(entry.entryDate) !== getMonth(entries[index - 1].entryDate);
    return (
      <View style={styles.item}>
        {startsMonth && <MonthHeading date={entry.entryDate} isFirst={index === 0} />}
        <EntryCard entry={entry} query={query} />
      </View>
    );
  }

  return (
    <ScreenList
      testID="journal-list"
      data={entries}
      renderItem={renderEntry}
      windowSize={7}
      extraBottomPadding={entries.length > 0 ? sizes.floatingButton + spacing.md : 0}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
  monthHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  laterMonthHeading: { marginTop: spacing.sm },
});
