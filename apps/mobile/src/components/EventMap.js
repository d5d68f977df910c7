import { View } from 'react-native';
import { corners } from '../../styles/index.js';
import { useAdapters } from '../hooks/useAdapters.js';
import { createThemedStyles, useTheme } from '../hooks/useTheme.js';

const MAP_ASPECT_RATIO = 16 / 9;

/** A view-only map with a pin. Only two numbers and the colour scheme reach the page. */
export function EventMap({ lat, lng, label = 'Map with a pin at the venue', style }) {
  const { MapPageView } = useAdapters();
  const { scheme } = useTheme();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, style]}>
      <View aria-hidden style={styles.page}>
        <MapPageView fragment={`lat=${Number(lat)}&lng=${Number(lng)}&scheme=${scheme}`} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    ...corners.control,
    width: '100%',
    aspectRatio: MAP_ASPECT_RATIO,
    overflow: 'hidden',
    backgroundColor: colors.cardInset,
  },
  page: { flex: 1, pointerEvents: 'none' },
}));
