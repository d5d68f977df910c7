import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../styles/index.js';
import { Button } from '../../../components/Button.js';
import { FieldError } from '../../../components/FieldError.js';

export function SaveButtons({ recordForm }) {
  const { record, pendingStatus, errorMessage, hasUnsavedChanges, isPublishBlocked, save } =
    recordForm;
  const isPublished = record?.status === 'published';
  const isUpToDate = isPublished && !hasUnsavedChanges;

  return (
    <>
      <FieldError message={errorMessage} />
      <View style={styles.row}>
        <Button
          label={isPublished ? 'Unpublish' : 'Save draft'}
          variant="outline"
          isLoading={pendingStatus === 'draft'}
          isDisabled={pendingStatus === 'published'}
          onPress={() => save('draft')}
          style={styles.button}
        />
        <Button
          label={isPublished ? 'Save changes' : 'Publish'}
          isLoading={pendingStatus === 'published'}
          isDisabled={pendingStatus === 'draft' || isPublishBlocked || isUpToDate}
          onPress={() => save('published')}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
