import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { corners, spacing } from '../../../../styles/index.js';
import { Dialog } from '../../../components/Dialog.js';
import { Icon } from '../../../components/Icon.js';
import { Touchable } from '../../../components/Touchable.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { createThemedStyles, useTheme } from '../../../hooks/useTheme.js';
import { PhotoThumbnail, useThumbnailSize } from '../JournalPhoto.js';
import { CameraOverlay } from './CameraOverlay.js';
import { PhotoAccessDialog } from './PhotoAccessDialog.js';
import { formatPhotoLabel, PhotoViewer } from './PhotoViewer.js';

const PENDING_LABEL = 'Encrypting photo';

/** @param {{ photoImport: ReturnType<import('./usePhotoImport.js').usePhotoImport> }} props */
export function PhotoRow({ entryId, photoIds, photoImport, onRemove }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tileSize = useThumbnailSize();
  const tileStyle = [styles.tile, { width: tileSize, height: tileSize }];
  const [viewedIndex, setViewedIndex] = useState(null);
  const [photoIdToRemove, setPhotoIdToRemove] = useState(null);
  useAnnouncement(photoImport.pendingCount > 0 ? PENDING_LABEL : null);

  const sources = [
    { label: 'Take a photo', icon: 'camera-outline', onPress: photoImport.openCamera },
    { label: 'Choose photos', icon: 'images-outline', onPress: photoImport.openLibrary },
  ];

  function removePhoto() {
    onRemove(photoIdToRemove);
    setPhotoIdToRemove(null);
    setViewedIndex(null);
  }

  return (
    <View style={styles.row}>
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={formatPhotoLabel(index, photoIds)}
          onPress={() => setViewedIndex(index)}
        >
          <PhotoThumbnail entryId={entryId} photoId={photoId} size={tileSize} />
        </Touchable>
      ))}
      {Array.from({ length: photoImport.pendingCount }, (_, index) => (
        <View
          key={index}
          accessible
          role="progressbar"
          aria-label={PENDING_LABEL}
          style={tileStyle}
        >
          <ActivityIndicator color={colors.link} aria-hidden />
        </View>
      ))}
      {photoImport.remainingCount > 0 &&
        sources.map(({ label, icon, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            isDisabled={photoImport.isPicking}
            onPress={onPress}
            style={tileStyle}
          >
            <Icon name={icon} size="lg" color="link" />
          </Touchable>
        ))}

      {photoImport.isCameraOpen && (
        <CameraOverlay onCapture={photoImport.importPicture} onClose={photoImport.closeCamera} />
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          entryId={entryId}
          photoIds={photoIds}
          initialIndex={viewedIndex}
          onRemove={setPhotoIdToRemove}
          onClose={() => setViewedIndex(null)}
        />
      )}
      <Dialog
        isVisible={photoIdToRemove !== null}
        isDestructive
        title="Remove this photo?"
        message="It is removed from this note only. Your photo library stays as it is."
        confirmLabel="Remove"
        cancelLabel="Keep"
        onConfirm={removePhoto}
        onCancel={() => setPhotoIdToRemove(null)}
      />
      <PhotoAccessDialog
        deniedSource={photoImport.deniedSource}
        onClose={photoImport.dismissDenial}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    ...corners.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.cardInset,
  },
}));
