import pLimit from 'p-limit';

import { refusal } from '../utils/failures.js';
import { accountPrefix, decode, encode } from './format.js';

/**
 * One account's part of the phone's storage. Writers take turns, and once it is closed they are
 * turned away, so a late reply can neither reach another account nor outlive a sign-out.
 */
export function createShelf(storage, accountId) {
  const prefix = accountPrefix(accountId);
  const turns = pLimit(1);
  let closed = false;

  const keys = async () => (await storage.keys()).filter((key) => key.startsWith(prefix));
  const nameOf = (key) => key.slice(prefix.length);

  return {
    isClosed: () => closed,
    names: async () => (await keys()).map(nameOf),

    /** Every `[name, value]`, grouped by the part of the name before its first slash. */
    async readAll() {
      const kinds = {};
      for (const [key, text] of await storage.read(await keys())) {
        const name = nameOf(key);
        (kinds[name.split('/', 1)[0]] ??= []).push([name, decode(text)]);
      }
      return kinds;
    },

    async write(pairs) {
      try {
        await storage.write(pairs.map(([name, value]) => [prefix + name, encode(value)]));
      } catch (error) {
        throw refusal(
          'This did not save. The phone’s storage may be full: free some space and try again.',
          error,
        );
      }
    },
    remove: (names) => storage.remove(names.map((name) => prefix + name)),

    inTurn(task) {
      return closed ? Promise.reject(refusal('You are no longer signed in.')) : turns(task);
    },

    /** Resolves when the writers already waiting have had their turn. */
    close() {
      closed = true;
      return turns(() => undefined);
    },
  };
}
