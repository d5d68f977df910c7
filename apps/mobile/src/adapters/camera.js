import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { withSystemScreen } from './systemScreen.js';

/** The live picture. Its ref has `takePicture()`, which resolves to a file in the cache. */
function CameraPreview({ ref, facing, onReady, onError, style }) {
  const viewRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const { uri } = await viewRef.current.takePictureAsync();
      return uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      facing={facing}
      mirror={facing === 'front'}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

export function createCamera() {
  return {
    Preview: CameraPreview,

    /** @returns {Promise<boolean>} Whether the camera may be used. */
    async requestPermission() {
      const { granted } = await withSystemScreen(() => Camera.requestCameraPermissionsAsync());
      return granted;
    },
  };
}
