import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { spacing } from '../../../styles/index.js';
import { ScreenList } from '../../components/ScreenList.js';
import { SkeletonList } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { useTheme } from '../../hooks/useTheme.js';
import { selectIsConnected } from '../../store/deviceSlice.js';
import { invalidateEvents } from '../../store/eventsApi.js';
import { EventCard } from './EventCard.js';
import { EventLoadError } from './EventLoadError.js';
import { StaleDataBanner } from './StaleDataBanner.js';

/**
 * Event rows with the loading, error and stale states of their `query`.
 * @param {{ rows: { event, heading: string | null }[] }} props
 */
export function EventList({ query, rows, emptyState, isMonthShown, ...listProps }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const isConnected = useSelector(selectIsConnected);
  const [isPulled, setIsPulled] = useState(false);
  const hasData = query.currentData !== undefined;
  // The list's footer reports a failed next page.
  const error = query.isFetchNextPageError ? undefined : query.error;
  const isStale = hasData && (Boolean(error) || !isConnected);
  const reload = () => dispatch(invalidateEvents());

  async function handlePull() {
    setIsPulled(true);
    reload();
    await query.refetch();
    setIsPulled(false);
  }

  function renderPlaceholder() {
    if (hasData) return emptyState;
    if (!error) return <SkeletonList label="Loading events" />;
    return <EventLoadError error={error} isRetrying={query.isFetching} onRetry={reload} />;
  }

  function renderRow({ item: { event, heading } }) {
    return (
      <View style={styles.row}>
        {heading && (
          <Text role="heading" variant="subheading">
            {heading}
          </Text>
        )}
        <EventCard
          event={event}
          isMonthShown={isMonthShown}
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        />
      </View>
    );
  }

  return (
    <ScreenList
      testID="event-list"
      data={rows}
      keyExtractor={row => row.event.id}
      renderItem={renderRow}
      ListHeaderComponent={isStale ? <StaleDataBanner error={error} onRetry={reload} /> : null}
      ListEmptyComponent={renderPlaceholder()}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={handlePull}
          tintColor={colors.link}
          colors={[colors.link]}
          progressBackgroundColor={colors.card}
        />
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
});
