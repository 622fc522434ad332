import { isLive, keyOf } from './entries.js';

export function listName(type, catId) {
  return type === 'cat' ? type : `${type}/${catId}`;
}

/**
 * Turns the ledger's changes into what the screens read: a list of cats, a list for each cat and
 * type, and the outbox. A list that a change did not touch stays the same array.
 */
export function createLists() {
  const members = new Map();
  const outbox = new Map();
  let lists = {};

  return (changes) => {
    const touched = new Set();
    const listFor = ({ type, record }) => {
      const name = listName(type, record.catId);
      touched.add(name);
      if (!members.has(name)) members.set(name, new Map());
      return members.get(name);
    };

    for (const { before, after } of changes) {
      if (after?.unsent) outbox.set(keyOf(after), after);
      else if (before) outbox.delete(keyOf(before));
      if (before?.record === after?.record) continue;
      if (isLive(before)) listFor(before).delete(before.record.id);
      if (isLive(after)) listFor(after).set(after.record.id, after.record);
    }

    if (touched.size > 0) lists = { ...lists };
    for (const name of touched) lists[name] = [...members.get(name).values()];
    return { lists, outbox: [...outbox.values()] };
  };
}
