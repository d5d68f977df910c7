import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { SkeletonList } from '../../components/Skeleton.js';
import { listUpcomingRows } from '../../domain/eventSchedule.js';
import { useFirstWeekday } from '../../hooks/useFirstWeekday.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectToday } from '../../store/deviceSlice.js';
import { useListUpcomingEventsInfiniteQuery } from '../../store/eventsApi.js';
import { EventList } from './EventList.js';

export function UpcomingEvents({ city, onClearCity }) {
  const query = useListUpcomingEventsInfiniteQuery({ city }, { refetchOnMountOrArgChange: true });
  const today = useSelector(selectToday);
  const firstWeekday = useFirstWeekday();
  const formatters = useFormatters();
  const rows = useMemo(() => {
    const events = query.currentData?.pages.flatMap(page => page.items) ?? [];
    return listUpcomingRows(events, { today, firstWeekday, formatters });
  }, [query.currentData, today, firstWeekday, formatters]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isError) query.fetchNextPage();
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <SkeletonList rowCount={1} label="Loading more events" />;
    if (!query.hasNextPage) return null;
    return <Button label="Show more events" variant="text" onPress={query.fetchNextPage} />;
  }

  return (
    <EventList
      query={query}
      rows={rows}
      onEndReached={loadNextPage}
      ListFooterComponent={renderFooter()}
      emptyState={
        <EmptyState
          phase="follicular"
          title={city ? `Nothing planned in ${city}` : 'Nothing planned yet'}
          message="New practices and circles appear here as they are arranged."
          action={city && { label: 'See all cities', onPress: onClearCity }}
        />
      }
    />
  );
}
