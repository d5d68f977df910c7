import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { EventSummary } from '../../components/EventSummary.js';
import { Header } from '../../components/Header.js';
import { Screen } from '../../components/Screen.js';
import { getEventState } from '../../domain/eventState.js';
import { selectIsConnected, selectNowMs } from '../../store/deviceSlice.js';
import { useGetEventQuery } from '../../store/eventsApi.js';
import { EventDetailSkeleton } from './EventDetailSkeleton.js';
import { EventLoadError } from './EventLoadError.js';
import { EventStatusBanner } from './EventStatusBanner.js';
import { hasRegistrationAction, RegistrationActions } from './RegistrationActions.js';
import { StaleDataBanner } from './StaleDataBanner.js';

export function EventDetailScreen({ navigation, route }) {
  const { eventId } = route.params;
  const query = useGetEventQuery(eventId, { refetchOnMountOrArgChange: true });
  const { currentData: event, error, isFetching, refetch } = query;
  const nowMs = useSelector(selectNowMs);
  const isConnected = useSelector(selectIsConnected);
  const header = <Header title="Event" />;

  if (error?.status === 404) {
    return (
      <Screen header={header}>
        <EmptyState
          title="This event is no longer listed"
          message="There may be others that suit you."
          action={{
            label: 'See upcoming events',
            onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
          }}
        />
      </Screen>
    );
  }

  if (!event) {
    return (
      <Screen header={header}>
        {error ? (
          <EventLoadError error={error} isRetrying={isFetching} onRetry={refetch} />
        ) : (
          <EventDetailSkeleton />
        )}
      </Screen>
    );
  }

  const state = getEventState(event, nowMs);
  return (
    <Screen
      key={eventId}
      header={header}
      footer={hasRegistrationAction(state) && <RegistrationActions event={event} state={state} />}
    >
      {(error || !isConnected) && <StaleDataBanner error={error} onRetry={refetch} />}
      <EventSummary event={event}>
        <EventStatusBanner event={event} state={state} />
      </EventSummary>
    </Screen>
  );
}
