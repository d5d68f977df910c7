import { View } from 'react-native';
import { borderWidths, corners, iconSizes, sizes, spacing } from '../../../styles/index.js';
import { PracticeCover } from '../../components/art/PracticeCover.js';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { formatPracticeDetails } from '../../domain/practiceLabels.js';
import { createThemedStyles } from '../../hooks/useTheme.js';
import { FavouriteButton } from './FavouriteButton.js';
import { formatItemLabel } from './formatItemLabel.js';

export function PracticeRow({ item, phase, onOpen, onFavouriteChange }) {
  const styles = useStyles();
  const { practice, isDone, isFavourite, isLocked } = item;
  // A favourite that has become locked can still be removed.
  const hasFavouriteButton = !isLocked || isFavourite;

  return (
    <View style={styles.row}>
      <Card
        aria-label={formatItemLabel(item)}
        onPress={() => onOpen(item)}
        style={[styles.card, hasFavouriteButton && styles.cardWithButton]}
      >
        <View>
          <PracticeCover practice={practice} phase={phase} style={styles.cover} />
          {isDone && (
            <View style={styles.doneMark}>
              <Icon name="checkmark-sharp" size="xs" color="onOvulation" />
            </View>
          )}
        </View>
        <View style={styles.body}>
          <View style={styles.titleLine}>
            <Text weight="semiBold" style={styles.title}>
              {practice.title}
            </Text>
            {isLocked && <Badge label="Plus" icon="lock-closed" />}
          </View>
          <Text variant="label" color="textMuted">
            {formatPracticeDetails(practice)}
          </Text>
        </View>
      </Card>
      {hasFavouriteButton && (
        <FavouriteButton
          practice={practice}
          isFavourite={isFavourite}
          onChange={onFavouriteChange}
          variant="plain"
          style={styles.favourite}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { justifyContent: 'center' },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  cardWithButton: { paddingEnd: spacing.x3l },
  cover: { ...corners.control, width: sizes.cover, height: sizes.cover },
  doneMark: {
    ...corners.round,
    position: 'absolute',
    top: -spacing.xs,
    end: -spacing.xs,
    width: iconSizes.lg,
    height: iconSizes.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.thick,
    borderColor: colors.card,
    backgroundColor: colors.ovulation,
  },
  body: { flex: 1, gap: spacing.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  favourite: { position: 'absolute', end: 0 },
}));
