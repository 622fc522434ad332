import { findBreeds, findCleaners, findPlants } from '../../src/advice/find.js';
import { InputError } from './InputError.js';

const withVerdict = ({ code, name, adviceCode }) => ({ code, name, toxic: adviceCode !== null });

const PICKERS = new Map([
  ['plants', (query) => findPlants(query).map(withVerdict)],
  ['cleaners', (query) => findCleaners(query).map(withVerdict)],
  ['breeds', (query) => findBreeds(query).map(({ code, name }) => ({ code, name }))],
]);

const VERDICTS = { true: ': toxic to cats', false: ': not known toxic' };

function describe({ query, matches }) {
  const rows = matches.map(
    ({ code, name, toxic }) => `  ${name} (${code})${VERDICTS[toxic] ?? ''}`,
  );
  return `${query}\n${rows.join('\n') || '  No match'}`;
}

export function find([table = '', ...queries]) {
  const picker = PICKERS.get(table.toLowerCase());
  if (!picker || queries.length === 0)
    throw new InputError('Give a table and a name: find plants|breeds|cleaners NAME...');
  const data = queries.map((query) => ({ query, matches: picker(query) }));
  return { data, text: () => data.map(describe).join('\n\n') };
}
