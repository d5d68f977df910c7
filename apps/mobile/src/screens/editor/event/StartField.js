import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { DateField } from '../../../components/DateField.js';
import { TimeField } from '../../../components/TimeField.js';
import { toZonedTime } from '../../../domain/zonedTime.js';
import { selectNowMs } from '../../../store/deviceSlice.js';

/** The start as the venue's date and wall-clock time, which share one error. */
export function StartField({ timeZone }) {
  const { field, fieldState } = useController({ name: 'startsAt' });
  const venueToday = toZonedTime(useSelector(selectNowMs), timeZone).date;
  const error = fieldState.error?.message;
  const isDateMissing = !field.value.date;

  return (
    <>
      <DateField
        label="Date"
        value={field.value.date}
        minDate={venueToday}
        error={isDateMissing ? error : undefined}
        onChange={date => field.onChange({ ...field.value, date })}
      />
      <TimeField
        label="Time at the venue"
        value={field.value.time}
        error={isDateMissing ? undefined : error}
        onChange={time => field.onChange({ ...field.value, time })}
      />
    </>
  );
}
