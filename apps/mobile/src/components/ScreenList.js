import { FlatList, StyleSheet } from 'react-native';
import { contentColumn, spacing } from '../../styles/index.js';
import { useBottomInset } from '../hooks/useBottomInset.js';

/** A virtualised list with a screen's gutters, for use in `<Screen isScrollable={false}>`. */
export function ScreenList({ extraBottomPadding = 0, contentContainerStyle, ...listProps }) {
  const paddingBottom = useBottomInset() + extraBottomPadding;
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
});
