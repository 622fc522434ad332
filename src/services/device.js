import { randomUUID } from 'expo-crypto';
import { AppState, Linking } from 'react-native';

const IDLE_TIMEOUT_MS = 500;

// A "(0)" after the country code is a trunk prefix, which is not dialled. The pattern is not
// anchored, because a pasted number can start with an invisible text-direction character.
const normalisePhoneNumber = (phoneNumber) =>
  phoneNumber.replace(/(\+ ?\d+\)?\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');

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

  dial: (phoneNumber) => Linking.openURL(`tel:${normalisePhoneNumber(phoneNumber)}`),

  openLink: (url) => Linking.openURL(url),
};
