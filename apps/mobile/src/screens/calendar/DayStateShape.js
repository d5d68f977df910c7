import Svg, { Circle, Rect } from 'react-native-svg';
import { borderWidths, corners } from '../../../styles/index.js';
import { useTheme } from '../../hooks/useTheme.js';

const STROKE_WIDTH = borderWidths.medium;
const DASH_PERIOD = 7;
const DASH_FRACTION = 0.6;
const RING_GAP = 2;
const SQUARE_CORNER_FRACTION = 0.3;

/** A day state's shape: a disc, a dashed ring, a rounded square, or a disc inside a ring. */
export function DayStateShape({ dayState, size, style }) {
  const { colors } = useTheme();
  const radius = size / 2;
  const centre = { cx: radius, cy: radius };
  const ring = { ...centre, r: radius - STROKE_WIDTH / 2, fill: 'none', strokeWidth: STROKE_WIDTH };
  const cornerRadius = Math.min(size * SQUARE_CORNER_FRACTION, corners.control.borderRadius);

  return (
    <Svg width={size} height={size} style={style} aria-hidden>
      {dayState === 'logged' && <Circle {...centre} r={radius} fill={colors.logged} />}
      {dayState === 'predicted' && (
        <Circle {...ring} stroke={colors.logged} strokeDasharray={getDashes(ring.r)} />
      )}
      {dayState === 'fertile' && (
        <Rect width={size} height={size} rx={cornerRadius} fill={colors.fertile} />
      )}
      {dayState === 'ovulation' && (
        <>
          <Circle {...ring} stroke={colors.ovulation} />
          <Circle {...centre} r={radius - STROKE_WIDTH - RING_GAP} fill={colors.ovulation} />
        </>
      )}
    </Svg>
  );
}

// A whole number of dashes leaves no seam where the ring closes.
function getDashes(radius) {
  const circumference = 2 * Math.PI * radius;
  const period = circumference / Math.round(circumference / DASH_PERIOD);
  return [period * DASH_FRACTION, period * (1 - DASH_FRACTION)];
}
