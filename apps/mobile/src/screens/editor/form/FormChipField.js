import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../styles/index.js';
import { ChipGroup } from '../../../components/ChipGroup.js';
import { FieldError } from '../../../components/FieldError.js';
import { FieldLabel } from '../../../components/FieldLabel.js';

export function FormChipField({ name, label, ...groupProps }) {
  const { field, fieldState } = useController({ name });
  return (
    <View style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      <ChipGroup label={label} value={field.value} onChange={field.onChange} {...groupProps} />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
