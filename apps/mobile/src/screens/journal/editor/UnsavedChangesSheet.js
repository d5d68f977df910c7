import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../styles/index.js';
import { Button } from '../../../components/Button.js';
import { Sheet } from '../../../components/Sheet.js';
import { Text } from '../../../components/Text.js';

export function UnsavedChangesSheet({
  isVisible,
  isNewEntry,
  isAddingPhoto,
  onKeepDraft,
  onDiscard,
  onCancel,
}) {
  return (
    <Sheet
      isVisible={isVisible}
      title={isNewEntry ? 'Keep this note for later?' : 'Keep your changes for later?'}
      onClose={onCancel}
    >
      <Text color="textMuted">It will wait in your Journal, encrypted.</Text>
      <View style={styles.actions}>
        <Button label="Keep as a draft" isDisabled={isAddingPhoto} onPress={onKeepDraft} />
        <Button variant="text" label="Keep writing" onPress={onCancel} />
        <Button
          variant="destructiveText"
          label={isNewEntry ? 'Discard note' : 'Discard changes'}
          onPress={onDiscard}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, marginTop: spacing.xs },
});
