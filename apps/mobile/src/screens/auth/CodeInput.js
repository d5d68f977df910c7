import { TextInput, View } from 'react-native';
import {
  borderWidths,
  corners,
  MAX_CELL_FONT_SCALE,
  sizes,
  spacing,
  textVariants,
} from '../../../styles/index.js';
import { Text } from '../../components/Text.js';
import { createThemedStyles, useTheme } from '../../hooks/useTheme.js';
import { CODE_LENGTH } from '../../services/signIn.js';

/** Six boxes under one transparent input, so that autofill and paste work as usual. */
export function CodeInput({ value, hasError, onChange }) {
  const styles = useStyles();
  const { scheme } = useTheme();

  return (
    <View>
      <View style={styles.boxes} aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === value.length && styles.active,
              hasError && styles.invalid,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={value}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={scheme}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    ...corners.control,
    flex: 1,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.thick,
    borderColor: colors.transparent,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.link },
  invalid: { borderColor: colors.destructive },
  input: {
    position: 'absolute',
    inset: 0,
    fontSize: textVariants.body.fontSize,
    color: colors.transparent,
    // iOS ignores touches on a view whose opacity is 0.01 or less.
    opacity: 0.02,
  },
}));
