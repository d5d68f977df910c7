import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { spacing } from '../../../styles/index.js';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { EventDateTile } from '../../components/EventDateTile.js';
import { Text } from '../../components/Text.js';
import { EVENT_FORMAT_LABELS } from '../../domain/eventFormats.js';
import { getEventSchedule } from '../../domain/eventSchedule.js';
import { getEventBadge } from '../../domain/eventState.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectNowMs, selectTimeZone } from '../../store/deviceSlice.js';

/**
 * @param {object} props
 * @param {import('../../api/schema').components['schemas']['Event']} props.event
 * @param {boolean} [props.isMonthShown] For a list whose headings do not name the month.
 */
export function EventCard({ event, isMonthShown, onPress }) {
  const { formatShortDayMonth, formatTime } = useFormatters();
  const badge = getEventBadge(event, useSelector(selectNowMs));
  const { start, phoneStart } = getEventSchedule(event, useSelector(selectTimeZone));
  const scheduleParts = [
    isMonthShown && formatShortDayMonth(start.date),
    formatTime(start.time),
    phoneStart ? `${event.city} time` : event.city,
  ];

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.body}>
        <Text weight="semiBold" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="label" color="textMuted" numberOfLines={2}>
          {scheduleParts.filter(Boolean).join(' · ')}
        </Text>
        <View style={styles.footer}>
          <Text variant="caption" weight="medium" color="textMuted">
            {`${EVENT_FORMAT_LABELS[event.format]} · ${event.durationMin} min`}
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
