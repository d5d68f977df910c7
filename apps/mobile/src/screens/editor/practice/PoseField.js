import { useState } from 'react';
import { useController } from 'react-hook-form';
import { SelectField } from '../../../components/SelectField.js';
import { Sheet } from '../../../components/Sheet.js';
import { formatPoseName } from '../../../domain/practiceLabels.js';
import { PosePicker } from './PosePicker.js';

export function PoseField({ name, label, emptyLabel, phase, isInset }) {
  const { field, fieldState } = useController({ name });
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectPose(pose) {
    setIsPickerVisible(false);
    field.onChange(pose);
  }

  return (
    <>
      <SelectField
        label={label}
        icon="body-outline"
        valueText={field.value ? formatPoseName(field.value) : undefined}
        placeholder={emptyLabel}
        error={fieldState.error?.message}
        isInset={isInset}
        onPress={() => setIsPickerVisible(true)}
      />
      <Sheet
        isVisible={isPickerVisible}
        title={label}
        isScrollable={false}
        onClose={() => setIsPickerVisible(false)}
      >
        <PosePicker
          value={field.value}
          phase={phase}
          emptyLabel={emptyLabel}
          onSelect={selectPose}
        />
      </Sheet>
    </>
  );
}
