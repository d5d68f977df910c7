import { STEP_LIMITS } from '../../../domain/editor/practiceForm.js';
import { FormSwitchRow } from '../form/FormSwitchRow.js';
import { FormTextField } from '../form/FormTextField.js';
import { BreathPatternField } from './BreathPatternField.js';
import { PoseField } from './PoseField.js';

/** A pose or pattern stays editable after a change of type, so that none is stored unseen. */
export function StepFields({ index, step, practice, warnings }) {
  const path = `steps.${index}`;
  return (
    <>
      <FormTextField
        name={`${path}.title`}
        label="Step title"
        warning={warnings[`${path}.title`]}
        isInset
      />
      <FormTextField
        name={`${path}.text`}
        label="Guidance"
        placeholder="Shown on screen and read aloud"
        multiline
        characterLimit={STEP_LIMITS.text.maxLength}
        warning={warnings[`${path}.text`]}
        isInset
      />
      <FormTextField name={`${path}.durationSec`} label="Seconds" inputMode="numeric" isInset />
      {(practice.type === 'yoga' || step.pose) && (
        <PoseField
          name={`${path}.pose`}
          label="Pose"
          emptyLabel="No pose"
          phase={practice.phases[0]}
          isInset
        />
      )}
      {step.pose && <FormSwitchRow name={`${path}.isMirrored`} title="Mirror for the other side" />}
      {(practice.type === 'breathing' || step.breathPattern) && (
        <BreathPatternField name={`${path}.breathPattern`} />
      )}
    </>
  );
}
