import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/index.js';
import { Chip } from './Chip.js';

/**
 * A choice among `options` (`{ value, label }`). With `isMultiple`, `value` is an array.
 * The chips wrap, or with `isScrollable` form one row that runs to the screen's edges.
 */
export function ChipGroup({ label, options, value, onChange, isMultiple, isScrollable, isInset }) {
  const scrollViewRef = useRef(null);

  function selectOption(optionValue) {
    if (!isMultiple) onChange(optionValue);
    else if (value.includes(optionValue)) onChange(value.filter(item => item !== optionValue));
    else onChange([...value, optionValue]);
  }

  function revealChip({ nativeEvent }) {
    const x = Math.max(0, nativeEvent.layout.x - spacing.x5l * 2);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  const chips = (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.row, isScrollable ? styles.scrollingRow : styles.wrappingRow]}
    >
      {options.map(option => {
        const isSelected = isMultiple ? value.includes(option.value) : value === option.value;
        return (
          <Chip
            key={String(option.value)}
            label={option.label}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={isSelected}
            isInset={isInset}
            onPress={() => selectOption(option.value)}
            onLayout={isScrollable && isSelected ? revealChip : undefined}
          />
        );
      })}
    </View>
  );

  if (!isScrollable) return chips;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrappingRow: { flexWrap: 'wrap' },
  scrollingRow: { paddingHorizontal: spacing.base },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.base },
});
