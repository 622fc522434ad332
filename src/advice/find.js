import MiniSearch from 'minisearch';
import { memoize } from '../utils/memoize.js';
import breeds from './content/breeds.json' with { type: 'json' };
import cleaners from './content/cleaners.json' with { type: 'json' };
import plants from './content/plants.json' with { type: 'json' };

const indexOf = memoize((table) => {
  const fields = ['name', 'botanicalName', 'otherNames', 'ingredients'];
  const index = new MiniSearch({ idField: 'code', fields });
  index.addAll(table.items);
  return index;
});

const rowOf = (table, code) => table.items.find((row) => row.code === code);

function search(table, query) {
  return indexOf(table)
    .search(query, { prefix: true, fuzzy: 0.2, combineWith: 'AND' })
    .map(({ id }) => rowOf(table, id));
}

export function preparePlantSearch() {
  indexOf(plants);
}

export function findPlants(query) {
  if (!query.trim()) return plants.commonest.map((code) => rowOf(plants, code));
  return search(plants, query).slice(0, 20);
}

export function findCleaners(query) {
  return query.trim() ? search(cleaners, query) : cleaners.items;
}

export function findBreeds(query) {
  return query.trim() ? search(breeds, query) : breeds.items;
}
