import { SHORT_TEXT_LIMITS } from '../../domain/editor/textForms.js';
import { createOptions, PHASE_LABELS } from '../../domain/labels.js';
import { FormChipField } from './form/FormChipField.js';
import { FormTextField } from './form/FormTextField.js';

const PHASE_OPTIONS = createOptions(PHASE_LABELS);

/** The fields that hints and prompts share. `children` go between the phase and the text. */
export function ShortTextFields({ warnings, placeholder, children }) {
  return (
    <>
      <FormChipField name="phase" label="Phase" options={PHASE_OPTIONS} />
      {children}
      <FormTextField
        name="text"
        label="Text"
        placeholder={placeholder}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        characterLimit={SHORT_TEXT_LIMITS.text.maxLength}
        warning={warnings.text}
        isWarningBlocking
      />
    </>
  );
}
