import { StyleSheet, View } from 'react-native';
import { corners, sizes, spacing } from '../../styles/index.js';
import { Card } from './Card.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

/** A reflective prompt. With `onShowNext`, it has a button that asks for another. */
export function PromptCard({ text, hasPhase, onShowNext }) {
  return (
    <Card isInset style={styles.card}>
      <View style={styles.body}>
        <Text variant="caption" color="textMuted">
          {hasPhase ? 'A prompt for this phase' : 'A prompt for you'}
        </Text>
        <Text variant="quote">{text}</Text>
      </View>
      {onShowNext && (
        <IconButton
          icon="shuffle"
          label="Another prompt"
          variant="plain"
          color="link"
          iconSize="lg"
          onPress={onShowNext}
          style={styles.nextButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    ...corners.control,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  body: { flex: 1 },
  nextButton: { margin: -spacing.sm, marginStart: -spacing.xs },
});
