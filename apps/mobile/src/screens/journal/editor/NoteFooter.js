import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../styles/index.js';
import { Text } from '../../../components/Text.js';
import { countCharacters, MAX_TEXT_LENGTH } from '../../../domain/journalEntry.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { EncryptionLabel } from '../EncryptionLabel.js';

export function NoteFooter({ text }) {
  const { formatNumber } = useFormatters();
  const characterCount = countCharacters(text);
  const isOverLimit = characterCount > MAX_TEXT_LENGTH;

  return (
    <View style={styles.footer}>
      <EncryptionLabel>Only on this phone</EncryptionLabel>
      <Text
        variant="caption"
        weight={isOverLimit ? 'bold' : 'regular'}
        color={isOverLimit ? 'destructive' : 'textMuted'}
      >
        {formatNumber(characterCount)} / {formatNumber(MAX_TEXT_LENGTH)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
