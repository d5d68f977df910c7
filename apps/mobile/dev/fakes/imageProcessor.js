// Approximates the size of a square JPEG: 25 KB at 400 px and 330 KB at 1,440 px.
const BYTES_PER_PIXEL = 0.16;

/** Copies the source's leading bytes to where the real processor writes its output. */
export function createFakeImageProcessor({ fileSystem }) {
  let outputCount = 0;

  return {
    async createJpeg(sourceUri, { maxEdgePx }) {
      const bytes = await fileSystem.readBytes(sourceUri);
      outputCount += 1;
      const uri = fileSystem.getCacheUri(`ImageManipulator/${outputCount}.jpg`);
      await fileSystem.writeFile(uri, bytes.subarray(0, maxEdgePx ** 2 * BYTES_PER_PIXEL));
      return uri;
    },
  };
}
