import { randomUUID } from 'expo-crypto';
import { AppState, Linking } from 'react-native';

// Owners type things like "+44 (0)20 7946 0000 ext. 2" or "24h line: 555 0100". The number is the
// longest run of digits and punctuation; after a country code, a zero in brackets is not dialled.
function diallable(typed) {
  const runs = typed.normalize('NFKC').match(/(\+ ?)?\d[\d\s()./\u2010-\u2015-]*/g) ?? [];
  const numbers = runs.map((run) =>
    run.replace(/^(\+ ?\d+\)?\s*)\(0\)/, '$1').replace(/[^\d+]/g, ''),
  );
  return numbers.reduce((best, number) => (number.length > best.length ? number : best), '');
}

export const device = {
  now: () => Date.now(),

  newId: () => randomUUID(),

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),

  async dial(phoneNumber) {
    const number = diallable(phoneNumber);
    if (!number) throw new RangeError('There is no phone number to dial.');
    await Linking.openURL(`tel:${number}`);
  },

  async openLink(url) {
    await Linking.openURL(url);
  },
};
