import { useFormatters } from '../../hooks/useFormatters.js';
import { DAY_STATE_DESCRIPTIONS } from './calendarWording.js';
import { DayCell } from './DayCell.js';

export function CalendarDay({ date, marking: { dayState, isToday, hasEntry }, onPress }) {
  const { formatWeekdayDate } = useFormatters();
  const labelParts = [
    formatWeekdayDate(date),
    isToday && 'today',
    DAY_STATE_DESCRIPTIONS[dayState]?.toLowerCase(),
    hasEntry && 'journal entry',
  ];

  return (
    <DayCell
      aria-label={labelParts.filter(Boolean).join(', ')}
      date={date}
      dayState={dayState}
      isToday={isToday}
      hasDot={hasEntry}
      onPress={onPress}
    />
  );
}
