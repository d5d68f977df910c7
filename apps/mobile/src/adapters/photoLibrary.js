import { launchImageLibraryAsync } from 'expo-image-picker';
import { withSystemScreen } from './systemScreen.js';

const PERMISSION_ERROR_CODE = /^ERR_(USER_REJECTED_PERMISSIONS|MISSING_\w+_PERMISSION)$/;

export function createPhotoLibrary() {
  return {
    /**
     * Opens the system picker, which hands over copies of the chosen photos and so needs no access
     * to the whole library. `uris` is empty when the picker is cancelled or refused.
     *
     * @returns {Promise<{ isDenied: boolean, uris: string[] }>}
     */
    async pickPhotos({ limit }) {
      try {
        const { assets } = await withSystemScreen(() =>
          launchImageLibraryAsync({
            mediaTypes: ['images'],
            allowsMultipleSelection: limit > 1,
            selectionLimit: limit,
            orderedSelection: true,
          })
        );
        return { isDenied: false, uris: (assets ?? []).map(asset => asset.uri) };
      } catch (error) {
        if (PERMISSION_ERROR_CODE.test(error.code)) return { isDenied: true, uris: [] };
        throw error;
      }
    },
  };
}
