import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { sizes, spacing } from '../../../styles/index.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { selectDailyHint } from '../../store/todaySelectors.js';

const COMPACT_LINE_COUNT = 2;

/** The hint of the day. On a small phone it is clamped, and a tap opens it in full. */
export function DailyHint() {
  const hint = useSelector(selectDailyHint);
  const isCompact = useIsCompact();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (!hint) return null;
  if (!isCompact) {
    return (
      <Text variant="quote" align="center" style={styles.hint}>
        {hint.text}
      </Text>
    );
  }
  return (
    <>
      <Touchable
        aria-label={hint.text}
        onPress={() => setIsSheetVisible(true)}
        style={styles.clampedHint}
      >
        <Text variant="quote" align="center" numberOfLines={COMPACT_LINE_COUNT}>
          {hint.text}
        </Text>
      </Touchable>
      <Sheet isVisible={isSheetVisible} title="For today" onClose={() => setIsSheetVisible(false)}>
        <Text variant="quote">{hint.text}</Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.xs, paddingHorizontal: spacing.sm },
  clampedHint: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
