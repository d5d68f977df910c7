import { View } from 'react-native';
import { borderWidths, corners, MAX_CELL_FONT_SCALE, sizes, spacing } from '../../styles/index.js';
import { MOODS } from '../domain/moods.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { MoodFace } from './MoodFace.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const UNSELECTED_OPACITY = 0.62;

/** A choice among the five moods. Choosing the selected mood again calls `onChange(null)`. */
export function MoodPicker({ value = null, onChange }) {
  const styles = useStyles();
  const faceSize = useIsCompact() ? spacing.x3l : sizes.touchTarget;

  return (
    <View role="radiogroup" aria-label="Mood" style={styles.row}>
      {MOODS.map(mood => {
        const isSelected = mood.value === value;
        return (
          <Touchable
            key={mood.value}
            role="radio"
            aria-label={mood.label}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : mood.value)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <MoodFace
                mood={mood.value}
                size={faceSize}
                style={value !== null && !isSelected && styles.unselectedFace}
              />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            >
              {mood.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignSelf: 'stretch', marginHorizontal: -spacing.sm },
  option: { flex: 1, alignItems: 'center', gap: spacing.xs },
  ring: {
    ...corners.round,
    padding: spacing.xxs,
    borderWidth: borderWidths.thick,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.selected },
  unselectedFace: { opacity: UNSELECTED_OPACITY },
}));
