import { View } from 'react-native';
import { corners, sizes, spacing } from '../../../../styles/index.js';
import { PoseThumbnail } from '../../../components/art/PoseThumbnail.js';
import { Card } from '../../../components/Card.js';
import { Divider } from '../../../components/Divider.js';
import { FieldError } from '../../../components/FieldError.js';
import { Icon } from '../../../components/Icon.js';
import { Note } from '../../../components/Note.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { formatBreathPattern } from '../../../domain/practiceLabels.js';
import { formatPlaybackTime } from '../../../domain/practiceTimeline.js';
import { createThemedStyles } from '../../../hooks/useTheme.js';

/** A step's summary line, which opens to show `children`. */
export function StepCard({
  step,
  index,
  phase,
  isExpanded,
  hasError,
  warning,
  onToggle,
  children,
}) {
  const styles = useStyles();
  const title = step.title || 'New step';
  const details = [
    `Step ${index + 1}`,
    formatPlaybackTime(step.durationSec),
    step.breathPattern && formatBreathPattern(step.breathPattern),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${title}, ${details}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.summary}
      >
        {step.pose ? (
          <PoseThumbnail
            pose={step.pose}
            isMirrored={step.isMirrored}
            phase={phase}
            style={styles.thumbnail}
          />
        ) : (
          <View style={[styles.thumbnail, styles.iconTile]}>
            <Icon
              name={step.breathPattern ? 'radio-button-on-outline' : 'leaf-outline'}
              size="lg"
              color="link"
            />
          </View>
        )}
        <View style={styles.titles}>
          <Text weight="semiBold">{title}</Text>
          <Text variant="label" color="textMuted">
            {details}
          </Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="sm" color="textMuted" />
      </Touchable>
      {isExpanded ? (
        <>
          <Divider />
          {children}
        </>
      ) : (
        <>
          <FieldError message={hasError ? `Step ${index + 1} needs another look.` : null} />
          {warning && <Note icon="flag-outline">{warning}</Note>}
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: sizes.control, height: sizes.control },
  iconTile: {
    ...corners.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.cardInset,
  },
  titles: { flex: 1 },
}));
