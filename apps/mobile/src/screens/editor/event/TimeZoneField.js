import { useState } from 'react';
import { useController } from 'react-hook-form';
import { SelectField } from '../../../components/SelectField.js';
import { Sheet } from '../../../components/Sheet.js';
import { UNKNOWN_ZONE_MESSAGE } from '../../../domain/editor/eventForm.js';
import { formatTimeZoneName } from '../../../domain/editor/timeZoneSearch.js';
import { isValidTimeZone } from '../../../domain/zonedTime.js';
import { useToast } from '../../../hooks/useToast.js';
import { useListTimeZonesQuery } from '../../../store/editorApi.js';
import { TimeZonePicker } from './TimeZonePicker.js';

export function TimeZoneField() {
  const { field, fieldState } = useController({ name: 'timeZone', rules: { deps: ['startsAt'] } });
  const showToast = useToast();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const query = useListTimeZonesQuery(undefined, { skip: !isPickerVisible });

  function selectTimeZone(name) {
    setIsPickerVisible(false);
    // The list is the server's, and an older phone may lack one of its zones.
    if (isValidTimeZone(name)) field.onChange(name);
    else showToast({ message: UNKNOWN_ZONE_MESSAGE });
  }

  return (
    <>
      <SelectField
        label="Venue’s time zone"
        icon="globe-outline"
        valueText={formatTimeZoneName(field.value)}
        error={fieldState.error?.message}
        onPress={() => setIsPickerVisible(true)}
      />
      <Sheet
        isVisible={isPickerVisible}
        title="Time zone"
        isScrollable={false}
        onClose={() => setIsPickerVisible(false)}
      >
        <TimeZonePicker query={query} value={field.value} onSelect={selectTimeZone} />
      </Sheet>
    </>
  );
}
