/** Orders codes, ids, days and timestamps the same way in every locale. */
export function compareText(a, b) {
  if (a < b) return -1;
  return a > b ? 1 : 0;
}

/** Records by a day or timestamp field, in the same order on every phone. */
export function oldestFirst(records, field) {
  return [...records].sort((a, b) => compareText(a[field], b[field]) || compareText(a.id, b.id));
}

export function newestFirst(records, field) {
  return oldestFirst(records, field).reverse();
}
