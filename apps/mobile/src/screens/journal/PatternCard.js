import { StyleSheet, View } from 'react-native';
import { corners, sizes, spacing } from '../../../styles/index.js';
import { Scene } from '../../components/art/Scene.js';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { describePattern, MIN_PHASE_ENTRY_COUNT } from '../../domain/journalPatterns.js';
import { PHASE_LABELS } from '../../domain/labels.js';

/** @param {{ pattern: import('../../domain/journalPatterns.js').PhasePattern }} props */
export function PatternCard({ pattern, isCurrentPhase }) {
  const { phase, missingEntryCount } = pattern;
  const entryCount = MIN_PHASE_ENTRY_COUNT - missingEntryCount;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Scene phase={phase} style={styles.scene} />
        <Text role="heading" variant="subheading" style={styles.title}>
          {PHASE_LABELS[phase]}
        </Text>
        {isCurrentPhase && <Badge label="Now" />}
      </View>
      {missingEntryCount > 0 ? (
        <Text variant="label" color="textMuted">
          A pattern may appear once you have {MIN_PHASE_ENTRY_COUNT} notes from your {phase} days.
          {entryCount > 0 && ` You have ${entryCount} so far.`}
        </Text>
      ) : (
        <Text variant="quote">{describePattern(pattern)}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  scene: { ...corners.control, width: sizes.control, height: sizes.control },
  title: { flexGrow: 1 },
});
