import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { cacheFolder, discard } from './files.js';

const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const LETTER_REGIONS = /-(US|CA|MX|PH|CL|CO|VE|CR|GT|PA|PR)\b/;

// At four bytes a character this stays under the 255 bytes that a file name may have.
const LONGEST_NAME = 60;

function printOptions(html) {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return {
    html,
    ...(LETTER_REGIONS.test(locale) ? LETTER : A4),
    // iOS takes its margins (12 mm) from here; Android takes them from the document's @page rule.
    margins: { top: 34, right: 34, bottom: 34, left: 34 },
    // Android would print at the phone's text size, and one page would become three.
    textZoom: 100,
  };
}

function fileNameFor(title) {
  const words = title
    .replace(/[\\/:*?"<>|%#^`[\]{}\s\p{Cc}\u200e\u200f\u202a-\u202e\u2066-\u2069]+/gu, ' ')
    .replace(/^[ .]+/, '');
  const name = [...words]
    .slice(0, LONGEST_NAME)
    .join('')
    .replace(/[ .]+$/, '');
  return `${name || 'Forewhisker'}.pdf`;
}

export const documents = {
  async print(html) {
    try {
      await Print.printAsync(printOptions(html));
    } catch (error) {
      // iOS reports a closed print sheet as a failure.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  // The PDF outlives the share sheet, since on Android the chosen app may read it later.
  async share(html, title) {
    const { uri } = await Print.printToFileAsync(printOptions(html));
    const pdf = new File(uri);
    await pdf.move(new File(pdf.parentDirectory, fileNameFor(title)), { overwrite: true });
    await Sharing.shareAsync(pdf.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: title,
    });
  },

  clearCaches: async () => discard(cacheFolder('Print')),
};
