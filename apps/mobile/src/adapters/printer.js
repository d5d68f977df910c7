import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { fontAssets } from '../../styles/fonts.js';

// expo-print writes here on both platforms and never deletes a file.
const OUTPUT_DIRECTORY_NAME = 'Print';

export function createPrinter() {
  return {
    /**
     * Whether `printToFile` applies `page.margin`. The document must then declare no `@page` margin,
     * which recent versions of WebKit add to it. Android reads the margin from that rule alone.
     */
    appliesPageMargin: Platform.OS === 'ios',

    /** Returns a bundled font as a data URI, since the print view cannot use the app's fonts. */
    async readFontUri(fontFamily) {
      const [asset] = await Asset.loadAsync(fontAssets[fontFamily]);
      return `data:font/ttf;base64,${await new File(asset.localUri).base64()}`;
    },

    /**
     * Returns the URI of a new PDF, which the caller must delete.
     *
     * @param {object} options
     * @param {{ width: number, height: number, margin: number }} options.page In points.
     */
    async printToFile({ html, page: { width, height, margin } }) {
      const margins = { top: margin, right: margin, bottom: margin, left: margin };
      // Without textZoom, Android applies the system's text size to the document.
      const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
      return uri;
    },

    async deleteTemporaryFiles() {
      const outputDirectory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
      if (outputDirectory.exists) outputDirectory.delete();
    },
  };
}
