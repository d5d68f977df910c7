import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { contentColumn, spacing } from '../../../../styles/index.js';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { MoodPicker } from '../../../components/MoodPicker.js';
import { Note } from '../../../components/Note.js';
import { Screen } from '../../../components/Screen.js';
import { Text } from '../../../components/Text.js';
import { EncryptionNote } from '../EncryptionNote.js';
import { DeleteEntryButton } from './DeleteEntryButton.js';
import { EntryHeader } from './EntryHeader.js';
import { NoteFooter } from './NoteFooter.js';
import { NoteInput } from './NoteInput.js';
import { PhotoRow } from './PhotoRow.js';
import { PromptRow } from './PromptRow.js';
import { TagPicker } from './TagPicker.js';
import { UnsavedChangesSheet } from './UnsavedChangesSheet.js';
import { useEntryEditor } from './useEntryEditor.js';
import { useEntryPrompt } from './useEntryPrompt.js';
import { usePhotoImport } from './usePhotoImport.js';

/** @param {{ source: import('./loadEditorSource.js').EditorSource }} props */
export function EntryForm({ source }) {
  const { id, entryDate, savedEntry } = source;
  const editor = useEntryEditor(source);
  const { content, updateContent } = editor;
  const prompt = useEntryPrompt({ ...content, entryDate });
  const photoImport = usePhotoImport({
    entryId: id,
    photoCount: content.photoIds.length,
    onPhotoAdded: photoId =>
      updateContent(({ photoIds }) => ({ photoIds: [...photoIds, photoId] })),
  });
  const isAddingPhoto = photoImport.pendingCount > 0;

  // Writing adopts the prompt on display, unless the text is an earlier one being revised.
  function changeText(text) {
    updateContent({ text, ...(!savedEntry?.text && prompt.current) });
  }

  function showNextPrompt() {
    updateContent(prompt.next);
    AccessibilityInfo.announceForAccessibility(prompt.next.promptText);
  }

  function removePhoto(removedId) {
    updateContent({ photoIds: content.photoIds.filter(photoId => photoId !== removedId) });
  }

  const saveButton = (
    <Button
      label="Save"
      isDisabled={editor.isWriting || isAddingPhoto}
      onPress={editor.saveEntry}
    />
  );
  const header = (
    <>
      <EntryHeader entryDate={entryDate} trailing={saveButton} />
      {editor.errorMessage && (
        <View style={styles.error}>
          <Banner icon="alert-circle-outline" message={editor.errorMessage} />
        </View>
      )}
    </>
  );

  return (
    <Screen header={header} keyboardDismissMode="interactive">
      {source.isDraftRestored && <Note icon="time-outline">Your draft, as you left it.</Note>}
      <Card style={styles.moodCard}>
        <Text role="heading" variant="label" weight="semiBold">
          How do you feel?
        </Text>
        <MoodPicker value={content.mood} onChange={mood => updateContent({ mood })} />
      </Card>
      <TagPicker value={content.tags} onChange={tags => updateContent({ tags })} />
      <Card style={styles.noteCard}>
        <PromptRow prompt={prompt} onShowNext={showNextPrompt} />
        <NoteInput value={content.text} onChangeText={changeText} />
        <PhotoRow
          entryId={id}
          photoIds={content.photoIds}
          photoImport={photoImport}
          onRemove={removePhoto}
        />
        <NoteFooter text={content.text} />
      </Card>
      {source.isFirstEntry && <EncryptionNote />}
      {savedEntry && <DeleteEntryButton onDelete={editor.deleteEntry} />}
      <UnsavedChangesSheet
        isVisible={editor.isConfirmingClose}
        isNewEntry={!savedEntry}
        isAddingPhoto={isAddingPhoto}
        onKeepDraft={editor.keepDraft}
        onDiscard={editor.discardChanges}
        onCancel={editor.cancelClose}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { ...contentColumn, paddingBottom: spacing.sm },
  moodCard: { gap: spacing.sm },
  noteCard: { flexGrow: 1, gap: spacing.md },
});
