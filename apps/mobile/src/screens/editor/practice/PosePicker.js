import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { borderWidths, corners, MAX_CELL_FONT_SCALE, spacing } from '../../../../styles/index.js';
import { POSE_NAMES } from '../../../components/art/poseImages.js';
import { PoseThumbnail } from '../../../components/art/PoseThumbnail.js';
import { Button } from '../../../components/Button.js';
import { SearchField } from '../../../components/SearchField.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { formatPoseName } from '../../../domain/practiceLabels.js';
import { createThemedStyles } from '../../../hooks/useTheme.js';

const COLUMN_COUNT = 3;

/** A searchable grid of the poses. `emptyLabel` names the choice of no pose. */
export function PosePicker({ value, phase, emptyLabel, onSelect }) {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const needle = searchText.trim().toLowerCase();
  const poses = POSE_NAMES.filter(pose => formatPoseName(pose).toLowerCase().includes(needle));

  function renderPose({ item: pose }) {
    const isSelected = pose === value;
    return (
      <Touchable
        role="radio"
        aria-label={formatPoseName(pose)}
        aria-checked={isSelected}
        onPress={() => onSelect(pose)}
        style={styles.cell}
      >
        <View style={[styles.frame, isSelected && styles.selectedFrame]}>
          <PoseThumbnail pose={pose} phase={phase} style={styles.thumbnail} />
        </View>
        <Text
          variant="caption"
          weight={isSelected ? 'bold' : 'medium'}
          align="center"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {formatPoseName(pose)}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <SearchField label="Search poses" value={searchText} onChangeText={setSearchText} isInset />
      <FlatList
        role="radiogroup"
        aria-label="Poses"
        data={poses}
        numColumns={COLUMN_COUNT}
        initialNumToRender={5}
        keyExtractor={pose => pose}
        renderItem={renderPose}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="textMuted" align="center">
            No pose has that name. Try a shorter word.
          </Text>
        }
      />
      {value && <Button label={emptyLabel} variant="text" onPress={() => onSelect(null)} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { width: `${100 / COLUMN_COUNT}%`, gap: spacing.xxs, paddingBottom: spacing.md },
  frame: {
    ...corners.card,
    padding: spacing.xs,
    borderWidth: borderWidths.thick,
    borderColor: colors.transparent,
  },
  selectedFrame: { borderColor: colors.text },
  thumbnail: { width: '100%', aspectRatio: 1 },
}));
