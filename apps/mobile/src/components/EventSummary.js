import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { sceneBanner, spacing } from '../../styles/index.js';
import { getYear } from '../domain/dates.js';
import { EVENT_FORMAT_LABELS } from '../domain/eventFormats.js';
import { getEventSchedule } from '../domain/eventSchedule.js';
import { formatCount } from '../domain/labels.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { selectNowMs, selectTimeZone, selectToday } from '../store/deviceSlice.js';
import { Scene } from './art/Scene.js';
import { EventVenue } from './EventVenue.js';
import { ListGroup } from './ListGroup.js';
import { ListRow } from './ListRow.js';
import { Text } from './Text.js';

// Each format borrows the landscape whose colours match its date tile.
const SCENE_BY_FORMAT = {
  yoga: 'follicular',
  breathing: 'ovulatory',
  meditation: 'menstrual',
  circle: 'luteal',
};

/** The body of an event's page. `children` go between the title and the facts. */
export function EventSummary({ event, children }) {
  const { formatFullDate, formatTime, formatWeekday, formatWeekdayDate } = useFormatters();
  const nowMs = useSelector(selectNowMs);
  const today = useSelector(selectToday);
  const { start, end, phoneStart } = getEventSchedule(event, useSelector(selectTimeZone));
  const isUpcoming = event.status !== 'cancelled' && Date.parse(event.startsAt) > nowMs;
  const isThisYear = getYear(start.date) === getYear(today);
  const timeRange = `${formatTime(start.time)} – ${formatTime(end.time)}`;

  function describePhoneStart({ date, time }) {
    const weekday = date === start.date ? '' : ` on ${formatWeekday(date)}`;
    return `Starts at ${formatTime(time)}${weekday} where you are`;
  }

  return (
    <View style={styles.summary}>
      <Scene phase={SCENE_BY_FORMAT[event.format]} style={sceneBanner} />
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {event.title}
        </Text>
        <Text variant="label" weight="medium" color="textMuted">
          {`${EVENT_FORMAT_LABELS[event.format]} · ${event.durationMin} min · ${event.city}`}
        </Text>
      </View>
      {children}
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title={isThisYear ? formatWeekdayDate(start.date) : formatFullDate(start.date)}
        />
        <ListRow
          icon="time-outline"
          title={phoneStart ? `${timeRange} at the venue` : timeRange}
          subtitle={phoneStart && describePhoneStart(phoneStart)}
        />
        {isUpcoming && <ListRow icon="people-outline" {...describeSeats(event)} />}
      </ListGroup>
      <Text role="heading" variant="subheading" style={styles.heading}>
        About
      </Text>
      <Text>{event.description}</Text>
      <Text role="heading" variant="subheading" style={styles.heading}>
        Where
      </Text>
      <EventVenue event={event} />
    </View>
  );
}

function describeSeats({ capacity, seatsLeft, waitlistedCount }) {
  if (seatsLeft > 0) return { title: `${seatsLeft} of ${formatCount(capacity, 'seat')} left` };
  return {
    title: 'No seats left',
    subtitle: waitlistedCount > 0 && `${formatCount(waitlistedCount, 'person', 'people')} waiting`,
  };
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  titles: { gap: spacing.xxs },
  heading: { marginTop: spacing.sm, marginBottom: -spacing.xs },
});
