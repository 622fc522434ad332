import { photoKeysOf } from '@forewhisker/schema';
import { shallow } from 'zustand/vanilla/shallow';

import { buildReport } from '../advice/buildReport.js';
import { oldestFirst } from '../utils/sorting.js';
import { listName } from './lists.js';

const NONE = Object.freeze([]);

const listOf = ({ lists }, type, catId) => lists[listName(type, catId)] ?? NONE;

/**
 * The records of a type, in no particular order: one cat's, or with no `catId` the account's. A
 * record that has arrived ahead of its cat is left out until then.
 */
export function selectRecords(state, type, catId) {
  if (type === 'cat' || catId) return listOf(state, type, catId);
  return listOf(state, 'cat').flatMap((cat) => listOf(state, type, cat.id));
}

export function selectRecord(state, type, id, catId) {
  return selectRecords(state, type, catId).find((record) => record.id === id);
}

/** How many changes and photos the server does not have yet. */
export function selectWaitingCount(state) {
  if (Object.keys(state.uploads).length === 0) return state.outbox.length;
  const photos = [...selectRecords(state, 'cat'), ...selectRecords(state, 'visit')]
    .flatMap(photoKeysOf)
    .filter((key) => state.uploads[key]);
  return state.outbox.length + photos.length;
}

const reports = new WeakMap();

/** A cat's report. The engine runs again only when one of its inputs has changed. */
export function selectReport(state, cat) {
  const input = {
    cat,
    weights: selectRecords(state, 'weight', cat.id),
    closed: selectRecords(state, 'recommendation', cat.id),
    checks: selectRecords(state, 'urgentCheck', cat.id),
    today: state.today,
    unit: state.preferences.weightUnit,
  };
  if (!shallow(reports.get(cat)?.input, input)) {
    reports.set(cat, { input, report: buildReport(input) });
  }
  return reports.get(cat).report;
}

/** The cats in the order added, but with any that must see a vet today at the top. */
export function selectCatsByUrgency(state) {
  const isUrgent = (cat) =>
    listOf(state, 'urgentCheck', cat.id).length > 0 &&
    selectReport(state, cat).open.some(({ urgent }) => urgent);
  const cats = oldestFirst(listOf(state, 'cat'), 'createdAt');
  const urgentCats = cats.filter(isUrgent);
  return [...urgentCats, ...cats.filter((cat) => !urgentCats.includes(cat))];
}
