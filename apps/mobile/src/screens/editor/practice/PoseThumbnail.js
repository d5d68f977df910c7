import { StyleSheet } from 'react-native';
import { corners } from '../../../../styles/index.js';
import { getCoverPalette } from '../../../components/art/artworkVariants.js';
import { Pose } from '../../../components/art/Pose.js';
import { PoseStage } from '../../../components/art/PoseStage.js';

export function PoseThumbnail({ pose, isMirrored, phase, style }) {
  return (
    <PoseStage palette={getCoverPalette(phase)} style={[corners.control, style]}>
      <Pose name={pose} isMirrored={isMirrored} style={StyleSheet.absoluteFill} />
    </PoseStage>
  );
}
