import { LIMITS, recordSchemas } from '@forewhisker/schema';

import { refusal } from '../utils/failures.js';
import { entryKey, isLive, keyOf } from './entries.js';

// The ledger's plans for what an owner does on this phone.

const GONE = 'This has been deleted, perhaps on another phone.';

/** Later than the version that it replaces, even if that came from a phone whose clock is ahead. */
function nextStamp(now, previous) {
  const floor = previous ? Date.parse(previous.record.updatedAt) + 1 : now;
  return new Date(Math.max(now, floor)).toISOString();
}

function checkRoom(entries, added) {
  if (added.length === 0) return;
  const live = [...entries.values(), ...added].filter(isLive);
  const isCat = ({ type }) => type === 'cat';
  if (added.some(isCat) && live.filter(isCat).length > LIMITS.cats) {
    throw refusal(`An account holds at most ${LIMITS.cats} cats.`);
  }
  if (live.length > LIMITS.records) {
    throw refusal('This account is full. Delete some old entries to make room.');
  }
}

function edited({ type, id, isNew, fields }, previous, now) {
  if (!isNew && !isLive(previous)) throw refusal(GONE);
  const { data, error } = recordSchemas[type].safeParse({
    ...(isNew ? { createdAt: new Date(now).toISOString() } : previous.record),
    ...fields,
    id,
    updatedAt: nextStamp(now, previous),
  });
  if (error) throw refusal(error.issues[0].message);
  const unsent = previous?.unsent ?? (isNew ? 'create' : 'update');
  return { type, record: { ...previous?.record, ...data }, unsent };
}

/** Adds or changes records. An edit's `fields` are laid over what the record holds by then. */
export function planSave(entries, edits, now) {
  const put = edits.map((edit) => edited(edit, entries.get(entryKey(edit.type, edit.id)), now));
  const added = put.filter((entry) => !entries.has(keyOf(entry)));

  const hasCat = (id) =>
    isLive(entries.get(entryKey('cat', id))) || added.some(({ record }) => record.id === id);
  if (put.some(({ record }) => record.catId && !hasCat(record.catId))) throw refusal(GONE);
  checkRoom(entries, added);
  return { put };
}

/**
 * Erases records, leaving a mark to send. A cat's synced records need none, as the server cascades
 * too. An unsent one does: the server may know it under another cat.
 */
export function planDelete(entries, type, ids, now) {
  const named = ids.map((id) => entries.get(entryKey(type, id))).filter(isLive);
  const children =
    type === 'cat' ? [...entries.values()].filter(({ record }) => ids.includes(record.catId)) : [];
  const put = [...named, ...children.filter(({ unsent }) => unsent)].map((entry) => ({
    type: entry.type,
    record: { id: entry.record.id, updatedAt: nextStamp(now, entry) },
    unsent: 'delete',
  }));
  return { put, drop: children.filter(({ unsent }) => !unsent) };
}
