import Ionicons from '@expo/vector-icons/Ionicons';
import { iconSizes } from '../../styles/index.js';
import { useTheme } from '../hooks/useTheme.js';

/** A decorative Ionicon. `size` and `color` are token names. */
export function Icon({ name, size = 'md', color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <Ionicons name={name} size={iconSizes[size]} color={colors[color]} style={style} aria-hidden />
  );
}
