import { EmptyState } from '../../components/EmptyState.js';
import { SkeletonList } from '../../components/Skeleton.js';
import { formatCount } from '../../domain/labels.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { EntryList } from './EntryList.js';
import { JournalErrorState } from './JournalErrorState.js';
import { useEntrySearch } from './useEntrySearch.js';

export function SearchResults({ query }) {
  const { matches, isComplete, error, reload } = useEntrySearch(query);
  useAnnouncement(isComplete ? `${formatCount(matches.length, 'note')} found` : null);

  if (error) {
    return <EntryList entries={[]} ListEmptyComponent={<JournalErrorState onRetry={reload} />} />;
  }
  return (
    <EntryList
      entries={matches}
      query={query}
      ListEmptyComponent={
        isComplete ? (
          <EmptyState title="No notes match" message="You can try another word, a tag or a mood." />
        ) : null
      }
      ListFooterComponent={isComplete ? null : <SkeletonList rowCount={1} label="Searching" />}
    />
  );
}
