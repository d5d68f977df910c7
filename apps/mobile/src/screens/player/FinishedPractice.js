import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { corners, sizes, spacing } from '../../../styles/index.js';
import { getCoverPalette, getSkinTone } from '../../components/art/artworkVariants.js';
import { Pose } from '../../components/art/Pose.js';
import { PoseStage } from '../../components/art/PoseStage.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { MoodPicker } from '../../components/MoodPicker.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { formatCount } from '../../domain/labels.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';

const TITLE = 'You made time for you';

export function FinishedPractice({ practice, phase }) {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const medallionSize = isCompact ? sizes.medallionCompact : sizes.medallion;
  useAnnouncement(`Practice complete. ${TITLE}`);

  // A mood opens the editor at once. Kept on this screen, it would look saved without being so.
  function openJournalEditor(mood) {
    navigation.replace('JournalEditor', { mood, practiceId: practice.id });
  }

  const footer = (
    <>
      <Button label="Write a note" onPress={() => openJournalEditor(undefined)} />
      <Button label="Not now" variant="text" onPress={navigation.goBack} />
    </>
  );

  return (
    <Screen footer={footer}>
      <Animated.View entering={FadeIn} style={[styles.content, !isCompact && styles.spacious]}>
        <PoseStage
          palette={getCoverPalette(phase)}
          style={[styles.medallion, { width: medallionSize, height: medallionSize }]}
        >
          <Pose name="hands-at-heart" skinTone={getSkinTone(practice)} style={styles.pose} />
        </PoseStage>
        <View style={styles.titles}>
          <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
            {TITLE}
          </Text>
          <Text variant="label" color="textMuted" align="center">
            {practice.title} · {formatCount(practice.durationMin, 'minute')}
          </Text>
        </View>
        <Card style={styles.moodCard}>
          <Text role="heading" variant="subheading" align="center">
            How do you feel?
          </Text>
          <MoodPicker onChange={openJournalEditor} />
        </Card>
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.base },
  spacious: { gap: spacing.xl },
  medallion: { ...corners.round, alignSelf: 'center' },
  pose: { flex: 1, marginTop: '14%' },
  titles: { gap: spacing.xs },
  moodCard: { gap: spacing.sm },
});
