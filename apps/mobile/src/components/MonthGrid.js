import moment from 'moment';
import { createElement, useCallback, useLayoutEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn, LayoutAnimationConfig } from 'react-native-reanimated';
import { MAX_CELL_FONT_SCALE, motion, spacing } from '../../styles/index.js';
import { addDays } from '../domain/dates.js';
import { useFirstWeekday } from '../hooks/useFirstWeekday.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

const SWIPE_DISTANCE = 40;
// Below this width, seven 44-point cells fit only by using the surrounding card's padding.
const NARROW_WINDOW_WIDTH = 372;
const A_SUNDAY = '2023-01-01';
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/**
 * A swipeable month. Months are 'YYYY-MM'.
 *
 * @param {object} props
 * @param {Function} props.DayComponent Receives `{ date, marking, onPress }` and renders again only
 *   when its marking changes by value.
 * @param {Record<string, object>} props.markings By date.
 */
export function MonthGrid({
  month,
  minMonth,
  maxMonth,
  onMonthChange,
  DayComponent,
  markings,
  onDayPress,
}) {
  const { formatMonthYear } = useFormatters();
  const firstWeekday = useFirstWeekday();
  const gridStyle = useWindowDimensions().width < NARROW_WINDOW_WIDTH && styles.widened;
  const hasPreviousMonth = !minMonth || month > minMonth;
  const hasNextMonth = !maxMonth || month < maxMonth;

  const onDayPressRef = useRef(onDayPress);
  useLayoutEffect(() => {
    onDayPressRef.current = onDayPress;
  });
  const renderDay = useCallback(
    ({ date: { dateString: date }, marking }) =>
      createElement(DayComponent, { date, marking, onPress: () => onDayPressRef.current(date) }),
    [DayComponent]
  );

  function moveBy(monthCount) {
    const nextMonth = moment.utc(month, 'YYYY-MM').add(monthCount, 'months').format('YYYY-MM');
    AccessibilityInfo.announceForAccessibility(formatMonthYear(`${nextMonth}-01`));
    onMonthChange(nextMonth);
  }

  const swipeGesture = Gesture.Pan()
    .withTestId('monthSwipe')
    .runOnJS(true)
    .activeOffsetX([-spacing.lg, spacing.lg])
    .failOffsetY([-spacing.lg, spacing.lg])
    .onEnd(({ translationX }) => {
      if (translationX > SWIPE_DISTANCE && hasPreviousMonth) moveBy(-1);
      if (translationX < -SWIPE_DISTANCE && hasNextMonth) moveBy(1);
    });

  return (
    <View style={styles.grid}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={styles.fill}
        >
          {formatMonthYear(`${month}-01`)}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="inset"
          isDisabled={!hasPreviousMonth}
          onPress={() => moveBy(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="inset"
          isDisabled={!hasNextMonth}
          onPress={() => moveBy(1)}
        />
      </View>
      <WeekdayRow firstWeekday={firstWeekday} style={gridStyle} />
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={gridStyle}>
          <LayoutAnimationConfig skipEntering>
            <Animated.View key={month} entering={FadeIn.duration(motion.fastDurationMs)}>
              {/* `initialDate` would render each month twice and announce it again. */}
              <Calendar
                current={`${month}-01`}
                firstDay={firstWeekday}
                markedDates={markings}
                dayComponent={renderDay}
                customHeader={EmptyHeader}
                hideExtraDays
                theme={CALENDAR_THEME}
                style={styles.calendar}
              />
            </Animated.View>
          </LayoutAnimationConfig>
        </View>
      </GestureDetector>
    </View>
  );
}

function EmptyHeader() {
  return null;
}

function WeekdayRow({ firstWeekday, style }) {
  const { formatNarrowWeekday } = useFormatters();
  const dates = Array.from({ length: 7 }, (_, index) => addDays(A_SUNDAY, firstWeekday + index));
  return (
    <View style={[styles.weekdays, style]} aria-hidden>
      {dates.map(date => (
        <Text
          key={date}
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={styles.fill}
        >
          {formatNarrowWeekday(date)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  weekdays: { flexDirection: 'row', marginTop: spacing.xs },
  widened: { marginHorizontal: -spacing.md },
  fill: { flex: 1 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
