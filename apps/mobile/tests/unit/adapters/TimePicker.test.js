import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePicker } from '../../../src/adapters/TimePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date(2000, 0, 3, 19, 5);

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test('reports the time of the iOS wheel as HH:mm', () => {
  const onChange = jest.fn();
  render(<TimePicker value="08:00" onChange={onChange} />);

  screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith('19:05');
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('opens the dialog once across renders', () => {
    render(<TimePicker value="08:00" onChange={jest.fn()} />);
    screen.rerender(<TimePicker value="08:00" onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports the confirmed time and closes', () => {
    const onChange = jest.fn();
    const onClose = jest.fn();
    render(<TimePicker value="08:00" onChange={onChange} onClose={onClose} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith('19:05');
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
