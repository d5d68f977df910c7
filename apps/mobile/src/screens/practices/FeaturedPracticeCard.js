import { StyleSheet, View } from 'react-native';
import { corners, spacing } from '../../../styles/index.js';
import { PracticeCover } from '../../components/art/PracticeCover.js';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { IconCircle } from '../../components/IconCircle.js';
import { Text } from '../../components/Text.js';
import { formatPracticeDetails } from '../../domain/practiceLabels.js';
import { FavouriteButton } from './FavouriteButton.js';
import { formatItemLabel } from './formatItemLabel.js';

const COVER_ASPECT_RATIO = 2.14;

export function FeaturedPracticeCard({ item, phase, onOpen, onFavouriteChange }) {
  const { practice, isDone, isFavourite } = item;

  return (
    <View>
      <Card aria-label={formatItemLabel(item)} onPress={() => onOpen(item)} style={styles.card}>
        <PracticeCover practice={practice} phase={phase} style={styles.cover} />
        <View style={styles.footer}>
          <View style={styles.body}>
            <Text variant="subheading">{practice.title}</Text>
            <Text variant="label" color="textMuted">
              {formatPracticeDetails(practice)}
            </Text>
          </View>
          <IconCircle icon="play" variant="primary" />
        </View>
        {isDone && <Badge label="Done" icon="checkmark" tone="positive" style={styles.doneBadge} />}
      </Card>
      <FavouriteButton
        practice={practice}
        isFavourite={isFavourite}
        onChange={onFavouriteChange}
        style={styles.favourite}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  cover: {
    ...corners.card,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    width: '100%',
    aspectRatio: COVER_ASPECT_RATIO,
  },
  doneBadge: { position: 'absolute', top: spacing.md, start: spacing.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
  favourite: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});
