import { StyleSheet, View } from 'react-native';
import { corners, MAX_CELL_FONT_SCALE, sizes, spacing } from '../../styles/index.js';
import { getDayOfMonth } from '../domain/dates.js';
import { toZonedTime } from '../domain/zonedTime.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { useTheme } from '../hooks/useTheme.js';
import { Text } from './Text.js';

/** The weekday and day at the venue, tinted by the event's format. */
export function EventDateTile({ event }) {
  const { colors } = useTheme();
  const { formatShortWeekday } = useFormatters();
  const { date } = toZonedTime(event.startsAt, event.timeZone);
  const backgroundColor =
    event.status === 'cancelled' ? colors.cardInset : colors.eventFormatTints[event.format];
  const textProps = { maxFontSizeMultiplier: MAX_CELL_FONT_SCALE, numberOfLines: 1 };
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Text variant="caption" weight="medium" style={styles.weekday} {...textProps}>
        {formatShortWeekday(date)}
      </Text>
      <Text variant="title" {...textProps}>
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...corners.control,
    minWidth: sizes.thumbnail,
    minHeight: sizes.cover,
    paddingTop: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  weekday: { textTransform: 'uppercase' },
});
