import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { borderWidths, corners, MAX_CELL_FONT_SCALE, sizes, spacing } from '../../styles/index.js';
import { getDayOfMonth, getMonth, listMonthDates } from '../domain/dates.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { selectToday } from '../store/deviceSlice.js';
import { MonthGrid } from './MonthGrid.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A month grid for choosing one date between the optional `minDate` and `maxDate`. */
export function DatePicker({ value, minDate, maxDate, onChange }) {
  const today = useSelector(selectToday);
  const [month, setMonth] = useState(getMonth(value ?? today));

  const markings = {};
  for (const date of listMonthDates(month)) {
    const isDisabled = Boolean((minDate && date < minDate) || (maxDate && date > maxDate));
    markings[date] = { isSelected: date === value, isToday: date === today, isDisabled };
  }

  return (
    <MonthGrid
      month={month}
      minMonth={minDate && getMonth(minDate)}
      maxMonth={maxDate && getMonth(maxDate)}
      onMonthChange={setMonth}
      DayComponent={PickerDay}
      markings={markings}
      onDayPress={onChange}
    />
  );
}

function PickerDay({ date, marking: { isSelected, isToday, isDisabled }, onPress }) {
  const styles = useStyles();
  const { formatWeekdayDate } = useFormatters();
  return (
    <Touchable
      role="radio"
      aria-label={isToday ? `${formatWeekdayDate(date)}, today` : formatWeekdayDate(date)}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          weight={isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'onSelected' : 'text'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: '100%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    ...corners.round,
    width: spacing.x3l,
    height: spacing.x3l,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderWidth: borderWidths.medium, borderColor: colors.text },
  selected: { backgroundColor: colors.selected },
}));
