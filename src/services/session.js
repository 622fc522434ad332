import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import { discard } from './files.js';

const KEY = 'session';

// A refresh that lands as the phone locks must still be saved, and no backup may carry the tokens.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// iOS keeps the keychain when the app is removed, but not its files. Tokens without this empty
// file belong to an earlier installation, and perhaps to an earlier owner.
const installMark = () => new File(Paths.document, 'signed-in');

async function clear() {
  discard(installMark());
  await SecureStore.deleteItemAsync(KEY, OPTIONS);
}

export const session = {
  async load() {
    try {
      if (!installMark().exists) await clear();
      return JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS));
    } catch {
      // Android's keystore can lose its key. Signing in again mends that; failing to start does not.
      return null;
    }
  },

  async save(value) {
    await SecureStore.setItemAsync(KEY, JSON.stringify(value), OPTIONS);
    if (!installMark().exists) installMark().create();
  },

  clear,
};
