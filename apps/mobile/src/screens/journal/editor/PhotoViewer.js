import { useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { borderWidths, corners, sizes, spacing } from '../../../../styles/index.js';
import { IconButton } from '../../../components/IconButton.js';
import { Touchable } from '../../../components/Touchable.js';
import { createThemedStyles } from '../../../hooks/useTheme.js';
import { PhotoThumbnail } from '../JournalPhoto.js';
import { MediaOverlay } from './MediaOverlay.js';
import { PhotoPage } from './PhotoPage.js';

export const formatPhotoLabel = (index, photoIds) => `Photo ${index + 1} of ${photoIds.length}`;

/** An entry's photos at full screen, one to a page. */
export function PhotoViewer({ entryId, photoIds, initialIndex, onRemove, onClose }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const listRef = useRef(null);
  const [pageHeight, setPageHeight] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  function followScroll({ nativeEvent }) {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
    setCurrentIndex(Math.min(photoIds.length - 1, Math.max(0, nearestIndex)));
  }

  function showPhoto(index) {
    setCurrentIndex(index);
    listRef.current.scrollToIndex({ index, animated: false });
  }

  const thumbnails = photoIds.map((photoId, index) => (
    <Touchable
      key={photoId}
      aria-label={`Show photo ${index + 1}`}
      onPress={() => showPhoto(index)}
      style={[styles.thumbnail, index === currentIndex && styles.currentThumbnail]}
    >
      <PhotoThumbnail entryId={entryId} photoId={photoId} size={sizes.control} />
    </Touchable>
  ));

  return (
    <MediaOverlay
      title={formatPhotoLabel(currentIndex, photoIds)}
      onClose={onClose}
      trailing={
        <IconButton
          icon="trash-outline"
          label="Remove photo"
          variant="translucent"
          onPress={() => onRemove(photoIds[currentIndex])}
        />
      }
      footer={photoIds.length > 1 && <View style={styles.thumbnails}>{thumbnails}</View>}
    >
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        data={photoIds}
        keyExtractor={photoId => photoId}
        initialScrollIndex={initialIndex}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
        onScroll={followScroll}
        renderItem={({ item: photoId, index }) => (
          <PhotoPage
            entryId={entryId}
            photoId={photoId}
            label={formatPhotoLabel(index, photoIds)}
            isCurrent={index === currentIndex}
            width={width}
            height={pageHeight}
          />
        )}
      />
    </MediaOverlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnails: { flexDirection: 'row', gap: spacing.xs },
  thumbnail: {
    ...corners.control,
    borderRadius: corners.control.borderRadius + spacing.xs,
    padding: spacing.xxs,
    borderWidth: borderWidths.thick,
    borderColor: colors.transparent,
  },
  currentThumbnail: { borderColor: colors.white },
}));
