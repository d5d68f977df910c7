import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../styles/index.js';
import { IconButton } from '../../../components/IconButton.js';

export function StepActions({ index, stepCount, canAdd, onMove, onCopy, onRemove }) {
  return (
    <View style={styles.row}>
      <IconButton
        icon="arrow-up"
        label="Move step up"
        variant="inset"
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label="Move step down"
        variant="inset"
        isDisabled={index === stepCount - 1}
        onPress={() => onMove(index + 1)}
      />
      <IconButton
        icon="copy-outline"
        label="Copy step"
        variant="inset"
        isDisabled={!canAdd}
        onPress={onCopy}
      />
      <IconButton
        icon="trash-outline"
        label="Remove step"
        variant="inset"
        color="destructive"
        onPress={onRemove}
        style={styles.remove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  remove: { marginStart: 'auto' },
});
