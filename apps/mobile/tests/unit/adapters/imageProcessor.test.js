import { ImageManipulator } from 'expo-image-manipulator';
import { createImageProcessor } from '../../../src/adapters/imageProcessor.js';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockManipulator(size) {
  const release = jest.fn();
  const image = { ...size, release, saveAsync: jest.fn(async () => ({ uri: 'file:///out.jpg' })) };
  const context = { release, resize: jest.fn(() => context), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image, release };
}

const createJpeg = () =>
  createImageProcessor().createJpeg('file:///in.heic', { maxEdgePx: 1000, quality: 0.7 });

test.each([
  [4000, 3000, { width: 1000, height: 750 }],
  [3000, 4000, { width: 750, height: 1000 }],
  [640, 480, { width: 640, height: 480 }],
  [9000, 2, { width: 1000, height: 1 }],
])('fits %i x %i within maxEdgePx', async (width, height, expectedSize) => {
  const { context } = mockManipulator({ width, height });

  await createJpeg();

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('re-encodes even a small image, which drops its metadata', async () => {
  const { image } = mockManipulator({ width: 10, height: 10 });

  expect(await createJpeg()).toBe('file:///out.jpg');
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test('releases both images and both contexts when saving fails', async () => {
  const { image, release } = mockManipulator({ width: 10, height: 10 });
  image.saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(createJpeg()).rejects.toThrow('disk full');
  expect(release).toHaveBeenCalledTimes(4);
});
