import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

function listPetals(count, distance, radius) {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    return { cx: distance * Math.sin(angle), cy: -distance * Math.cos(angle), r: radius };
  });
}

/** Lists of translucent circles in a 100 × 100 box centred on the origin. */
export const BREATH_MOTIFS = [
  [38, 29, 20, 20, 20].map(r => ({ cx: 0, cy: 0, r })),
  [38, 30, 22, 14].map(r => ({ cx: 0, cy: 38 - r, r })),
  [62, 50, 38, 26, 26].map(r => ({ cx: 0, cy: 42, r })),
  [-16, -5, 5, 16].map(cx => ({ cx, cy: 0, r: 24 })),
  listPetals(3, 12, 26),
  listPetals(4, 16, 22),
  listPetals(6, 18, 20),
  listPetals(8, 24, 14),
];

export function BreathMotif({ circles, palette, style }) {
  return (
    <View style={[styles.frame, style]} aria-hidden>
      <LinearGradient
        colors={[palette.skyTop, palette.skyBottom]}
        style={StyleSheet.absoluteFill}
      />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
          {circles.map((circle, index) => (
            <Circle key={index} {...circle} fill={palette.hillNear} opacity={0.3} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
