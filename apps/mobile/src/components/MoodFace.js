import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { sizes } from '../../styles/index.js';
import { MOOD_FACE } from '../domain/moodFaces.js';
import { useTheme } from '../hooks/useTheme.js';

/** The decorative face of a mood value 1-5. */
export function MoodFace({ mood, size = sizes.touchTarget, style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox={MOOD_FACE.viewBox}>
        <Circle cx="50%" cy="50%" r="50%" fill={colors.moods[mood - 1]} />
        <Path
          d={MOOD_FACE.eyesPath + MOOD_FACE.mouthPaths[mood - 1]}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={MOOD_FACE.strokeWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
