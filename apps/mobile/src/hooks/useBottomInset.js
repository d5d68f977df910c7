import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, spacing } from '../../styles/index.js';

/** The tab bar overlaps the screen by its corner radius, so content shows behind the corners. */
export const TAB_BAR_OVERLAP = corners.card.borderRadius;

/** Returns the bottom padding that keeps content clear of the tab bar or the home indicator. */
export function useBottomInset() {
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  if (isInsideTab) return TAB_BAR_OVERLAP + spacing.base;
  return Math.max(insets.bottom + spacing.xs, spacing.base);
}
