import { getDocumentAsync } from 'expo-document-picker';
import { withSystemScreen } from './systemScreen.js';

export function createDocumentPicker() {
  return {
    /**
     * Opens the system's file picker. Every type is offered, because .cluedata has no MIME type
     * and providers disagree about CSV's.
     *
     * @returns {Promise<{ uri: string, name: string, size?: number } | null>} Null when cancelled.
     *   `uri` is a copy in the cache directory, which the caller deletes.
     */
    async pickFile() {
      const result = await withSystemScreen(() =>
        getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })
      );
      if (result.canceled) {
        return null;
      }
      const [{ uri, name, size }] = result.assets;
      return { uri, name, size };
    },
  };
}
