import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { corners, motion, opacities, sizes, spacing } from '../../styles/index.js';
import { useTheme } from '../hooks/useTheme.js';
import { Card } from './Card.js';

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ width, height = spacing.base, style }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    const pulse = withTiming(opacities.disabled, { duration: motion.pulseDurationMs });
    opacity.value = withRepeat(pulse, -1, true);
  }, [opacity]);

  return (
    <Animated.View
      style={[corners.badge, { width, height, backgroundColor: colors.divider }, style, pulseStyle]}
    />
  );
}

/** Placeholder cards for a list that is loading. */
export function SkeletonList({ rowCount = 4, label = 'Loading' }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={sizes.cover} height={sizes.cover} style={corners.control} />
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="45%" height={spacing.md} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.md },
});
