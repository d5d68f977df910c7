import { useState } from 'react';
import { TextInput, View } from 'react-native';
import {
  borderWidths,
  corners,
  MAX_FONT_SCALE,
  sizes,
  spacing,
  textVariants,
} from '../../styles/index.js';
import { createThemedStyles, useTheme } from '../hooks/useTheme.js';
import { FieldError } from './FieldError.js';
import { FieldLabel } from './FieldLabel.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/**
 * A labelled input with its error beside it. Other props go to TextInput.
 * `characterLimit` shows a counter and, unlike `maxLength`, never cuts pasted text.
 */
export function TextField({
  label,
  isLabelHidden,
  icon,
  error,
  characterLimit,
  trailing,
  isInset,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <View
        style={[
          styles.box,
          isInset && styles.inset,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        <View style={styles.row}>
          {icon && <Icon name={icon} color="textMuted" style={styles.icon} />}
          <TextInput
            aria-label={label}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.placeholder}
            cursorColor={colors.link}
            onFocus={handleFocus}
            onBlur={handleBlur}
            style={[styles.input, inputProps.multiline && styles.multilineInput]}
            {...inputProps}
          />
          {trailing}
        </View>
        {characterLimit && <CharacterCounter text={inputProps.value} limit={characterLimit} />}
      </View>
      <FieldError message={error} />
    </View>
  );
}

function CharacterCounter({ text = '', limit }) {
  const styles = useStyles();
  const characterCount = [...text].length;
  return (
    <Text
      variant="caption"
      color={characterCount > limit ? 'destructive' : 'textMuted'}
      style={styles.counter}
    >
      {characterCount} / {limit}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  box: {
    ...corners.control,
    borderWidth: borderWidths.thick,
    borderColor: colors.transparent,
    backgroundColor: colors.card,
  },
  inset: { backgroundColor: colors.cardInset },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.destructive },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { marginStart: spacing.md, marginEnd: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    // A line height pushes single-line text off centre on iOS.
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: sizes.textArea,
    paddingTop: spacing.md,
    lineHeight: textVariants.body.lineHeight,
    textAlignVertical: 'top',
  },
  counter: { alignSelf: 'flex-end', paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
}));
