import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { corners, sizes, spacing } from '../../../../styles/index.js';
import { Card } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { PromptCard } from '../../../components/PromptCard.js';
import { Text } from '../../../components/Text.js';

const LOCKED_LABEL = 'Reflective prompts with Ritu Plus';

/** @param {{ prompt: ReturnType<import('./useEntryPrompt.js').useEntryPrompt> }} props */
export function PromptRow({ prompt, onShowNext }) {
  const navigation = useNavigation();

  if (prompt.current) {
    return (
      <PromptCard
        text={prompt.current.promptText}
        hasPhase={prompt.hasPhase}
        onShowNext={prompt.next ? onShowNext : undefined}
      />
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
});
