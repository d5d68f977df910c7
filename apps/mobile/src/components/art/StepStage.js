import { StyleSheet, View } from 'react-native';
import { corners, sizes } from '../../../styles/index.js';
import { BreathPacer } from './BreathPacer.js';
import { Scene } from './Scene.js';
import { YogaStage } from './YogaStage.js';

/** The picture of `step`: a pacer, a scene or a pose. It takes the height that its siblings leave. */
export function StepStage({ practice, phase, step, breath, isAdvancing = false }) {
  if (practice.type === 'breathing' || breath) {
    return (
      <View style={[styles.stage, styles.pacerStage]}>
        <BreathPacer phase={phase} breath={breath} isAdvancing={isAdvancing} />
      </View>
    );
  }
  if (practice.type === 'meditation') {
    return <Scene phase={phase} style={[styles.stage, corners.hero]} />;
  }
  return (
    <View style={styles.stage}>
      <YogaStage practice={practice} phase={phase} step={step} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: sizes.coverLarge, maxHeight: sizes.contentMaxWidth },
  pacerStage: { minHeight: sizes.banner },
});
