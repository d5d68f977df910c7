import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, sizes, spacing } from '../../../../styles/index.js';
import { PracticeCover } from '../../../components/art/PracticeCover.js';
import { StepStage } from '../../../components/art/StepStage.js';
import { Card } from '../../../components/Card.js';
import { IconButton } from '../../../components/IconButton.js';
import { Text } from '../../../components/Text.js';
import { formatPracticeDetails } from '../../../domain/practiceLabels.js';
import { getBreathSegment } from '../../../domain/practiceTimeline.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';

/** Pages through the cover (page 0) and then each step as the player draws it. */
export function PracticePreview({ practice }) {
  const [selectedPage, setSelectedPage] = useState(0);
  const stepCount = practice.steps.length;
  const page = Math.min(selectedPage, stepCount);
  const step = practice.steps[page - 1];
  const breath = step?.breathPattern ? getBreathSegment(step.breathPattern, 0) : null;
  const caption = step ? `Step ${page} of ${stepCount}` : formatPracticeDetails(practice);
  const text = step ? step.text : practice.summary;
  useAnnouncement(step && caption);

  return (
    <Card style={styles.card}>
      <View style={styles.stage}>
        {step ? (
          <StepStage practice={practice} phase={practice.phases[0]} step={step} breath={breath} />
        ) : (
          <PracticeCover practice={practice} style={styles.cover} />
        )}
      </View>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label="Preview previous step"
          variant="inset"
          isDisabled={page === 0}
          onPress={() => setSelectedPage(page - 1)}
        />
        <View style={styles.titles}>
          <Text variant="heading" align="center">
            {(step ?? practice).title}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {caption}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          label="Preview next step"
          variant="inset"
          isDisabled={page === stepCount}
          onPress={() => setSelectedPage(page + 1)}
        />
      </View>
      {text !== '' && <Text align="center">{text}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  stage: { height: sizes.medallion },
  cover: { ...corners.control, flex: 1 },
  pager: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
