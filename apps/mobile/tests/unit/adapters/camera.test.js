import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { createCamera } from '../../../src/adapters/camera.js';

afterEach(() => jest.restoreAllMocks());

test.each([true, false])('requestPermission resolves to granted: %s', async granted => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted });

  expect(await createCamera().requestPermission()).toBe(granted);
});

test('takePicture resolves to the URI of the picture', async () => {
  const uri = 'file:///cache/Camera/1.jpg';
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri });
  const { Preview } = createCamera();
  const previewRef = createRef();
  render(<Preview ref={previewRef} facing="back" />);

  expect(await previewRef.current.takePicture()).toBe(uri);
});
