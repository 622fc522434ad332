import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { disk } from './disk.js';
import { codedError } from './nativeParts.js';

/** The native sides of expo-print and expo-sharing. `outcome` is printed, cancelled or failed. */
export const printer = {
  reset() {
    Object.assign(this, { outcome: 'printed', printed: [], shared: [] });
  },

  expoModules: {
    ExpoPrint: {
      async print(options) {
        if (printer.outcome === 'failed') throw codedError('ERR_PRINTING_JOB_FAILED');
        if (printer.outcome === 'printed') printer.printed.push(options);
        else if (Platform.OS === 'ios') throw codedError('ERR_PRINT_INCOMPLETE');
      },
      printToFileAsync: async ({ html }) => ({ uri: disk.cache('Print', '.pdf', html) }),
    },
    ExpoSharing: {
      async shareAsync(uri, options) {
        printer.shared.push({ name: new File(uri).name, html: disk.read(uri), ...options });
      },
    },
  },
};
