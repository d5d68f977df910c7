import { useState } from 'react';
import { useFormatters } from '../hooks/useFormatters.js';
import { SelectField } from './SelectField.js';
import { TimeSheet } from './TimeSheet.js';

const INITIAL_TIME = '09:00';

/** A field for an 'HH:mm' time, chosen with the system picker. */
export function TimeField({ label, value, onChange, ...fieldProps }) {
  const { formatTime } = useFormatters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <SelectField
        label={label}
        icon="time-outline"
        valueText={value ? formatTime(value) : undefined}
        placeholder="Choose a time"
        onPress={() => setIsPickerVisible(true)}
        {...fieldProps}
      />
      <TimeSheet
        isVisible={isPickerVisible}
        title={label}
        value={value || INITIAL_TIME}
        onChange={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
