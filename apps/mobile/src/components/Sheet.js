import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { contentColumn, corners, motion, spacing } from '../../styles/index.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { Overlay } from './Overlay.js';
import { Text } from './Text.js';

const CLOSE_DRAG_DISTANCE = 80;
const CLOSE_DRAG_VELOCITY = 800;
const SLIDE_IN = SlideInDown.duration(motion.slowDurationMs);
const SLIDE_OUT = SlideOutDown.duration(motion.fastDurationMs);

/**
 * A bottom sheet. `label` names a sheet without a `title` for screen readers.
 * Pass `isScrollable={false}` when the children are a list that scrolls itself.
 */
export function Sheet({ isVisible, ...panelProps }) {
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;
  return (
    <Overlay
      entering={SLIDE_IN}
      exiting={SLIDE_OUT}
      onClose={panelProps.onClose}
      style={{ justifyContent: 'flex-end', paddingTop: insets.top + spacing.x5l }}
    >
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({ title, label = title, isScrollable = true, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.value }] }));
  useAnnouncement(label);

  const dragGesture = Gesture.Pan()
    .onChange(({ translationY }) => {
      dragOffset.value = Math.max(0, translationY);
    })
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE || velocityY > CLOSE_DRAG_VELOCITY)
        scheduleOnRN(onClose);
      else dragOffset.value = withTiming(0, { duration: motion.fastDurationMs });
    });

  const contentStyle = [styles.content, { paddingBottom: insets.bottom + spacing.base }];

  return (
    <Animated.View
      role="dialog"
      aria-label={label}
      style={[styles.panel, !isScrollable && styles.fill, dragStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View style={styles.dragArea} collapsable={false}>
          <View style={styles.handle} />
          {title && (
            <Text role="heading" variant="heading">
              {title}
            </Text>
          )}
        </View>
      </GestureDetector>
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[contentStyle, styles.fill]}>{children}</View>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  panel: {
    ...corners.hero,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    width: '100%',
    maxWidth: contentColumn.maxWidth,
    flexShrink: 1,
    backgroundColor: colors.card,
  },
  dragArea: {
    gap: spacing.base,
    padding: spacing.base,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  handle: {
    ...corners.round,
    alignSelf: 'center',
    width: spacing.x3l,
    height: spacing.xs,
    backgroundColor: colors.divider,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.base },
}));
