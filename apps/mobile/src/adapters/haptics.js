import * as Haptics from 'expo-haptics';

const EFFECTS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  soft: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function createHaptics() {
  return {
    trigger(effect) {
      // A device without a haptic engine rejects; the press must still work.
      EFFECTS[effect]().catch(() => {});
    },
  };
}
