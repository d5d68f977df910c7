import { useState } from 'react';
import { useFormatters } from '../hooks/useFormatters.js';
import { DatePicker } from './DatePicker.js';
import { SelectField } from './SelectField.js';
import { Sheet } from './Sheet.js';

/** A field for a 'YYYY-MM-DD' date, chosen in a sheet. */
export function DateField({ label, value, minDate, maxDate, onChange, ...fieldProps }) {
  const { formatFullDate } = useFormatters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectDate(date) {
    setIsPickerVisible(false);
    onChange(date);
  }

  return (
    <>
      <SelectField
        label={label}
        icon="calendar-outline"
        valueText={value ? formatFullDate(value) : undefined}
        placeholder="Choose a date"
        onPress={() => setIsPickerVisible(true)}
        {...fieldProps}
      />
      <Sheet isVisible={isPickerVisible} label={label} onClose={() => setIsPickerVisible(false)}>
        <DatePicker value={value} minDate={minDate} maxDate={maxDate} onChange={selectDate} />
      </Sheet>
    </>
  );
}
