import { StyleSheet, View } from 'react-native';
import { contentColumn, spacing } from '../../../styles/index.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { createOptions, PHASE_LABELS, PRACTICE_TYPE_LABELS } from '../../domain/labels.js';

const TYPE_OPTIONS = [{ value: null, label: 'All' }, ...createOptions(PRACTICE_TYPE_LABELS)];

function listPhaseOptions(currentPhase) {
  const phaseOptions = createOptions(PHASE_LABELS).map(({ value, label }) => ({
    value,
    label: value === currentPhase ? `${label} · now` : label,
  }));
  return [...phaseOptions, { value: null, label: 'All phases' }];
}

export function PracticeFilters({ filter, currentPhase, onChange }) {
  return (
    <View style={styles.filters}>
      <SegmentedControl
        label="Type of practice"
        options={TYPE_OPTIONS}
        value={filter.type}
        onChange={type => onChange({ type })}
      />
      <ChipGroup
        // Entering or leaving favourites changes the phase, and a new row scrolls to its selection.
        key={filter.isFavouritesOnly}
        label="Phase"
        options={listPhaseOptions(currentPhase)}
        value={filter.phase}
        onChange={phase => onChange({ phase })}
        isScrollable
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { ...contentColumn, gap: spacing.sm, paddingBottom: spacing.xs },
});
