import { useFormatters } from '../../hooks/useFormatters.js';
import { DayCell } from './DayCell.js';

export function EditableDay({ date, marking: { isChecked, isToday, isDisabled }, onPress }) {
  const { formatWeekdayDate } = useFormatters();
  return (
    <DayCell
      role="checkbox"
      aria-label={isToday ? `${formatWeekdayDate(date)}, today` : formatWeekdayDate(date)}
      aria-checked={isChecked}
      date={date}
      dayState={isChecked ? 'logged' : null}
      isToday={isToday}
      isSelectable={!isDisabled}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}
