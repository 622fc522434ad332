import { LIMITS } from '@forewhisker/schema';
import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withGradleProperties } = configPlugins;

// The largest record is a visit: full notes at four bytes a character, and its other fields.
const LARGEST_RECORD_BYTES = LIMITS.notes * 4 + 4096;
const MEGABYTES = Math.ceil((LIMITS.records * LARGEST_RECORD_BYTES) / 1024 ** 2);

/** Raises AsyncStorage's ceiling on Android from 6 MB to what a full account can need. */
export const withStorageSize = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MEGABYTES),
    );
    return mod;
  });
