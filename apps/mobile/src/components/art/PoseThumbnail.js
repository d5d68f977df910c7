import { StyleSheet } from 'react-native';
import { corners } from '../../../styles/index.js';
import { getCoverPalette } from './artworkVariants.js';
import { Pose } from './Pose.js';
import { PoseStage } from './PoseStage.js';

export function PoseThumbnail({ pose, isMirrored, skinTone, phase, style }) {
  return (
    <PoseStage palette={getCoverPalette(phase)} style={[corners.control, style]}>
      <Pose
        name={pose}
        isMirrored={isMirrored}
        skinTone={skinTone}
        style={StyleSheet.absoluteFill}
      />
    </PoseStage>
  );
}
