import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { spacing } from '../../styles/index.js';
import { EVENT_FORMAT_LABELS } from '../domain/eventFormats.js';
import { getEventSchedule } from '../domain/eventSchedule.js';
import { getEventBadge } from '../domain/eventState.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { selectNowMs, selectTimeZone } from '../store/deviceSlice.js';
import { Badge } from './Badge.js';
import { Card } from './Card.js';
import { EventDateTile } from './EventDateTile.js';
import { Text } from './Text.js';

/** @param {{ event: import('../api/schema').components['schemas']['Event'] }} props */
export function EventCard({ event, onPress }) {
  const { formatMonth, formatShortWeekday, formatTime } = useFormatters();
  const badge = getEventBadge(event, useSelector(selectNowMs));
  const { start, phoneStart } = getEventSchedule(event, useSelector(selectTimeZone));
  const timeAndCity = `${formatTime(start.time)} · ${event.city}${phoneStart ? ' time' : ''}`;
  const formatAndDuration = `${EVENT_FORMAT_LABELS[event.format]} · ${event.durationMin} min`;
  const day = Number(start.date.slice(8));
  const spokenDate = `${formatShortWeekday(start.date)} ${day} ${formatMonth(start.date)}`;

  return (
    <Card
      onPress={onPress}
      aria-label={[event.title, timeAndCity, formatAndDuration, badge.label, spokenDate].join(', ')}
      style={styles.card}
    >
      <View style={styles.body}>
        <Text weight="semiBold" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="label" color="textMuted" numberOfLines={2}>
          {timeAndCity}
        </Text>
        <View style={styles.footer}>
          <Text variant="caption" weight="medium" color="textMuted">
            {formatAndDuration}
          </Text>
          <Badge {...badge} />
        </View>
      </View>
      <EventDateTile event={event} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the date is seen first and the title is read first.
  card: {
    flexDirection: 'row-reverse',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
  },
  body: { flex: 1, gap: spacing.xxs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
