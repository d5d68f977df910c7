import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../../../../styles/index.js';
import { DecryptedImage, usePhotoUri } from '../JournalPhoto.js';
import { MediaMessage } from './MediaMessage.js';

const MAX_SCALE = 4;
const RESTING_ZOOM = { scale: 1, x: 0, y: 0 };

function FullPhoto({ entryId, photoId, label }) {
  const { data: uri, error } = usePhotoUri({ entryId, photoId, variant: 'full' });
  if (error) return <MediaMessage icon="image-outline">This photo cannot be read.</MediaMessage>;
  return (
    uri && <DecryptedImage uri={uri} contentFit="contain" accessible accessibilityLabel={label} />
  );
}

/**
 * One page of the viewer. It shows the thumbnail at once, and decrypts the full photo only while
 * `isCurrent`. A pinch enlarges the photo around the fingers until they lift.
 */
export function PhotoPage({ entryId, photoId, label, isCurrent, width, height }) {
  const { data: thumbnailUri } = usePhotoUri({ entryId, photoId, variant: 'thumbnail' });
  const zoom = useSharedValue(RESTING_ZOOM);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: zoom.value.x },
      { translateY: zoom.value.y },
      { scale: zoom.value.scale },
    ],
  }));

  const pinchGesture = Gesture.Pinch()
    .onChange(event => {
      const scale = Math.min(MAX_SCALE, Math.max(1, event.scale));
      const x = (width / 2 - event.focalX) * (scale - 1);
      const y = (height / 2 - event.focalY) * (scale - 1);
      zoom.value = { scale, x, y };
    })
    .onFinalize(() => {
      zoom.value = withTiming(RESTING_ZOOM, { duration: motion.fastDurationMs });
    });

  return (
    <GestureDetector gesture={pinchGesture}>
      <View aria-hidden={!isCurrent} collapsable={false} style={[styles.page, { width, height }]}>
        <Animated.View style={[styles.photo, zoomStyle]}>
          {thumbnailUri && <DecryptedImage uri={thumbnailUri} contentFit="contain" />}
          {isCurrent && <FullPhoto entryId={entryId} photoId={photoId} label={label} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  photo: { flex: 1, justifyContent: 'center' },
});
