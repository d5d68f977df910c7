import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** A camera whose pictures hold `pictureContent`, written where the real camera writes them. */
export function createFakeCamera({ fileSystem }) {
  let pictureCount = 0;

  async function takePicture() {
    pictureCount += 1;
    const uri = fileSystem.getCacheUri(`Camera/${pictureCount}.jpg`);
    await fileSystem.writeFile(uri, camera.pictureContent);
    return uri;
  }

  function FakeCameraPreview({ ref, onReady, onError, style }) {
    useImperativeHandle(ref, () => ({ takePicture }));
    useEffect(() => {
      if (camera.isAvailable) onReady();
      else onError();
    }, [onReady, onError]);
    return <View style={style} />;
  }

  const camera = {
    isDenied: false,
    isAvailable: true,
    pictureContent: 'camera picture',
    Preview: FakeCameraPreview,
    requestPermission: async () => !camera.isDenied,
  };
  return camera;
}
