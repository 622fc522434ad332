import configPlugins from 'expo/config-plugins.js';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const { withPlugins, withPodfile, withSettingsGradle } = configPlugins;

const PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

const PLATFORMS = {
  ios: {
    file: process.env.GOOGLE_SERVICES_PLIST ?? './GoogleService-Info.plist',
    withBuildFile: withPodfile,
    autolinking: /(use_native_modules!\(config_command)[^)]*/,
  },
  android: {
    file: process.env.GOOGLE_SERVICES_JSON ?? './google-services.json',
    withBuildFile: withSettingsGradle,
    autolinking: /(autolinkLibrariesFromCommand\(expoAutolinking\.rnConfigCommand)[^)]*/,
  },
};

// Ruby and Groovy add to a list of arguments in the same way.
const EXCLUSION = ` + ['--exclude', '${PACKAGES.join("', '")}']`;

const withLinking = (config, { withBuildFile, autolinking, isLinked }) =>
  withBuildFile(config, (mod) => {
    const { contents, path } = mod.modResults;
    if (!autolinking.test(contents)) throw new Error(`Found no autolinking command in ${path}.`);
    mod.modResults.contents = contents.replace(autolinking, isLinked ? '$1' : `$1${EXCLUSION}`);
    return mod;
  });

/**
 * Builds Crashlytics in where Firebase's file is present, and leaves it unlinked where it is not:
 * once linked, its build step on iOS reads that file whether or not its plugin has run.
 */
export function withCrashReports(config, { projectRoot }) {
  const plugins = [];
  for (const [platform, { file, ...build }] of Object.entries(PLATFORMS)) {
    const isLinked = existsSync(resolve(projectRoot, file));
    if (isLinked) config[platform].googleServicesFile = file;
    plugins.push([withLinking, { ...build, isLinked }]);
  }
  if (config.ios.googleServicesFile || config.android.googleServicesFile) {
    // Firebase's iOS libraries come through Swift Package Manager, which needs dynamic linking.
    plugins.push(...PACKAGES, ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }]);
  }
  return withPlugins(config, plugins);
}
