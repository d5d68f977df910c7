import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion, opacities } from '../../styles/index.js';
import { useAdapters } from '../hooks/useAdapters.js';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: motion.pressDurationMs };

/** The base of every control: shrinks and dims while pressed, with a light haptic. */
export function Touchable({ onPress, isDisabled = false, role = 'button', style, ...props }) {
  const { haptics } = useAdapters();
  const pressProgress = useSharedValue(0);
  const restingOpacity = isDisabled ? opacities.disabled : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - pressProgress.value * (1 - opacities.pressed)),
    transform: [{ scale: 1 - pressProgress.value * (1 - motion.pressScale) }],
  }));

  function handlePress() {
    haptics.trigger('light');
    onPress?.();
  }

  return (
    <AnimatedPressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => (pressProgress.value = withTiming(1, PRESS_TIMING))}
      onPressOut={() => (pressProgress.value = withTiming(0, PRESS_TIMING))}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
