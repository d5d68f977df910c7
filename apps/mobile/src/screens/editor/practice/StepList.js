import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../../components/Button.js';
import { FieldError } from '../../../components/FieldError.js';
import { Note } from '../../../components/Note.js';
import {
  PRACTICE_LIMITS,
  sumStepDurations,
  toStepValues,
} from '../../../domain/editor/practiceForm.js';
import { formatPlaybackTime } from '../../../domain/practiceTimeline.js';
import { useToast } from '../../../hooks/useToast.js';
import { FormSection } from '../form/FormSection.js';
import { StepActions } from './StepActions.js';
import { StepCard } from './StepCard.js';
import { StepFields } from './StepFields.js';

function describeTimeDifference(differenceSec) {
  const time = formatPlaybackTime(Math.abs(differenceSec));
  return differenceSec > 0 ? `${time} is still to fill.` : `The steps run ${time} over.`;
}

/** `stepArray` is the result of useFieldArray; `practice` is the preview of the form's values. */
export function StepList({ recordForm, stepArray, practice }) {
  const showToast = useToast();
  const { form, values, warnings } = recordForm;
  const { fields, insert, move, remove } = stepArray;
  const { errors } = form.formState;
  const stepValues = values.steps;
  const [expandedIndex, setExpandedIndex] = useState(null);
  const canAdd = fields.length < PRACTICE_LIMITS.steps.maxItems;
  const totalSec = sumStepDurations(stepValues);
  const durationSec = practice.durationMin * 60;
  const isTimeFilled = totalSec === durationSec;
  const totalError = errors.steps?.message;

  // The server's error is about several fields, so no single field's validation would clear it.
  useEffect(() => {
    if (isTimeFilled && totalError) form.clearErrors('steps');
  }, [form, isTimeFilled, totalError]);

  function insertStep(index, step) {
    insert(index, step, { shouldFocus: false });
    setExpandedIndex(index);
  }

  function moveStep(index, nextIndex) {
    move(index, nextIndex);
    setExpandedIndex(nextIndex);
    AccessibilityInfo.announceForAccessibility(`Now step ${nextIndex + 1} of ${fields.length}`);
  }

  function removeStep(index) {
    const step = stepValues[index];
    remove(index);
    setExpandedIndex(null);
    showToast({
      message: 'Step removed',
      actionLabel: 'Undo',
      onAction: () => insertStep(index, step),
    });
  }

  return (
    <FormSection
      title="Steps"
      detail={`${formatPlaybackTime(totalSec)} of ${formatPlaybackTime(durationSec)}`}
    >
      {fields.map(({ id }, index) => (
        <StepCard
          key={id}
          step={practice.steps[index]}
          index={index}
          phase={practice.phases[0]}
          isExpanded={index === expandedIndex}
          hasError={Boolean(errors.steps?.[index])}
          warning={warnings[`steps.${index}.title`] ?? warnings[`steps.${index}.text`]}
          onToggle={() => setExpandedIndex(index === expandedIndex ? null : index)}
        >
          <StepFields
            index={index}
            step={stepValues[index]}
            practice={practice}
            warnings={warnings}
          />
          <StepActions
            index={index}
            stepCount={fields.length}
            canAdd={canAdd}
            onMove={nextIndex => moveStep(index, nextIndex)}
            onCopy={() => insertStep(index + 1, stepValues[index])}
            onRemove={() => removeStep(index)}
          />
        </StepCard>
      ))}
      {!isTimeFilled && (
        <>
          <Note icon="timer-outline">{describeTimeDifference(durationSec - totalSec)}</Note>
          <FieldError message={totalError} />
        </>
      )}
      <Button
        label="Add a step"
        icon="add"
        variant="outline"
        isDisabled={!canAdd}
        onPress={() => insertStep(fields.length, toStepValues())}
      />
    </FormSection>
  );
}
