import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { corners, MAX_CELL_FONT_SCALE, motion, phasePalettes } from '../../../styles/index.js';
import { useTheme } from '../../hooks/useTheme.js';
import { Text } from '../Text.js';

const SEGMENT_LABELS = {
  inhale: 'Breathe in',
  hold: 'Hold softly',
  exhale: 'Breathe out',
  rest: 'Rest',
};
const UNPACED_LEVEL = 0.6;
const CORE_DIAMETER = { min: 136, share: 0.46 };
const RING_OPACITY = 0.22;
// How far each ring reaches from the core (0) to the edge (1) on a full breath.
const RING_REACHES = [1, 0.66, 0.33];
const EMPTY_REACH_SHARE = 0.18;

function getPacerColors(phase, scheme, colors) {
  const { light, dark } = phasePalettes[phase];
  return scheme === 'dark'
    ? { ring: light.hillFar, core: light.hillFar, label: dark.skyTop }
    : { ring: light.hillNear, core: light.plant, label: colors.white };
}

/** Returns a shared value that follows how full the lungs are, from 0 to 1. */
function useBreathLevel(breath, isAdvancing) {
  const isMotionReduced = useReducedMotion();
  const level = useSharedValue(UNPACED_LEVEL);

  // Every snapshot aims the animation at the segment's end again, so it cannot drift.
  useEffect(() => {
    if (!breath || isMotionReduced) {
      level.value = withTiming(UNPACED_LEVEL, { duration: motion.pulseDurationMs });
    } else if (isAdvancing) {
      // withTiming keeps the start time of a running animation to the same value, and ends early.
      cancelAnimation(level);
      const duration = breath.remainingSec * 1000;
      level.value = withTiming(breath.endLevel, { duration, easing: Easing.linear });
    } else {
      level.value = withTiming(breath.level, { duration: motion.slowDurationMs });
    }
  }, [breath, isAdvancing, isMotionReduced, level]);

  return level;
}

function Ring({ level, reach, diameter, coreDiameter, color }) {
  const scaleStyle = useAnimatedStyle(() => {
    const easedLevel = (1 - Math.cos(Math.PI * level.value)) / 2;
    const share = reach * (EMPTY_REACH_SHARE + (1 - EMPTY_REACH_SHARE) * easedLevel);
    const coreScale = coreDiameter / diameter;
    return { transform: [{ scale: coreScale + (1 - coreScale) * share }] };
  });
  const shape = { width: diameter, height: diameter, backgroundColor: color };
  return <Animated.View style={[styles.ring, shape, scaleStyle]} />;
}

/** Rings that widen and narrow with `breath`, which is null during an unpaced step. */
export function BreathPacer({ phase, breath, isAdvancing }) {
  const { scheme, colors } = useTheme();
  const [boxSize, setBoxSize] = useState(0);
  const level = useBreathLevel(breath, isAdvancing);

  const pacerColors = getPacerColors(phase, scheme, colors);
  const coreDiameter = Math.max(CORE_DIAMETER.min, boxSize * CORE_DIAMETER.share);
  const diameter = Math.max(boxSize, coreDiameter);
  const coreShape = {
    width: coreDiameter,
    height: coreDiameter,
    backgroundColor: pacerColors.core,
  };
  const label = breath ? SEGMENT_LABELS[breath.name] : 'Breathe\nfreely';
  const textProps = {
    align: 'center',
    maxFontSizeMultiplier: MAX_CELL_FONT_SCALE,
    style: { color: pacerColors.label },
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent: { layout } }) => setBoxSize(Math.min(layout.width, layout.height))}
      style={[StyleSheet.absoluteFill, styles.centred]}
    >
      {RING_REACHES.map(reach => (
        <Ring
          key={reach}
          level={level}
          reach={reach}
          diameter={diameter}
          coreDiameter={coreDiameter}
          color={pacerColors.ring}
        />
      ))}
      <View style={[corners.round, styles.centred, coreShape]}>
        <Text variant="heading" {...textProps}>
          {label}
        </Text>
        {breath && (
          <Text variant="subheading" {...textProps}>
            {Math.ceil(breath.remainingSec)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  ring: { ...corners.round, position: 'absolute', opacity: RING_OPACITY },
});
