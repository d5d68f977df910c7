import { TextInput } from 'react-native';
import { useTheme } from '../../src/hooks/useTheme.js';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Takes the time as `HH:mm` text, where the system picker cannot run. */
export function FakeTimePicker({ value, onChange }) {
  const { colors } = useTheme();

  return (
    <TextInput
      accessibilityLabel="Time as HH:mm"
      defaultValue={value}
      onChangeText={text => TIME_PATTERN.test(text) && onChange(text)}
      style={{ height: 48, fontSize: 22, textAlign: 'center', color: colors.text }}
    />
  );
}
