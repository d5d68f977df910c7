import { useController } from 'react-hook-form';
import { Stepper } from '../../../components/Stepper.js';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { BREATH_LIMITS, DEFAULT_BREATH_PATTERN } from '../../../domain/editor/practiceForm.js';

const SEGMENT_LABELS = {
  inhaleSec: 'Inhale',
  holdSec: 'Hold',
  exhaleSec: 'Exhale',
  restSec: 'Rest',
};

export function BreathPatternField({ name }) {
  const { value: pattern, onChange } = useController({ name }).field;
  return (
    <>
      <SwitchRow
        title="Paced breathing"
        isOn={Boolean(pattern)}
        onChange={isOn => onChange(isOn ? DEFAULT_BREATH_PATTERN : null)}
      />
      {pattern &&
        Object.entries(SEGMENT_LABELS).map(([segment, label]) => (
          <Stepper
            key={segment}
            label={label}
            description="Seconds"
            value={pattern[segment]}
            min={BREATH_LIMITS[segment].minimum}
            max={BREATH_LIMITS[segment].maximum}
            onChange={durationSec => onChange({ ...pattern, [segment]: durationSec })}
          />
        ))}
    </>
  );
}
