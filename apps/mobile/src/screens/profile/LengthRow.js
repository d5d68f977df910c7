import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { ListRow } from '../../components/ListRow.js';
import { Note } from '../../components/Note.js';
import { Sheet } from '../../components/Sheet.js';
import { Stepper } from '../../components/Stepper.js';
import { formatCount } from '../../domain/labels.js';

/** A number of days that is edited in a sheet. Each step takes effect at once. */
export function LengthRow({ icon, title, description, note, range, value, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={formatCount(value, 'day')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title="What is usual for you?" onClose={closeSheet}>
        <Stepper
          {...range}
          label={title}
          description={description}
          value={value}
          onChange={onChange}
        />
        <Note icon="leaf-outline">{note}</Note>
        <Button label="Done" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
