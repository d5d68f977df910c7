import { View } from 'react-native';
import { corners, MAX_CELL_FONT_SCALE, spacing } from '../../../styles/index.js';
import { Text } from '../../components/Text.js';
import { formatPlaybackTime } from '../../domain/practiceTimeline.js';
import { createThemedStyles } from '../../hooks/useTheme.js';

function getFilledPercent({ startSec, endSec }, positionSec) {
  if (positionSec >= endSec) return 100;
  if (positionSec <= startSec) return 0;
  return (100 * (positionSec - startSec)) / (endSec - startSec);
}

/** One bar per step, with the elapsed and remaining time of the whole practice below. */
export function StepProgress({ timeline, positionSec }) {
  const styles = useStyles();
  const elapsedSec = Math.floor(positionSec);
  const durationSec = Math.floor(timeline.durationSec);
  const timeProps = {
    variant: 'caption',
    color: 'textMuted',
    maxFontSizeMultiplier: MAX_CELL_FONT_SCALE,
    style: styles.time,
  };

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Practice progress"
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={elapsedSec}
      aria-valuetext={`${formatPlaybackTime(elapsedSec)} of ${formatPlaybackTime(durationSec)}`}
      style={styles.progress}
    >
      <View style={styles.bars}>
        {timeline.steps.map((step, index) => (
          <View key={index} style={styles.bar}>
            <View style={[styles.fill, { width: `${getFilledPercent(step, positionSec)}%` }]} />
          </View>
        ))}
      </View>
      <View style={styles.times}>
        <Text {...timeProps}>{formatPlaybackTime(elapsedSec)}</Text>
        <Text {...timeProps}>−{formatPlaybackTime(durationSec - elapsedSec)}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: { gap: spacing.sm },
  bars: { flexDirection: 'row', gap: spacing.xs },
  bar: {
    ...corners.round,
    flex: 1,
    height: spacing.xs,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  fill: { height: '100%', backgroundColor: colors.link },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  time: { fontVariant: ['tabular-nums'] },
}));
