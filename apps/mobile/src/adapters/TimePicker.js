import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

// A fixed date, because today may have a clock change that skips the chosen time.
function toDate(time) {
  return moment(`2000-01-03T${time}`).toDate();
}

function toTime(date) {
  return moment(date).format('HH:mm');
}

// The library's component reopens the dialog whenever a callback changes, discarding the selection.
function AndroidTimeDialog(props) {
  const propsRef = useRef(props);

  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toDate(propsRef.current.value),
      onValueChange(event, date) {
        propsRef.current.onClose();
        propsRef.current.onChange(toTime(date));
      },
      onDismiss: () => propsRef.current.onClose(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}

function IosTimeWheel({ value, onChange, colorScheme }) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      themeVariant={colorScheme}
      value={toDate(value)}
      style={{ alignSelf: 'center' }}
      onValueChange={(event, date) => onChange(toTime(date))}
    />
  );
}

/**
 * The system time picker, shown while mounted: a wheel on iOS and a dialog on Android.
 *
 * @param {object} props
 * @param {string} props.value `HH:mm`.
 * @param {(time: string) => void} props.onChange
 * @param {() => void} props.onClose Called when the Android dialog closes.
 * @param {'light' | 'dark'} props.colorScheme
 */
export function TimePicker(props) {
  return Platform.OS === 'ios' ? <IosTimeWheel {...props} /> : <AndroidTimeDialog {...props} />;
}
