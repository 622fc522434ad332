import { NativeModules } from 'react-native';

/**
 * Adds React Native Firebase's native side, as in a build that has Firebase's files. `received`
 * collects every argument that JavaScript hands to Crashlytics, and `errors` the reports in it.
 */
export function linkFirebase({ hasConsent }) {
  const state = { hasConsent, received: [], errors: [], storedCrashes: 0 };
  const receive = async (...values) => void state.received.push(...values);

  async function receiveError(error) {
    state.errors.push(error);
    await receive(error);
  }

  NativeModules.NativeRNFBTurboApp = {
    getConstants: () => ({
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
      FIREBASE_RAW_JSON: '{}',
    }),
    addListener() {},
    removeListeners() {},
  };
  NativeModules.NativeRNFBTurboCrashlytics = {
    getConstants: () => ({
      isCrashlyticsCollectionEnabled: state.hasConsent,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    }),
    setCrashlyticsCollectionEnabled: async (enabled) => void (state.hasConsent = enabled),
    deleteUnsentReports: async () => void (state.storedCrashes = 0),
    logPromise: receive,
    setAttribute: receive,
    recordErrorPromise: receiveError,
    crashWithStackPromise: receiveError,
  };
  return state;
}

export function unlinkFirebase() {
  delete NativeModules.NativeRNFBTurboApp;
  delete NativeModules.NativeRNFBTurboCrashlytics;
}
