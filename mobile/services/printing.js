import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { readAsDataUri } from './jpeg';

const REPORT_PIXELS = 800;

// In points. iOS takes its margins from here, and Android from the document's own style.
const margins = { top: 43, right: 50, bottom: 50, left: 50 };

export const printing = {
  /** The address by which a document shows an image on the device. iOS prints no file address. */
  embed: (uri, { isLogo }) =>
    readAsDataUri(uri, { longestSide: REPORT_PIXELS, format: isLogo ? 'png' : 'jpeg' }),

  /** Opens the system's print dialog. */
  async print(html) {
    try {
      await printAsync({ html, margins });
    } catch (error) {
      // iOS reports a dialog that was closed without printing as an error.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  /** @returns {Promise<Uint8Array>} */
  async toPdf(html) {
    const file = new File((await printToFileAsync({ html, margins })).uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
};
