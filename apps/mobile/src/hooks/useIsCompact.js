import { useWindowDimensions } from 'react-native';
import { sizes } from '../../styles/index.js';

/** Returns true on phones too short or narrow for the full-size artwork. */
export function useIsCompact() {
  const { width, height } = useWindowDimensions();
  return height < sizes.compactHeight || width < sizes.compactWidth;
}
