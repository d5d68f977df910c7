import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { iconSizes } from '../../../styles/index.js';
import { useTheme } from '../../hooks/useTheme.js';

const ARROW_PATH = 'M4.5 17.5A11.5 11.5 0 1 0 16 6h-3.5M16 2l-4 4 4 4';
const NUMERALS_PATH =
  'M11 15.2l2-1.4v7.7M20.6 13.8h-3.7l-.4 3.3c2-1 4.4-.1 4.4 2.1 0 2.5-3.1 3-4.6 1.5';

/** Ionicons has no "back 15 seconds" glyph. */
export function RewindIcon() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={iconSizes.xl}
        height={iconSizes.xl}
        viewBox="0 0 32 32"
        fill="none"
        stroke={colors.text}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={ARROW_PATH} strokeWidth={1.9} />
        <Path d={NUMERALS_PATH} strokeWidth={1.6} />
      </Svg>
    </View>
  );
}
