import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';

/** A ListRow that is one option of a single choice. */
export function RadioRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size="lg"
          color={isSelected ? 'link' : 'textMuted'}
        />
      }
      {...rowProps}
    />
  );
}
