import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { corners, sizes, spacing } from '../../../styles/index.js';
import { PracticeCover } from '../../components/art/PracticeCover.js';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { IconCircle } from '../../components/IconCircle.js';
import { SkeletonList } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { formatPracticeLength } from '../../domain/practiceLabels.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { selectHasCatalogue } from '../../store/catalogueSlice.js';
import { refreshRemoteData } from '../../store/remoteData.js';
import { selectRefreshError } from '../../store/statusSlice.js';
import {
  selectDailyPractice,
  selectIsDailyPracticeDone,
  selectTodayPhase,
} from '../../store/todaySelectors.js';

export function DailyPracticeCard() {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const practice = useSelector(selectDailyPractice);
  const phase = useSelector(selectTodayPhase);
  const isDone = useSelector(selectIsDailyPracticeDone);

  if (!practice) return <MissingPractice />;

  const overline = isDone ? 'Done today' : 'Today’s practice';
  const details = formatPracticeLength(practice);
  const coverSize = isCompact ? sizes.thumbnail : sizes.coverLarge;

  return (
    <Card
      aria-label={`${overline}: ${practice.title}, ${details}`}
      onPress={() => navigation.navigate('Player', { practiceId: practice.id })}
      style={styles.card}
    >
      <PracticeCover
        practice={practice}
        phase={phase}
        style={[corners.control, { width: coverSize, height: coverSize }]}
      />
      <View style={[styles.texts, !isCompact && styles.spacedTexts]}>
        <Text
          variant="caption"
          weight={isDone ? 'semiBold' : 'regular'}
          color={isDone ? 'onFertile' : 'textMuted'}
        >
          {overline}
        </Text>
        <Text
          variant={isCompact ? 'body' : 'subheading'}
          weight="semiBold"
          numberOfLines={isCompact ? 1 : 2}
        >
          {practice.title}
        </Text>
        <Text variant="label" color="textMuted">
          {details}
        </Text>
      </View>
      <IconCircle icon={isDone ? 'checkmark' : 'play'} variant={isDone ? 'positive' : 'primary'} />
    </Card>
  );
}

function MissingPractice() {
  const dispatch = useDispatch();
  const hasCatalogue = useSelector(selectHasCatalogue);
  const refreshError = useSelector(selectRefreshError);

  if (hasCatalogue) {
    return <Banner icon="leaf-outline" message="No practice is set for today. Rest counts too." />;
  }
  if (!refreshError) return <SkeletonList rowCount={1} label="Loading today’s practice" />;
  return (
    <Banner
      icon="cloud-offline-outline"
      message="Your practices arrive once Ritu can connect."
      actions={[{ label: 'Try again', onPress: () => dispatch(refreshRemoteData()) }]}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
  spacedTexts: { gap: spacing.xs },
});
