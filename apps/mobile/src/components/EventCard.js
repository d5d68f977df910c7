import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { corners, MAX_CELL_FONT_SCALE, sizes, spacing } from '../../styles/index.js';
import { EVENT_FORMAT_LABELS } from '../domain/eventFormats.js';
import { getEventSchedule } from '../domain/eventSchedule.js';
import { getEventBadge } from '../domain/eventState.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { createThemedStyles, useTheme } from '../hooks/useTheme.js';
import { selectNowMs, selectTimeZone } from '../store/deviceSlice.js';
import { Badge } from './Badge.js';
import { Card } from './Card.js';
import { Text } from './Text.js';

/** @param {{ event: import('../api/schema').components['schemas']['Event'] }} props */
export function EventCard({ event, onPress }) {
  const styles = useStyles();
  const { formatTime, formatWeekdayDate } = useFormatters();
  const badge = getEventBadge(event, useSelector(selectNowMs));
  const { start, phoneStart } = getEventSchedule(event, useSelector(selectTimeZone));
  const time = formatTime(start.time);
  const timeAndCity = phoneStart ? `${time} · ${event.city} time` : `${time} · ${event.city}`;
  const formatAndDuration = `${EVENT_FORMAT_LABELS[event.format]} · ${event.durationMin} min`;
  const spokenParts = [event.title, formatWeekdayDate(start.date), timeAndCity, formatAndDuration];

  return (
    <Card
      onPress={onPress}
      aria-label={onPress && [...spokenParts, badge.label].join(', ')}
      style={styles.card}
    >
      <DateTile date={start.date} format={event.format} isMuted={event.status === 'cancelled'} />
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
    </Card>
  );
}

function DateTile({ date, format, isMuted }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatShortWeekday } = useFormatters();
  const backgroundColor = isMuted ? colors.cardInset : colors.eventFormatTints[format];
  const textProps = { maxFontSizeMultiplier: MAX_CELL_FONT_SCALE, numberOfLines: 1 };
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Text variant="caption" weight="medium" style={styles.weekday} {...textProps}>
        {formatShortWeekday(date)}
      </Text>
      <Text variant="title" {...textProps}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  tile: {
    ...corners.control,
    minWidth: sizes.thumbnail,
    minHeight: sizes.cover,
    paddingTop: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  weekday: { textTransform: 'uppercase' },
  body: { flex: 1, gap: spacing.xxs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
