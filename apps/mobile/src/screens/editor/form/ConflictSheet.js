import { Button } from '../../../components/Button.js';
import { FieldLabel } from '../../../components/FieldLabel.js';
import { Sheet } from '../../../components/Sheet.js';
import { Text } from '../../../components/Text.js';
import { RecordRow } from '../RecordRow.js';

/** Lets the editor choose between their own text and the version that another editor saved. */
export function ConflictSheet({ recordForm }) {
  const { definition, conflict, save, loadRecord, dismissConflict } = recordForm;
  if (!conflict) return null;
  const { status, latestRecord } = conflict;

  return (
    <Sheet isVisible title="Another editor saved first" onClose={dismissConflict}>
      <Text color="textMuted">Your changes are still in the form, and are not saved yet.</Text>
      <FieldLabel>Their version</FieldLabel>
      <RecordRow type={definition.type} record={latestRecord} isInset />
      <Button label="Replace it with mine" onPress={() => save(status, latestRecord)} />
      <Button
        label="Discard mine and use theirs"
        variant="outline"
        onPress={() => loadRecord(latestRecord)}
      />
      <Button label="Keep editing" variant="text" onPress={dismissConflict} />
    </Sheet>
  );
}
