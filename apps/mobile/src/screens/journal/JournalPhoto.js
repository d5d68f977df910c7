import { Image } from 'expo-image';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, sizes } from '../../../styles/index.js';
import { Icon } from '../../components/Icon.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { useJournalQuery } from '../../hooks/useJournalQuery.js';
import { createThemedStyles } from '../../hooks/useTheme.js';

const COMPACT_THUMBNAIL_SIZE = 56;

/** Returns `{ data: dataUri, error }` for a photo. */
export function usePhotoUri({ entryId, photoId, variant }) {
  const readPhotoUri = useCallback(
    repository => repository.readPhotoUri({ entryId, photoId, variant }),
    [entryId, photoId, variant]
  );
  return useJournalQuery(readPhotoUri);
}

/** expo-image caches on disk by default, which would leave a readable copy of the photo there. */
export function DecryptedImage({ uri, ...imageProps }) {
  return (
    <Image
      source={{ uri }}
      cachePolicy="none"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}

/** Returns the size at which four thumbnails fit across a card. */
export function useThumbnailSize() {
  return useIsCompact() ? COMPACT_THUMBNAIL_SIZE : sizes.thumbnail;
}

export function PhotoThumbnail({ entryId, photoId, size }) {
  const styles = useStyles();
  const { data: uri, error } = usePhotoUri({ entryId, photoId, variant: 'thumbnail' });
  return (
    <View aria-hidden style={[styles.thumbnail, { width: size, height: size }]}>
      {uri && <DecryptedImage testID="photo-thumbnail" uri={uri} contentFit="cover" />}
      {error && <Icon name="image-outline" color="textMuted" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    ...corners.control,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.cardInset,
  },
}));
