import { useState } from 'react';
import { useSelector } from 'react-redux';
import { listMonthDates } from '../../domain/dates.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectPeriodDays } from '../../store/memberSelectors.js';

/**
 * Holds unsaved choices on top of the logged days. Only the dates that the member touched are
 * saved, so a day that syncs in from another phone meanwhile is left alone.
 */
export function usePeriodDraft() {
  const today = useSelector(selectToday);
  const periodDays = useSelector(selectPeriodDays);
  const [choicesByDate, setChoicesByDate] = useState({});

  const isStored = date => Boolean(periodDays[date]?.isLogged);
  const isChecked = date => choicesByDate[date] ?? isStored(date);

  function createMarking(date) {
    const isDisabled = date > today && !isStored(date);
    return { isChecked: isChecked(date), isToday: date === today, isDisabled };
  }

  return {
    changes: Object.entries(choicesByDate)
      .filter(([date, isLogged]) => isLogged !== isStored(date))
      .map(([date, isLogged]) => ({ date, isLogged })),
    toggleDate: date => setChoicesByDate(choices => ({ ...choices, [date]: !isChecked(date) })),
    buildMarkings: month =>
      Object.fromEntries(listMonthDates(month).map(date => [date, createMarking(date)])),
  };
}
