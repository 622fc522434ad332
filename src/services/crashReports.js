import { TurboModuleRegistry } from 'react-native';

import { noCrashReports } from './noCrashReports.js';

/** Crashlytics where the build has it. Without Firebase's files its native side is left out. */
export function createCrashReports() {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return noCrashReports;
  // Required here, so that a build without the native side never evaluates Firebase's modules.
  return require('./crashlytics.js').startCrashlytics();
}
