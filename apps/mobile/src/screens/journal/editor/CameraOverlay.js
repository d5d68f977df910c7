import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { corners, sizes, spacing } from '../../../../styles/index.js';
import { IconButton } from '../../../components/IconButton.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useAdapters } from '../../../hooks/useAdapters.js';
import { createThemedStyles } from '../../../hooks/useTheme.js';
import { useToast } from '../../../hooks/useToast.js';
import { MediaMessage } from './MediaMessage.js';
import { MediaOverlay } from './MediaOverlay.js';

/** The camera screen. It expects the permission to be granted, and calls `onCapture(uri)`. */
export function CameraOverlay({ onCapture, onClose }) {
  const styles = useStyles();
  const showToast = useToast();
  const { camera } = useAdapters();
  const previewRef = useRef(null);
  const [facing, setFacing] = useState('back');
  const [status, setStatus] = useState('starting');
  const markReady = useCallback(() => setStatus('ready'), []);
  const markUnavailable = useCallback(() => setStatus('unavailable'), []);

  async function takePicture() {
    setStatus('capturing');
    try {
      onCapture(await previewRef.current.takePicture());
    } catch {
      showToast({ message: 'The photo was not taken. Please try again.' });
      setStatus('ready');
    }
  }

  if (status === 'unavailable') {
    return (
      <MediaOverlay title="Camera" onClose={onClose}>
        <MediaMessage icon="camera-outline">
          The camera is not available just now. You can still choose a photo from your library.
        </MediaMessage>
      </MediaOverlay>
    );
  }

  return (
    <MediaOverlay
      title="Camera"
      onClose={onClose}
      trailing={
        <IconButton
          icon="camera-reverse-outline"
          label={facing === 'back' ? 'Use the front camera' : 'Use the back camera'}
          variant="translucent"
          isDisabled={status !== 'ready'}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      }
      footer={
        <>
          <Touchable
            aria-label="Take photo"
            isDisabled={status !== 'ready'}
            onPress={takePicture}
            style={styles.shutter}
          >
            <View style={styles.shutterCentre} />
          </Touchable>
          <Text variant="caption" color="white" align="center">
            Kept in your note, and not in your photo library
          </Text>
        </>
      }
    >
      <camera.Preview
        ref={previewRef}
        facing={facing}
        onReady={markReady}
        onError={markUnavailable}
        style={styles.preview}
      />
    </MediaOverlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { flex: 1 },
  shutter: {
    ...corners.round,
    width: sizes.playButton,
    height: sizes.playButton,
    padding: spacing.xs,
    borderWidth: spacing.xs,
    borderColor: colors.white,
  },
  shutterCentre: { ...corners.round, flex: 1, backgroundColor: colors.white },
}));
