import { useState } from 'react';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { RadioRow } from '../../components/RadioRow.js';
import { Sheet } from '../../components/Sheet.js';

/** A setting that is one of `options` (`{ value, label }`), chosen in a sheet. */
export function ChoiceRow({ icon, title, options, value, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectOption(option) {
    setIsSheetVisible(false);
    onChange(option.value);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <ListGroup isInset>
          {options.map(option => (
            <RadioRow
              key={option.label}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
