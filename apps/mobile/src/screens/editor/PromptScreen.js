import { Card } from '../../components/Card.js';
import { FieldLabel } from '../../components/FieldLabel.js';
import { Note } from '../../components/Note.js';
import { PromptCard } from '../../components/PromptCard.js';
import { promptForm } from '../../domain/editor/textForms.js';
import { RecordFormLayout } from './form/RecordFormLayout.js';
import { RecordLoader } from './form/RecordLoader.js';
import { useRecordForm } from './form/useRecordForm.js';
import { ShortTextFields } from './ShortTextFields.js';

export function PromptScreen({ route }) {
  return <RecordLoader type="prompts" id={route.params?.id} FormComponent={PromptForm} />;
}

function PromptForm({ initialRecord }) {
  const recordForm = useRecordForm({ definition: promptForm, initialRecord });
  const promptText = recordForm.values.text.trim() || 'Your question will appear here.';

  return (
    <RecordFormLayout recordForm={recordForm}>
      <ShortTextFields warnings={recordForm.warnings} placeholder="An open question" />
      <FieldLabel>Preview</FieldLabel>
      <Card>
        <PromptCard text={promptText} hasPhase />
      </Card>
      <Note icon="sparkles-outline">Plus members see this above a new note.</Note>
    </RecordFormLayout>
  );
}
