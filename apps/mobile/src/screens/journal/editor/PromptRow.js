import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { corners, sizes, spacing } from '../../../../styles/index.js';
import { Card } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { IconButton } from '../../../components/IconButton.js';
import { Text } from '../../../components/Text.js';

const LOCKED_LABEL = 'Reflective prompts with Ritu Plus';

/** @param {{ prompt: ReturnType<import('./useEntryPrompt.js').useEntryPrompt> }} props */
export function PromptRow({ prompt, onShowNext }) {
  const navigation = useNavigation();

  if (prompt.current) {
    return (
      <Card isInset style={styles.row}>
        <View style={styles.body}>
          <Text variant="caption" color="textMuted">
            {prompt.hasPhase ? 'A prompt for this phase' : 'A prompt for you'}
          </Text>
          <Text variant="quote">{prompt.current.promptText}</Text>
        </View>
        {prompt.next && (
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

  if (prompt.isUnlocked) {
    return (
      <Card isInset style={styles.row}>
        <Icon name="sparkles-outline" size="sm" color="link" />
        <Text variant="label" color="textMuted" style={styles.body}>
          Prompts will appear here once they have loaded.
        </Text>
      </Card>
    );
  }

  return (
    <Card
      isInset
      aria-label={LOCKED_LABEL}
      onPress={() => navigation.navigate('Paywall')}
      style={styles.row}
    >
      <Icon name="lock-closed" size="sm" color="link" />
      <Text variant="label" color="textMuted" style={styles.body}>
        {LOCKED_LABEL}
      </Text>
      <Icon name="chevron-forward" size="sm" color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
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
