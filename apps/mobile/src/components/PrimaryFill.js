import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';

const LEFT = { x: 0, y: 0.5 };
const RIGHT = { x: 1, y: 0.5 };

/** The amber gradient of a main action. It fills its parent, which clips it. */
export function PrimaryFill() {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={colors.primaryGradient} start={LEFT} end={RIGHT} style={styles.fill} />
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, zIndex: -1 },
});
