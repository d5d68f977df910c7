import { useState } from 'react';
import { View } from 'react-native';
import { contentColumn, createShadow, sizes, spacing } from '../../../styles/index.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { SkeletonList } from '../../components/Skeleton.js';
import { TabHeader } from '../../components/TabHeader.js';
import { useBottomInset } from '../../hooks/useBottomInset.js';
import { useJournalQuery } from '../../hooks/useJournalQuery.js';
import { createThemedStyles } from '../../hooks/useTheme.js';
import { DraftCard } from './DraftCard.js';
import { EmptyJournal } from './EmptyJournal.js';
import { EntryList } from './EntryList.js';
import { JournalErrorState } from './JournalErrorState.js';
import { KeyLostNotice } from './KeyLostNotice.js';
import { PatternsButton } from './PatternsButton.js';
import { SearchResults } from './SearchResults.js';
import { useEntryPages } from './useEntryPages.js';

const listDrafts = repository => repository.listDrafts();

export function JournalScreen({ navigation }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [searchText, setSearchText] = useState('');
  const { list, error, reload, loadNextPage } = useEntryPages();
  const { data: drafts = [], reload: reloadDrafts } = useJournalQuery(listDrafts, 'drafts');
  const query = searchText.trim();
  const writeNote = () => navigation.navigate('JournalEditor');

  function retry() {
    reload();
    reloadDrafts();
  }

  const notices = [
    list?.keyLostCount > 0 && <KeyLostNotice key="keyLost" entryCount={list.keyLostCount} />,
    ...drafts.map(draft => <DraftCard key={draft.id} draft={draft} />),
  ].filter(Boolean);

  if (!list?.entries.length) {
    return (
      <Screen header={<TabHeader title="Journal" />}>
        {notices}
        {error && <JournalErrorState onRetry={retry} />}
        {!error && !list && <SkeletonList label="Opening your journal" />}
        {list && <EmptyJournal onWrite={writeNote} />}
      </Screen>
    );
  }

  return (
    <Screen
      header={<TabHeader title="Journal" actions={<PatternsButton />} />}
      isScrollable={false}
    >
      <View style={styles.search}>
        <SearchField label="Search your notes" value={searchText} onChangeText={setSearchText} />
      </View>
      {query ? (
        <SearchResults query={query} />
      ) : (
        <EntryList
          entries={list.entries}
          onEndReached={loadNextPage}
          ListHeaderComponent={
            notices.length > 0 ? <View style={styles.notices}>{notices}</View> : null
          }
          ListFooterComponent={
            list.hasMore ? <SkeletonList rowCount={1} label="Loading older notes" /> : null
          }
        />
      )}
      <View style={[styles.writeButtonRow, { bottom: bottomInset }]}>
        <IconButton
          icon="add"
          label="Write a note"
          variant="primary"
          size={sizes.floatingButton}
          iconSize="lg"
          onPress={writeNote}
          style={styles.writeButton}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  search: { ...contentColumn, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  notices: { gap: spacing.md },
  writeButtonRow: {
    ...contentColumn,
    position: 'absolute',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  writeButton: createShadow(colors.shadow, 'high'),
}));
