import { randomUUID } from 'expo-crypto';
import { AppState, Linking } from 'react-native';

const IDLE_TIMEOUT_MS = 500;

// After a country code, a zero in brackets is not dialled.
const diallable = (typed) => typed.replace(/^(\(?\+ ?\d+\)?\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');

export const device = {
  now: () => Date.now(),

  newId: () => randomUUID(),

  /** Resolves when no rendering or input is pending, or after IDLE_TIMEOUT_MS at the latest. */
  waitForIdle: () =>
    new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS })),

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),

  dial: (phoneNumber) => Linking.openURL(`tel:${diallable(phoneNumber)}`),

  openLink: (url) => Linking.openURL(url),
};
