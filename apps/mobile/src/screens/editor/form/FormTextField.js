import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../styles/index.js';
import { Note } from '../../../components/Note.js';
import { TextField } from '../../../components/TextField.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';

/** A TextField bound to `name`. A wording `warning` shows as an error when it blocks publishing. */
export function FormTextField({ name, warning, isWarningBlocking, style, ...fieldProps }) {
  const { field, fieldState } = useController({ name });
  const blockingMessage = warning && isWarningBlocking ? `${warning} Reword it to publish.` : null;
  const advisoryMessage =
    warning && !isWarningBlocking ? `${warning} You can still publish.` : null;
  useAnnouncement(advisoryMessage);

  return (
    <View style={[styles.field, style]}>
      <TextField
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={fieldState.error?.message ?? blockingMessage}
        {...fieldProps}
      />
      {advisoryMessage && <Note icon="flag-outline">{advisoryMessage}</Note>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
