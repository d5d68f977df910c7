import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, LayoutAnimationConfig } from 'react-native-reanimated';
import { corners } from '../../../styles/index.js';
import { getCoverPalette, getSkinTone } from '../../components/art/artworkVariants.js';
import { Pose } from '../../components/art/Pose.js';
import { PoseStage } from '../../components/art/PoseStage.js';
import { formatPoseName } from '../../domain/practiceLabels.js';
import { createThemedStyles } from '../../hooks/useTheme.js';

// The stage is light in both schemes, and at this size it would glare in a dark room.
const DARK_SCHEME_DIMMING = 0.22;

export function YogaStage({ practice, phase, step }) {
  const styles = useStyles();
  const poseName = step.pose ?? practice.coverPose;

  return (
    <View
      accessible
      role="img"
      aria-label={poseName ? `${formatPoseName(poseName)} pose` : step.title}
      style={StyleSheet.absoluteFill}
    >
      <PoseStage palette={getCoverPalette(phase)} style={styles.stage}>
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
      <View style={[StyleSheet.absoluteFill, styles.dimmer]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ scheme, colors }) => ({
  stage: { ...corners.hero, flex: 1 },
  dimmer: {
    ...corners.hero,
    backgroundColor: colors.screenGradient[0],
    opacity: scheme === 'dark' ? DARK_SCHEME_DIMMING : 0,
  },
}));
