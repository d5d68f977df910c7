import { StyleSheet } from 'react-native';
import { corners, spacing } from '../../../styles/index.js';
import { Card } from '../../components/Card.js';
import { FieldLabel } from '../../components/FieldLabel.js';
import { Note } from '../../components/Note.js';
import { Text } from '../../components/Text.js';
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
  const { text } = promptForm.toBody(recordForm.values);

  return (
    <RecordFormLayout recordForm={recordForm}>
      <ShortTextFields warnings={recordForm.warnings} placeholder="An open question" />
      <FieldLabel>Preview</FieldLabel>
      <Card>
        <Card isInset style={styles.prompt}>
          <Text variant="caption" color="textMuted">
            A prompt for this phase
          </Text>
          <Text variant="quote" color={text ? 'text' : 'placeholder'}>
            {text || 'Your question will appear here.'}
          </Text>
        </Card>
      </Card>
      <Note icon="sparkles-outline">Members with Ritu Plus see prompts above a new note.</Note>
    </RecordFormLayout>
  );
}

const styles = StyleSheet.create({
  prompt: { ...corners.control, gap: spacing.xxs, padding: spacing.md },
});
