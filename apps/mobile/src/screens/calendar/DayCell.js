import { useWindowDimensions, View } from 'react-native';
import {
  borderWidths,
  corners,
  MAX_CELL_FONT_SCALE,
  sizes,
  spacing,
} from '../../../styles/index.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { getDayOfMonth } from '../../domain/dates.js';
import { createThemedStyles, useTheme } from '../../hooks/useTheme.js';
import { DayStateShape } from './DayStateShape.js';

const SHAPE_SIZE = 38;
const NARROW_SHAPE_SIZE = 34;
const TODAY_RING_OFFSET = 3;

const TEXT_COLORS = {
  logged: 'onLogged',
  predicted: 'logged',
  fertile: 'onFertile',
  ovulation: 'onOvulation',
};

/** One day of a month grid. `isSelectable` marks a day without a state as one that can be chosen. */
export function DayCell({ date, dayState, isToday, hasDot, isSelectable, ...touchableProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const size = useWindowDimensions().width < sizes.compactWidth ? NARROW_SHAPE_SIZE : SHAPE_SIZE;
  const textColor = TEXT_COLORS[dayState] ?? 'text';

  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={[styles.shape, { width: size, height: size }]}>
        {dayState && <DayStateShape dayState={dayState} size={size} style={styles.layer} />}
        {!dayState && isSelectable && <View style={[styles.layer, styles.selectable]} />}
        {isToday && <View style={styles.todayRing} />}
        <Text
          weight={dayState || isToday ? 'semiBold' : 'medium'}
          color={textColor}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </Text>
        {hasDot && <View style={[styles.dot, { backgroundColor: colors[textColor] }]} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: '100%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shape: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', inset: 0 },
  selectable: { ...corners.round, backgroundColor: colors.cardInset },
  // Square, because a round ring on a logged day would copy the shape of ovulation.
  todayRing: {
    borderRadius: corners.control.borderRadius + TODAY_RING_OFFSET,
    position: 'absolute',
    inset: -TODAY_RING_OFFSET,
    borderWidth: borderWidths.thick,
    borderColor: colors.text,
  },
  dot: {
    ...corners.round,
    position: 'absolute',
    bottom: spacing.xs + borderWidths.thin,
    width: spacing.xs,
    height: spacing.xs,
  },
}));
