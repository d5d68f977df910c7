import { useDispatch, useSelector } from 'react-redux';
import { ListGroup } from '../../components/ListGroup.js';
import { createOptions } from '../../domain/labels.js';
import { preferencesChanged, selectPreferences } from '../../store/preferencesSlice.js';
import { ChoiceRow } from './ChoiceRow.js';

const APPEARANCE_OPTIONS = createOptions({ system: 'System', light: 'Light', dark: 'Dark' });
const FIRST_WEEKDAY_OPTIONS = [
  { value: null, label: 'System' },
  { value: 1, label: 'Monday' },
  { value: 6, label: 'Saturday' },
  { value: 0, label: 'Sunday' },
];

export function DisplaySection() {
  const dispatch = useDispatch();
  const preferences = useSelector(selectPreferences);

  return (
    <ListGroup title="Display">
      <ChoiceRow
        icon="contrast-outline"
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        value={preferences.appearance}
        onChange={appearance => dispatch(preferencesChanged({ appearance }))}
      />
      <ChoiceRow
        icon="calendar-outline"
        title="Week starts on"
        options={FIRST_WEEKDAY_OPTIONS}
        value={preferences.firstWeekday}
        onChange={firstWeekday => dispatch(preferencesChanged({ firstWeekday }))}
      />
    </ListGroup>
  );
}
