import { StyleSheet, View } from 'react-native';

import { skinTones } from '../../../styles/colors.js';
import { POSE_IMAGES } from './poseImages.js';

// Shown for a pose that the server added after this version of the app was released.
const FALLBACK_POSE_NAME = 'easy-seat';

/** A figure scaled to fit its box and standing on the box's bottom edge. */
export function Pose({ name, isMirrored = false, skinTone = skinTones[0], style }) {
  const PoseImage = POSE_IMAGES[name] ?? POSE_IMAGES[FALLBACK_POSE_NAME];

  // assets/poses/.svgrrc binds the skin's base colour to `color` and its shade to `fill`.
  return (
    <View style={[style, isMirrored && styles.mirrored]} aria-hidden>
      <PoseImage
        width="100%"
        height="100%"
        preserveAspectRatio="xMidYMax meet"
        color={skinTone.base}
        fill={skinTone.shade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
