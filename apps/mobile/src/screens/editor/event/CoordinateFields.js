import { useFormContext } from 'react-hook-form';
import { Platform } from 'react-native';
import { EventMap } from '../../../components/EventMap.js';
import { Note } from '../../../components/Note.js';
import { parseCoordinates, splitCoordinatePair } from '../../../domain/editor/eventForm.js';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue.js';
import { FieldRow } from '../form/FieldRow.js';
import { FormTextField } from '../form/FormTextField.js';

const MAP_DELAY_MS = 500;
// The numeric keypads of iOS have no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

export function CoordinateFields({ lat, lng }) {
  const { setValue, formState } = useFormContext();
  const coordinates = parseCoordinates({
    lat: useDebouncedValue(lat, MAP_DELAY_MS),
    lng: useDebouncedValue(lng, MAP_DELAY_MS),
  });

  function changeText(name, text) {
    const texts = splitCoordinatePair(text) ?? { [name]: text };
    for (const [field, value] of Object.entries(texts)) {
      setValue(field, value, { shouldDirty: true, shouldValidate: formState.isSubmitted });
    }
  }

  function getFieldProps(name) {
    return {
      name,
      keyboardType: SIGNED_KEYBOARD_TYPE,
      autoCorrect: false,
      onChangeText: text => changeText(name, text),
    };
  }

  return (
    <>
      <FieldRow>
        <FormTextField label="Latitude" placeholder="38.7223" {...getFieldProps('lat')} />
        <FormTextField label="Longitude" placeholder="-9.1393" {...getFieldProps('lng')} />
      </FieldRow>
      {coordinates ? (
        <EventMap {...coordinates} />
      ) : (
        <Note icon="map-outline">Enter both numbers to check the pin on the map.</Note>
      )}
    </>
  );
}
