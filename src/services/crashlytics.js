import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';

import { scrubError } from './scrubError.js';

export function startCrashlytics() {
  const crash = ErrorUtils.getGlobalHandler();
  const crashlytics = getCrashlytics();

  function record(error) {
    if (crashlytics.isCrashlyticsCollectionEnabled) recordError(crashlytics, scrubError(error));
  }

  // getCrashlytics() has just set a handler that reports an error's message, and then calls React
  // Native's, which quotes the message in a native crash. This one goes in front of both.
  const reportAndCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const next = crashlytics.isCrashlyticsCollectionEnabled ? reportAndCrash : crash;
    return next(scrubError(error), isFatal);
  });

  // Crashlytics' own hook for rejections watches a Promise polyfill that Hermes does not use.
  globalThis.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => record(reason),
  });

  return {
    available: true,

    async setEnabled(enabled) {
      // While it is off, Crashlytics stores crashes on the phone, and would send them on consent.
      if (!enabled || !crashlytics.isCrashlyticsCollectionEnabled) {
        await deleteUnsentReports(crashlytics);
      }
      await setCrashlyticsCollectionEnabled(crashlytics, enabled);
    },

    record,
  };
}
