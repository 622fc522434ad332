import { AppState, DeviceEventEmitter, Linking } from 'react-native';

import { createEvents } from './nativeParts.js';

const appEvents = createEvents();
let network;

/** The network, the app's place in the foreground, and what the app opens outside itself. */
export const system = {
  reset() {
    this.opened = [];
    this.setConnected(true);
    appEvents.clear();
    AppState.addEventListener.mockImplementation(appEvents.addListener);
    Linking.openURL.mockImplementation(async (url) => void this.opened.push(url));
    Linking.openSettings.mockImplementation(async () => void this.opened.push('settings'));
  },

  /** True, false, or null while the phone does not know. */
  setConnected(isConnected) {
    network = { type: { true: 'wifi', false: 'none' }[isConnected] ?? 'unknown', isConnected };
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', network);
  },

  setAppState: (state) => appEvents.emit('change', state),

  nativeModules: {
    RNCNetInfo: {
      configure() {},
      addListener() {},
      removeListeners() {},
      getCurrentState: async () => network,
    },
  },
};
