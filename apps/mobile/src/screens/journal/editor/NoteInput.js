import { TextInput } from 'react-native';
import { MAX_FONT_SCALE, sizes, textVariants } from '../../../../styles/index.js';
import { MAX_DRAFT_TEXT_LENGTH } from '../../../domain/journalEntry.js';
import { createThemedStyles, useTheme } from '../../../hooks/useTheme.js';

/** The entry's text. It grows with its content, and the screen scrolls to follow the caret. */
export function NoteInput({ value, onChangeText }) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      aria-label="Your note"
      placeholder="Anything you would like to remember. One word is enough."
      multiline
      scrollEnabled={false}
      maxLength={MAX_DRAFT_TEXT_LENGTH}
      autoComplete="off"
      importantForAutofill="no"
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.link}
      value={value}
      onChangeText={onChangeText}
      style={styles.input}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    ...textVariants.body,
    flexGrow: 1,
    minHeight: sizes.textArea,
    padding: 0,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
