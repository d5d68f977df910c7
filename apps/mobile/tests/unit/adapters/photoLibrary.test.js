import { launchImageLibraryAsync } from 'expo-image-picker';
import { createPhotoLibrary } from '../../../src/adapters/photoLibrary.js';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const pickPhotos = () => createPhotoLibrary().pickPhotos({ limit: 3 });

test('returns the URIs of up to `limit` images', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a' }] });

  expect(await pickPhotos()).toEqual({ isDenied: false, uris: ['file:///a'] });
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mediaTypes: ['images'], selectionLimit: 3 })
  );
});

test('returns no URI when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhotos()).toEqual({ isDenied: false, uris: [] });
});

test('reports a permission error as denied', async () => {
  launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await pickPhotos()).toEqual({ isDenied: true, uris: [] });
});

test('passes on any other error', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('failed to read image'));

  await expect(pickPhotos()).rejects.toThrow('failed to read image');
});
