import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { corners, createShadow, motion, spacing } from '../../styles/index.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { ListRow } from './ListRow.js';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

/** A ListRow that is one switch: the whole row is the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: motion.fastDurationMs }) },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    ...corners.round,
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    backgroundColor: colors.track,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    ...corners.round,
    ...createShadow(colors.shadow),
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: colors.white,
  },
}));
