import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// Decoded bitmaps are tens of megabytes of native memory, which the garbage collector cannot see.
async function withRenderedImage(context, processImage) {
  let image;
  try {
    image = await context.renderAsync();
    return await processImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

export function createImageProcessor() {
  return {
    /**
     * Writes an upright JPEG copy of an image to the cache directory and returns its URI. The copy
     * is encoded from pixels alone, so it has no location or other camera metadata.
     *
     * @param {string} sourceUri
     * @param {{ maxEdgePx: number, quality: number }} options Smaller images are not enlarged.
     */
    createJpeg(sourceUri, { maxEdgePx, quality }) {
      return withRenderedImage(ImageManipulator.manipulate(sourceUri), source => {
        const scale = Math.min(1, maxEdgePx / Math.max(source.width, source.height));
        const context = ImageManipulator.manipulate(source).resize({
          width: Math.max(1, Math.round(source.width * scale)),
          height: Math.max(1, Math.round(source.height * scale)),
        });
        return withRenderedImage(context, async resized => {
          const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
          return uri;
        });
      });
    },
  };
}
