import { StyleSheet, View } from 'react-native';
import { spacing, textVariants } from '../../../styles/index.js';
import { Text } from '../../components/Text.js';
import { formatBreathPattern } from '../../domain/practiceLabels.js';
import { formatPlaybackTime } from '../../domain/practiceTimeline.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';

// Reserving lines for the text keeps the picture the same size from one step to the next.
const RESERVED_LINE_COUNT = 3;

function formatStepDetail({ status, audioStatus, hasVoiceGuide, step, positionSec }) {
  if (status === 'paused') return 'Paused';
  if (status === 'playing' && audioStatus === 'loading' && !hasVoiceGuide) return 'Loading audio';
  if (step.breathPattern) return formatBreathPattern(step.breathPattern);
  return `${formatPlaybackTime(step.endSec - Math.floor(positionSec))} left`;
}

/** `isReadAloud` shortens the screen reader's announcement, since the voice reads the step. */
export function CurrentStep({ playback, isReadAloud }) {
  const { step, stepIndex, timeline, status } = playback;
  const isCompact = useIsCompact();
  const nextStep = timeline.steps[stepIndex + 1];
  const stepCounter = `Step ${stepIndex + 1} of ${timeline.steps.length}`;
  const announcement = isReadAloud ? stepCounter : `${stepCounter}. ${step.title}. ${step.text}`;
  useAnnouncement(status === 'ready' ? null : announcement);

  const textVariant = isCompact ? 'label' : 'body';
  const minHeight = RESERVED_LINE_COUNT * textVariants[textVariant].lineHeight;

  return (
    <View style={[styles.step, !isCompact && styles.spacious]}>
      <Text variant="caption" color="textMuted" align="center" style={styles.counter}>
        {stepCounter} · {formatStepDetail(playback)}
      </Text>
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
        {step.title}
      </Text>
      <Text variant={textVariant} align="center" style={{ minHeight }}>
        {step.text}
      </Text>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        style={!isCompact && styles.spacious}
      >
        {nextStep ? `Next: ${nextStep.title}` : 'Last step'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.xs },
  spacious: { paddingTop: spacing.xs, paddingHorizontal: spacing.sm },
  counter: { fontVariant: ['tabular-nums'] },
});
