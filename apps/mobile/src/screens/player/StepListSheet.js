import { View } from 'react-native';
import { corners, MAX_CELL_FONT_SCALE, sizes, spacing } from '../../../styles/index.js';
import { getCoverPalette, getSkinTone } from '../../components/art/artworkVariants.js';
import { Pose } from '../../components/art/Pose.js';
import { PoseStage } from '../../components/art/PoseStage.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { formatPlaybackTime } from '../../domain/practiceTimeline.js';
import { createThemedStyles } from '../../hooks/useTheme.js';

function StepThumbnail({ practice, phase, step, stepNumber }) {
  const styles = useStyles();
  const palette = getCoverPalette(phase);
  if (!step.pose) {
    return (
      <View style={[styles.thumbnail, styles.number, { backgroundColor: palette.hillFar }]}>
        <Text variant="heading" color="onPrimary" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {stepNumber}
        </Text>
      </View>
    );
  }
  return (
    <PoseStage palette={palette} style={styles.thumbnail}>
      <Pose
        name={step.pose}
        isMirrored={step.isMirrored}
        skinTone={getSkinTone(practice)}
        style={styles.pose}
      />
    </PoseStage>
  );
}

function StepRow({ isCurrent, onPress, ...thumbnailProps }) {
  const styles = useStyles();
  const { step, stepNumber } = thumbnailProps;
  const duration = formatPlaybackTime(step.endSec - step.startSec);
  const name = `${isCurrent ? 'Current step' : 'Step'} ${stepNumber}`;

  return (
    <Touchable
      aria-label={`${name}, ${step.title}, ${duration}. ${step.text}`}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <StepThumbnail {...thumbnailProps} />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text weight="semiBold" color={isCurrent ? 'link' : 'text'} style={styles.body}>
            {step.title}
          </Text>
          <Text variant="caption" color={isCurrent ? 'link' : 'textMuted'}>
            {isCurrent ? `Now · ${duration}` : duration}
          </Text>
        </View>
        <Text variant="label" color="textMuted">
          {step.text}
        </Text>
      </View>
    </Touchable>
  );
}

/** Every step of the practice. A tap calls `onSelect(stepIndex)`. */
export function StepListSheet({ isVisible, practice, phase, playback, onSelect, onClose }) {
  const styles = useStyles();
  return (
    <Sheet isVisible={isVisible} title="Steps" onClose={onClose}>
      {practice.summary ? <Text color="textMuted">{practice.summary}</Text> : null}
      <View style={styles.list}>
        {playback.timeline.steps.map((step, index) => (
          <StepRow
            key={index}
            practice={practice}
            phase={phase}
            step={step}
            stepNumber={index + 1}
            isCurrent={index === playback.stepIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.xs, marginHorizontal: -spacing.sm },
  row: { ...corners.card, flexDirection: 'row', gap: spacing.md, padding: spacing.sm },
  currentRow: { backgroundColor: colors.cardInset },
  thumbnail: { ...corners.control, width: sizes.floatingButton, height: sizes.floatingButton },
  number: { alignItems: 'center', justifyContent: 'center' },
  pose: { flex: 1 },
  body: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
