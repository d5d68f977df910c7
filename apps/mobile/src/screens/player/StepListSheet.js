import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { corners, MAX_CELL_FONT_SCALE, sizes, spacing } from '../../../styles/index.js';
import { getCoverPalette, getSkinTone } from '../../components/art/artworkVariants.js';
import { PoseThumbnail } from '../../components/art/PoseThumbnail.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { formatPlaybackTime } from '../../domain/practiceTimeline.js';
import { createThemedStyles } from '../../hooks/useTheme.js';

function StepThumbnail({ practice, phase, step, stepNumber }) {
  const styles = useStyles();
  if (!step.pose) {
    const backgroundColor = getCoverPalette(phase).hillFar;
    return (
      <View style={[styles.thumbnail, styles.number, { backgroundColor }]}>
        <Text variant="heading" color="onPrimary" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {stepNumber}
        </Text>
      </View>
    );
  }
  return (
    <PoseThumbnail
      pose={step.pose}
      isMirrored={step.isMirrored}
      skinTone={getSkinTone(practice)}
      phase={phase}
      style={styles.thumbnail}
    />
  );
}

function StepRow({ isCurrent, onPress, onLayout, ...thumbnailProps }) {
  const styles = useStyles();
  const { step, stepNumber } = thumbnailProps;
  const duration = formatPlaybackTime(step.endSec - step.startSec);
  const timeLabel = isCurrent ? `Now · ${duration}` : duration;

  return (
    <Touchable
      aria-label={`Step ${stepNumber}, ${step.title}, ${timeLabel}. ${step.text}`}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <StepThumbnail {...thumbnailProps} />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text weight="semiBold" color={isCurrent ? 'link' : 'text'} style={styles.body}>
            {step.title}
          </Text>
          <Text variant="caption" color={isCurrent ? 'link' : 'textMuted'}>
            {timeLabel}
          </Text>
        </View>
        <Text variant="label" color="textMuted">
          {step.text}
        </Text>
      </View>
    </Touchable>
  );
}

function StepList({ practice, phase, playback, onSelect }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  // Only the step that was current on opening is scrolled to; later ones do not move the list.
  const [initialStepIndex] = useState(playback.stepIndex);

  function revealRow({ nativeEvent }) {
    const y = Math.max(0, nativeEvent.layout.y - sizes.medallion);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView ref={scrollViewRef} style={styles.scrollView} contentContainerStyle={styles.list}>
      {practice.summary ? (
        <Text color="textMuted" style={styles.summary}>
          {practice.summary}
        </Text>
      ) : null}
      {playback.timeline.steps.map((step, index) => (
        <StepRow
          key={index}
          practice={practice}
          phase={phase}
          step={step}
          stepNumber={index + 1}
          isCurrent={index === playback.stepIndex}
          onPress={() => onSelect(index)}
          onLayout={index === initialStepIndex ? revealRow : undefined}
        />
      ))}
    </ScrollView>
  );
}

/** Every step of the practice. A tap calls `onSelect(stepIndex)`. */
export function StepListSheet({ isVisible, onClose, ...listProps }) {
  return (
    <Sheet isVisible={isVisible} title="Steps" isScrollable={false} onClose={onClose}>
      <StepList {...listProps} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { marginHorizontal: -spacing.sm },
  list: { gap: spacing.xs },
  summary: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  row: { ...corners.card, flexDirection: 'row', gap: spacing.md, padding: spacing.sm },
  currentRow: { backgroundColor: colors.cardInset },
  thumbnail: { ...corners.control, width: sizes.floatingButton, height: sizes.floatingButton },
  number: { alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
