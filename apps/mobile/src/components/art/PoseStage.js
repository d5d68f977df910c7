import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

/**
 * The sky, disc and floor behind a figure. Proportions are relative, so one stage serves a
 * thumbnail, a wide cover and the player. `children` fill the area above the floor.
 */
export function PoseStage({ palette, style, children }) {
  return (
    <View style={[styles.stage, style]} aria-hidden>
      <LinearGradient
        colors={[palette.skyTop, palette.skyBottom]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.disc}>
        <Svg width="100%" height="100%" viewBox="0 0 100 84" preserveAspectRatio="xMidYMax meet">
          <Circle cx={50} cy={50} r={50} fill={palette.hillFar} opacity={0.7} />
        </Svg>
      </View>
      <View style={[styles.floor, { backgroundColor: palette.hillMiddle }]} />
      <View style={styles.figure}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden' },
  disc: { position: 'absolute', top: '10%', right: '9%', bottom: '11%', left: '9%' },
  floor: { position: 'absolute', right: 0, bottom: 0, left: 0, height: '12%' },
  figure: { position: 'absolute', top: '9%', right: '6%', bottom: '11%', left: '6%' },
});
