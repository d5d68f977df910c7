import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, LayoutAnimationConfig } from 'react-native-reanimated';
import { corners, phasePalettes } from '../../../styles/index.js';
import { formatPoseName } from '../../domain/practiceLabels.js';
import { useTheme } from '../../hooks/useTheme.js';
import { getCoverPalette, getSkinTone } from './artworkVariants.js';
import { Pose } from './Pose.js';
import { PoseStage } from './PoseStage.js';

/** A cover's pale sky would glare at this size in a dark room, so it deepens to dusk. */
function getDuskPalette(phase) {
  const { light, dark } = phasePalettes[phase];
  return {
    skyTop: dark.hillFar,
    skyBottom: light.hillMiddle,
    hillFar: light.skyTop,
    hillMiddle: light.hillNear,
  };
}

export function YogaStage({ practice, phase, step }) {
  const { scheme } = useTheme();
  const palette = scheme === 'dark' ? getDuskPalette(phase) : getCoverPalette(phase);
  const poseName = step.pose ?? practice.coverPose;

  return (
    <View
      accessible
      role="img"
      aria-label={poseName ? `${formatPoseName(poseName)} pose` : step.title}
      style={StyleSheet.absoluteFill}
    >
      <PoseStage palette={palette} style={styles.stage}>
        <LayoutAnimationConfig skipEntering skipExiting>
          <Animated.View
            key={`${poseName}/${step.isMirrored}`}
            entering={FadeIn}
            exiting={FadeOut}
            style={StyleSheet.absoluteFill}
          >
            <Pose
              name={poseName}
              isMirrored={step.isMirrored}
              skinTone={getSkinTone(practice)}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </LayoutAnimationConfig>
      </PoseStage>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { ...corners.hero, flex: 1 },
});
