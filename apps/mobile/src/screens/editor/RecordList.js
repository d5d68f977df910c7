import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ScreenList } from '../../components/ScreenList.js';
import { SkeletonList } from '../../components/Skeleton.js';
import { useListEditorRecordsInfiniteQuery } from '../../store/editorApi.js';
import { QueryPlaceholder } from './QueryPlaceholder.js';
import { RecordRow } from './RecordRow.js';
import { RECORD_TYPES } from './recordTypes.js';

export function RecordList({ type, status, search, header, onClearFilters }) {
  const navigation = useNavigation();
  const { noun, routeName } = RECORD_TYPES[type];
  const query = useListEditorRecordsInfiniteQuery(
    { type, status, search },
    { refetchOnMountOrArgChange: true }
  );
  const isForbidden = query.error?.status === 403;
  const records = isForbidden ? undefined : query.currentData?.pages.flatMap(page => page.items);

  function renderPlaceholder() {
    if (!records) return <QueryPlaceholder query={query} />;
    if (status || search) {
      return (
        <EmptyState
          title="Nothing matches"
          message="Try another word, or look at every status."
          action={{ label: 'Clear filters', variant: 'outline', onPress: onClearFilters }}
        />
      );
    }
    return (
      <EmptyState
        phase="follicular"
        title={`No ${type} yet`}
        message="Drafts stay private until you publish them."
        action={{
          label: `Add the first ${noun}`,
          icon: 'add',
          onPress: () => navigation.navigate(routeName),
        }}
      />
    );
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <SkeletonList rowCount={1} />;
    if (!query.hasNextPage) return null;
    return <Button label="Show more" variant="text" onPress={query.fetchNextPage} />;
  }

  return (
    <ScreenList
      data={records}
      keyExtractor={record => record.id}
      renderItem={({ item }) => (
        <RecordRow
          type={type}
          record={item}
          onPress={() => navigation.navigate(routeName, { id: item.id })}
        />
      )}
      ListHeaderComponent={records?.length > 0 ? header : null}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      onEndReached={() => query.hasNextPage && !query.isError && query.fetchNextPage()}
    />
  );
}
