import AsyncStorage from '@react-native-async-storage/async-storage';

// multiGet looks for repeated keys in quadratic time, so a long list is read in parts.
const KEYS_PER_READ = 250;

// One unreadable value fails a whole multiGet, so halve the list until that value stands alone.
// The halves take turns, because AsyncStorage joins the reads of one tick back into one call.
async function readAroundDamage(keys) {
  try {
    const pairs = await AsyncStorage.multiGet(keys);
    return pairs.map(([key, value]) => [key, value ?? null]);
  } catch {
    if (keys.length === 1) return [[keys[0], null]];
    const half = Math.ceil(keys.length / 2);
    const first = await readAroundDamage(keys.slice(0, half));
    return first.concat(await readAroundDamage(keys.slice(half)));
  }
}

// On a phone, a failed change rejects with a list of errors.
function throwFirst(failure) {
  throw Array.isArray(failure) ? failure[0] : failure;
}

export const storage = {
  keys: () => AsyncStorage.getAllKeys(),

  async read(keys) {
    const pairs = [];
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      pairs.push(...(await readAroundDamage(keys.slice(start, start + KEYS_PER_READ))));
    }
    return pairs;
  },

  async write(pairs) {
    if (pairs.length > 0) await AsyncStorage.multiSet(pairs).catch(throwFirst);
  },

  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys).catch(throwFirst);
  },
};
