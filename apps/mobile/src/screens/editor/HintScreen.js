import { StyleSheet } from 'react-native';
import { spacing } from '../../../styles/index.js';
import { Scene } from '../../components/art/Scene.js';
import { Card } from '../../components/Card.js';
import { FieldLabel } from '../../components/FieldLabel.js';
import { Text } from '../../components/Text.js';
import { hintForm } from '../../domain/editor/textForms.js';
import { createOptions, ENERGY_LABELS } from '../../domain/labels.js';
import { FormChipField } from './form/FormChipField.js';
import { RecordFormLayout } from './form/RecordFormLayout.js';
import { RecordLoader } from './form/RecordLoader.js';
import { useRecordForm } from './form/useRecordForm.js';
import { ShortTextFields } from './ShortTextFields.js';

const SCENE_ASPECT_RATIO = 2.75;
const ENERGY_OPTIONS = [{ value: null, label: 'Any' }, ...createOptions(ENERGY_LABELS)];

export function HintScreen({ route }) {
  return <RecordLoader type="hints" id={route.params?.id} FormComponent={HintForm} />;
}

function HintForm({ initialRecord }) {
  const recordForm = useRecordForm({ definition: hintForm, initialRecord });
  const { phase, text } = hintForm.toBody(recordForm.values);

  return (
    <RecordFormLayout recordForm={recordForm}>
      <ShortTextFields
        warnings={recordForm.warnings}
        placeholder="A calm invitation, in a line or two"
      >
        <FormChipField name="energy" label="Energy" options={ENERGY_OPTIONS} />
      </ShortTextFields>
      <FieldLabel>Preview</FieldLabel>
      <Card style={styles.preview}>
        <Scene phase={phase} style={styles.scene} />
        <Text
          variant="quote"
          color={text ? 'text' : 'placeholder'}
          align="center"
          style={styles.text}
        >
          {text || 'Your hint will appear here.'}
        </Text>
      </Card>
    </RecordFormLayout>
  );
}

const styles = StyleSheet.create({
  preview: { padding: 0, overflow: 'hidden' },
  scene: { width: '100%', aspectRatio: SCENE_ASPECT_RATIO },
  text: { padding: spacing.base },
});
