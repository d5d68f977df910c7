import { Platform } from 'react-native';
import { useAdapters } from '../hooks/useAdapters.js';
import { useTheme } from '../hooks/useTheme.js';
import { Button } from './Button.js';
import { Sheet } from './Sheet.js';

/** Chooses an 'HH:mm' time. Android's picker is a dialog of its own and needs no sheet. */
export function TimeSheet({ isVisible, title, value, onChange, onClose }) {
  const { TimePicker } = useAdapters();
  const { scheme } = useTheme();
  if (!isVisible) return null;

  const picker = (
    <TimePicker value={value} colorScheme={scheme} onChange={onChange} onClose={onClose} />
  );
  if (Platform.OS === 'android') return picker;

  function confirmTime() {
    // The wheel reports nothing when its initial time is accepted unchanged.
    onChange(value);
    onClose();
  }

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      {picker}
      <Button label="Done" onPress={confirmTime} />
    </Sheet>
  );
}
