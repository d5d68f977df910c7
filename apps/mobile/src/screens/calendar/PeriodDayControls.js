import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ChipGroup } from '../../components/ChipGroup.js';
import { FieldLabel } from '../../components/FieldLabel.js';
import { Note } from '../../components/Note.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { createOptions, FLOW_LABELS } from '../../domain/labels.js';
import { usePeriodLogging } from '../../hooks/usePeriodLogging.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectPeriodDays } from '../../store/memberSelectors.js';

const FLOW_OPTIONS = createOptions(FLOW_LABELS);

/** A logged date can be ahead of today after westward travel; it can then only be removed. */
export function PeriodDayControls({ date }) {
  const { setPeriodDay } = usePeriodLogging();
  const isFuture = date > useSelector(selectToday);
  const periodDay = useSelector(state => selectPeriodDays(state)[date]);
  const isLogged = Boolean(periodDay?.isLogged);

  if (isFuture && !isLogged) {
    return <Note icon="time-outline">You can log this day once it arrives.</Note>;
  }

  function toggleFlow(flow) {
    setPeriodDay({ date, isLogged: true, flow: flow === periodDay.flow ? null : flow });
  }

  return (
    <View>
      <SwitchRow
        icon={isLogged ? 'water' : 'water-outline'}
        iconColor="logged"
        title="Period day"
        isOn={isLogged}
        onChange={isOn => setPeriodDay({ date, isLogged: isOn })}
      />
      {isLogged && !isFuture && (
        <>
          <FieldLabel>Flow (optional)</FieldLabel>
          <ChipGroup
            label="Flow"
            options={FLOW_OPTIONS}
            value={periodDay.flow}
            isInset
            onChange={toggleFlow}
          />
        </>
      )}
    </View>
  );
}
