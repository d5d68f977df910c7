import { StyleSheet, View } from 'react-native';
import { corners, sizes } from '../../../styles/index.js';
import { Scene } from '../../components/art/Scene.js';
import { BreathPacer } from './BreathPacer.js';
import { YogaStage } from './YogaStage.js';

function StageContent({ practice, phase, playback }) {
  const { step, breath, isAdvancing } = playback;
  if (practice.type === 'breathing' || breath) {
    return <BreathPacer phase={phase} breath={breath} isAdvancing={isAdvancing} />;
  }
  if (practice.type === 'yoga') return <YogaStage practice={practice} phase={phase} step={step} />;
  return <Scene phase={phase} style={[StyleSheet.absoluteFill, corners.hero]} />;
}

/** The picture of the current step. It takes the height that the text and controls leave. */
export function PlayerStage(props) {
  return (
    <View style={styles.stage}>
      <StageContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: sizes.banner, maxHeight: sizes.contentMaxWidth },
});
