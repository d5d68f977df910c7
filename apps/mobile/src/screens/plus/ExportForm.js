import { StyleSheet } from 'react-native';
import { corners, spacing } from '../../../styles/index.js';
import { Scene } from '../../components/art/Scene.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { DateField } from '../../components/DateField.js';
import { ListGroup } from '../../components/ListGroup.js';
import { Note } from '../../components/Note.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { Text } from '../../components/Text.js';
import {
  findRangeError,
  getRecentRange,
  MAX_EXPORT_MONTH_COUNT,
} from '../../domain/exportRange.js';
import { formatCount } from '../../domain/labels.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { HORIZON_PADDING } from './PaywallHero.js';

const PRESETS = [1, 3, MAX_EXPORT_MONTH_COUNT].map(monthCount => ({
  value: monthCount,
  label: formatCount(monthCount, 'month'),
}));

const RANGE_ERROR_MESSAGES = {
  reversed: 'Choose a last day on or after the first day.',
  tooLong: `One PDF holds up to ${MAX_EXPORT_MONTH_COUNT} months. Choose dates closer together.`,
};

/** `options` is `{ range, includesPhotos }`; `onChange` receives the changed part. */
export function ExportForm({ options: { range, includesPhotos }, today, onChange }) {
  const isCompact = useIsCompact();
  const selectedPreset = PRESETS.find(
    ({ value }) =>
      range.endDate === today && range.startDate === getRecentRange(today, value).startDate
  );

  return (
    <>
      {!isCompact && (
        <Scene phase="luteal" style={styles.cover}>
          <Text variant="title">Your seasons</Text>
          <Text variant="label">Your calendar, cycles and notes, to keep.</Text>
        </Scene>
      )}
      <ChipGroup
        label="Recent dates"
        options={PRESETS}
        value={selectedPreset?.value}
        onChange={monthCount => onChange({ range: getRecentRange(today, monthCount) })}
      />
      <DateField
        label="First day"
        value={range.startDate}
        maxDate={today}
        onChange={startDate => onChange({ range: { ...range, startDate } })}
      />
      <DateField
        label="Last day"
        value={range.endDate}
        maxDate={today}
        error={RANGE_ERROR_MESSAGES[findRangeError(range)]}
        onChange={endDate => onChange({ range: { ...range, endDate } })}
      />
      <ListGroup>
        <SwitchRow
          icon="images-outline"
          title="Include photos"
          isOn={includesPhotos}
          onChange={isOn => onChange({ includesPhotos: isOn })}
        />
      </ListGroup>
      <Note icon="lock-open-outline">
        The PDF is made on this phone and is not encrypted. Anyone who has the file can read it.
      </Note>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { ...corners.hero, padding: spacing.lg, paddingBottom: HORIZON_PADDING },
});
