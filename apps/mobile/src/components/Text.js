import { Text as NativeText } from 'react-native';
import { fontFamilies, MAX_FONT_SCALE, textVariants } from '../../styles/index.js';
import { useTheme } from '../hooks/useTheme.js';

/**
 * @param {object} props
 * @param {keyof textVariants} [props.variant]
 * @param {string} [props.color] The name of a colour token.
 * @param {'regular' | 'medium' | 'semiBold' | 'bold'} [props.weight]
 */
export function Text({ variant = 'body', color = 'text', weight, align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
