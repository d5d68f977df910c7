import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { listRegisteredRows } from '../../domain/eventSchedule.js';
import { selectNowMs } from '../../store/deviceSlice.js';
import { useListMyEventsQuery } from '../../store/eventsApi.js';
import { EventList } from './EventList.js';

export function MyEvents({ onBrowse }) {
  const query = useListMyEventsQuery(undefined, { refetchOnMountOrArgChange: true });
  const nowMs = useSelector(selectNowMs);
  return (
    <EventList
      query={query}
      isMonthShown
      rows={listRegisteredRows(query.currentData ?? [], nowMs)}
      emptyState={
        <EmptyState
          phase="ovulatory"
          title="No plans yet"
          message="When you register for an event or join a waitlist, it appears here."
          action={{ label: 'See upcoming events', onPress: onBrowse }}
        />
      }
    />
  );
}
