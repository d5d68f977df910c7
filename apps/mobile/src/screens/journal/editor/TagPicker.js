import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../styles/index.js';
import { Chip } from '../../../components/Chip.js';
import { ALL_TAGS, COMMON_TAGS } from '../../../domain/journalEntry.js';

/** The common tags and the selected ones, with the rest behind "More…". */
export function TagPicker({ value, onChange }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTags = [...new Set([...(isExpanded ? ALL_TAGS : COMMON_TAGS), ...value])];

  function toggleTag(tag) {
    onChange(value.includes(tag) ? value.filter(item => item !== tag) : [...value, tag]);
  }

  return (
    <View role="group" aria-label="Wellbeing tags" style={styles.tags}>
      {visibleTags.map(tag => (
        <Chip
          key={tag}
          role="checkbox"
          label={tag}
          isSelected={value.includes(tag)}
          onPress={() => toggleTag(tag)}
        />
      ))}
      <Chip
        label={isExpanded ? 'Fewer' : 'More…'}
        aria-label={isExpanded ? 'Fewer tags' : 'More tags'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
