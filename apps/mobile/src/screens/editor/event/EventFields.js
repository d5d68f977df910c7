import { EVENT_LIMITS } from '../../../domain/editor/eventForm.js';
import { EVENT_FORMAT_LABELS } from '../../../domain/eventFormats.js';
import { createOptions } from '../../../domain/labels.js';
import { FieldRow } from '../form/FieldRow.js';
import { FormChipField } from '../form/FormChipField.js';
import { FormSection } from '../form/FormSection.js';
import { FormTextField } from '../form/FormTextField.js';
import { CoordinateFields } from './CoordinateFields.js';
import { StartField } from './StartField.js';
import { TimeZoneField } from './TimeZoneField.js';

export function EventFields({ values, warnings }) {
  return (
    <>
      <FormTextField name="title" label="Title" warning={warnings.title} />
      <FormChipField name="format" label="Format" options={createOptions(EVENT_FORMAT_LABELS)} />
      <FormTextField
        name="description"
        label="Description"
        placeholder="What to expect and what to bring"
        multiline
        characterLimit={EVENT_LIMITS.description.maxLength}
        warning={warnings.description}
      />
      <FieldRow>
        <FormTextField name="durationMin" label="Length in minutes" inputMode="numeric" />
        <FormTextField name="capacity" label="Seats" inputMode="numeric" />
      </FieldRow>
      <FormSection title="When">
        <StartField timeZone={values.timeZone} />
        <TimeZoneField />
      </FormSection>
      <FormSection title="Where">
        <FormTextField
          name="venueName"
          label="Venue"
          autoCapitalize="words"
          warning={warnings.venueName}
        />
        <FormTextField name="address" label="Address" autoCapitalize="words" />
        <FormTextField name="city" label="City" autoCapitalize="words" />
        <CoordinateFields lat={values.lat} lng={values.lng} />
      </FormSection>
    </>
  );
}
