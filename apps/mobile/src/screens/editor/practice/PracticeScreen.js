import { Controller, useFieldArray } from 'react-hook-form';
import { Card } from '../../../components/Card.js';
import { Dialog } from '../../../components/Dialog.js';
import { ListGroup } from '../../../components/ListGroup.js';
import { Stepper } from '../../../components/Stepper.js';
import {
  PRACTICE_LIMITS,
  practiceForm,
  toPreviewPractice,
} from '../../../domain/editor/practiceForm.js';
import {
  createOptions,
  ENERGY_LABELS,
  PHASE_LABELS,
  PRACTICE_TYPE_LABELS,
} from '../../../domain/labels.js';
import { FormChipField } from '../form/FormChipField.js';
import { FormSection } from '../form/FormSection.js';
import { FormSwitchRow } from '../form/FormSwitchRow.js';
import { FormTextField } from '../form/FormTextField.js';
import { RecordFormLayout } from '../form/RecordFormLayout.js';
import { RecordLoader } from '../form/RecordLoader.js';
import { useRecordForm } from '../form/useRecordForm.js';
import { AudioField } from './AudioField.js';
import { PoseField } from './PoseField.js';
import { PracticePreview } from './PracticePreview.js';
import { StepList } from './StepList.js';
import { useCoverageGuard } from './useCoverageGuard.js';

export function PracticeScreen({ route }) {
  return <RecordLoader type="practices" id={route.params?.id} FormComponent={PracticeForm} />;
}

function PracticeForm({ initialRecord }) {
  const { confirmUpdate, dialogProps } = useCoverageGuard();
  const recordForm = useRecordForm({ definition: practiceForm, initialRecord, confirmUpdate });
  const { form, values, warnings } = recordForm;
  // Called beside useRecordForm, so that the array's fields and the values change in one render.
  const stepArray = useFieldArray({ control: form.control, name: 'steps' });
  const practice = toPreviewPractice(values);

  return (
    <RecordFormLayout recordForm={recordForm}>
      <FormTextField name="title" label="Title" warning={warnings.title} />
      <FormTextField
        name="summary"
        label="Summary (optional)"
        multiline
        characterLimit={PRACTICE_LIMITS.summary.maxLength}
        warning={warnings.summary}
      />
      <FormChipField name="type" label="Type" options={createOptions(PRACTICE_TYPE_LABELS)} />
      <FormChipField
        name="phases"
        label="Phases"
        options={createOptions(PHASE_LABELS)}
        isMultiple
      />
      <FormChipField
        name="energyFit"
        label="Energy"
        options={createOptions(ENERGY_LABELS)}
        isMultiple
      />
      <PoseField
        name="coverPose"
        label="Cover pose"
        emptyLabel="Automatic cover"
        phase={practice.phases[0]}
      />
      <ListGroup>
        <FormSwitchRow name="isPremium" icon="sparkles-outline" title="Ritu Plus only" />
      </ListGroup>
      <Card>
        <Controller name="durationMin" render={renderDurationStepper} />
      </Card>
      <StepList recordForm={recordForm} stepArray={stepArray} practice={practice} />
      <FormSection title="Sound">
        <AudioField url={practice.audioUrl} />
      </FormSection>
      <FormSection title="Preview">
        <PracticePreview practice={practice} />
      </FormSection>
      <Dialog {...dialogProps} />
    </RecordFormLayout>
  );
}

function renderDurationStepper({ field }) {
  const { minimum, maximum } = PRACTICE_LIMITS.durationMin;
  return (
    <Stepper
      label="Length"
      description="Minutes"
      value={field.value}
      min={minimum}
      max={maximum}
      onChange={field.onChange}
    />
  );
}
