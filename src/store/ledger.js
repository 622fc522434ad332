import { checkEntry, keyOf } from './entries.js';

/**
 * An account's entries, and the one path by which they change. `stored` is what the shelf held;
 * `onChange` hears each batch of `{ before, after }` once it is safely written.
 */
export function createLedger(shelf, stored, onChange) {
  const entries = new Map();
  const unreadable = new Set();
  const written = new Set();

  for (const [name, value] of stored) {
    const entry = checkEntry(value);
    (entry ? written : unreadable).add(name);
    if (!entry) continue;
    const twin = entries.get(keyOf(entry));
    if (!twin || twin.record.updatedAt < entry.record.updatedAt) entries.set(keyOf(entry), entry);
  }

  // An unreadable value is left as it is, and the server's copy is kept beside it.
  const namesFor = (entry) => [`record/${keyOf(entry)}`, `record/${keyOf(entry)}/restored`];
  const writtenNames = (entry) => namesFor(entry).filter((name) => written.has(name));
  function nameToWrite(entry) {
    const [usual, beside] = namesFor(entry);
    return unreadable.has(usual) ? beside : usual;
  }

  async function write(put) {
    const pairs = put.map((entry) => [nameToWrite(entry), entry]);
    const added = pairs.map(([name]) => name).filter((name) => !written.has(name));
    try {
      await shelf.write(pairs);
    } catch (error) {
      // A batch is not atomic, and half of a failed save must not turn up after a restart.
      await shelf.remove(added);
      throw error;
    }
    for (const name of added) written.add(name);
  }

  function remember(put, drop) {
    const changes = [
      ...put.map((after) => ({ before: entries.get(keyOf(after)), after })),
      ...drop.map((before) => ({ before })),
    ];
    for (const entry of put) entries.set(keyOf(entry), entry);
    for (const entry of drop) entries.delete(keyOf(entry));
    onChange(changes);
  }

  return {
    entries,
    writtenNames,

    /** How many stored records cannot be read and have no readable copy. */
    countLost: () =>
      [...unreadable].filter((name) => !entries.has(name.split('/').slice(1, 3).join('/'))).length,

    /** Runs `plan(entries)` in turn, and carries out the `{ put, drop }` that it returns. */
    commit: (plan) =>
      shelf.inTurn(async () => {
        const { put = [], drop = [] } = plan(entries);
        if (put.length + drop.length === 0) return put;
        await write(put);
        const dropped = drop.flatMap(writtenNames);
        await shelf.remove(dropped);
        for (const name of dropped) written.delete(name);
        remember(put, drop);
        return put;
      }),
  };
}
