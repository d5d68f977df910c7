/**
 * A library whose picker returns copies of `selection`, written where the real picker writes them.
 * Like the picker of older Android versions, it ignores the limit.
 */
export function createFakePhotoLibrary({ fileSystem }) {
  let pickCount = 0;

  const photoLibrary = {
    isDenied: false,
    /** @type {(string | Uint8Array)[]} The contents of the photos that the member chooses. */
    selection: [],

    async pickPhotos() {
      if (photoLibrary.isDenied) return { isDenied: true, uris: [] };
      const uris = [];
      for (const content of photoLibrary.selection) {
        pickCount += 1;
        const uri = fileSystem.getCacheUri(`ImagePicker/${pickCount}.jpg`);
        await fileSystem.writeFile(uri, content);
        uris.push(uri);
      }
      return { isDenied: false, uris };
    },
  };
  return photoLibrary;
}
