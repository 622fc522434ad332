import { codedError } from './nativeParts.js';

/** expo-secure-store's native side. */
export const keychain = {
  reset() {
    Object.assign(this, { items: new Map(), hasLostItsKey: false });
  },

  expoModules: {
    ExpoSecureStore: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
      async getValueWithKeyAsync(key) {
        if (keychain.hasLostItsKey) throw codedError('ERR_DECRYPT');
        return keychain.items.get(key)?.value ?? null;
      },
      setValueWithKeyAsync: async (value, key, options) =>
        void keychain.items.set(key, { value, ...options }),
      deleteValueWithKeyAsync: async (key) => void keychain.items.delete(key),
    },
  },
};
