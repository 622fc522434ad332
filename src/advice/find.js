// The search behind the pickers. Each `find` gives rows best first, as `{ ...row, matchedName }`:
// `matchedName` is the name that matched, unless the row already shows it.
import { memoize } from '../utils/memoize.js';
import { indexNames } from './search/nameIndex.js';
import { search } from './search/search.js';
import { BREEDS, CLEANERS, PLANTS } from './search/tables.js';

const MAX_PLANTS = 20;

const indexOf = memoize((table) => indexNames(table.entries()));

function find(table, query) {
  return query.trim() === '' ? table.openingRows() : search(indexOf(table), query);
}

/** Builds the plant index ahead of the first keystroke. */
export function preparePlantSearch() {
  indexOf(PLANTS);
}

export function findPlants(query) {
  return find(PLANTS, query).slice(0, MAX_PLANTS);
}

export function findCleaners(query) {
  return find(CLEANERS, query);
}

export function findBreeds(query) {
  return find(BREEDS, query);
}
