import { checkEntry, keyOf } from './entries.js';

// The ledger's plans for what the server says. It sends a deletion for each of a deleted cat's
// records, so nothing cascades here.

const heldOf = (entries, changes) => changes.flatMap((change) => entries.get(keyOf(change)) ?? []);

function settled(sent, { status, record, reason }) {
  if (status === 'refused') return { ...sent, refusal: reason };
  const winner = status === 'superseded' && checkEntry({ type: sent.type, record });
  return winner || { type: sent.type, record: sent.record };
}

/** A push's results, one for each entry sent. An entry edited since then stays unsent. */
export function planResults(entries, sent, results) {
  const put = [];
  const deleted = [];
  sent.forEach((entry, index) => {
    const result = results[index];
    if (result.op === 'delete') deleted.push(entry);
    else if (entries.get(keyOf(entry)) === entry) put.push(settled(entry, result));
  });
  return { put, drop: heldOf(entries, deleted) };
}

/** Sorts a pulled page into readable entries and deletions, and says whether that was all of it. */
export function readPage(changes) {
  const deleted = changes.filter(({ op }) => op === 'delete');
  const arrived = changes
    .filter(({ op }) => op !== 'delete')
    .flatMap(({ type, record }) => checkEntry({ type, record }) ?? []);
  return { arrived, deleted, isWhole: arrived.length + deleted.length === changes.length };
}

/** A pulled page. Only a deletion replaces something that is still unsent. */
export function planPage(entries, { arrived, deleted }) {
  const put = arrived.filter((entry) => {
    const held = entries.get(keyOf(entry));
    return !held || (!held.unsent && held.record.updatedAt !== entry.record.updatedAt);
  });
  return { put, drop: heldOf(entries, deleted) };
}
