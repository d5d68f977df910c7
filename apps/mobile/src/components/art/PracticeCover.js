import { StyleSheet } from 'react-native';

import { getArtworkPhase, getCoverPalette, getSkinTone, pickVariant } from './artworkVariants.js';
import { BREATH_MOTIFS, BreathMotif } from './BreathMotif.js';
import { Pose } from './Pose.js';
import { PoseStage } from './PoseStage.js';

function getCoverPoseName(practice) {
  const posedSteps = practice.steps.filter(step => step.pose);
  return practice.coverPose ?? posedSteps[Math.floor(posedSteps.length / 2)]?.pose;
}

/**
 * A decorative illustration that fills the box given by `style`.
 *
 * @param {object} props
 * @param {import('../../api/schema').components['schemas']['Practice']} props.practice
 * @param {string | null} [props.phase] selects the palette when the practice belongs to it
 */
export function PracticeCover({ practice, phase, style }) {
  const palette = getCoverPalette(getArtworkPhase(practice, phase));

  if (practice.type === 'breathing' && !practice.coverPose) {
    const circles = pickVariant(BREATH_MOTIFS, practice);
    return <BreathMotif circles={circles} palette={palette} style={style} />;
  }

  return (
    <PoseStage palette={palette} style={style}>
      <Pose
        name={getCoverPoseName(practice)}
        skinTone={getSkinTone(practice)}
        style={StyleSheet.absoluteFill}
      />
    </PoseStage>
  );
}
