import { UNSURE } from '@forewhisker/schema';

import { BREEDS } from './library.js';

const NEWER = 'Chosen in a newer version';

/** The name of a breed, plant or cleaner, which this version may not know. */
export function nameIn(table, code) {
  return table.get(code)?.name ?? NEWER;
}

export function describeBreed(cat) {
  return nameIn(BREEDS, cat.breedCode);
}

/** A cat's plants or cleaners in one line: "Lilies, Monstera", "None" or "Not sure". */
export function describePicks(table, codes) {
  const names = codes.filter((code) => code !== UNSURE).map((code) => nameIn(table, code));
  if (!codes.includes(UNSURE)) return names.join(', ') || 'None';
  return names.length > 0 ? `${names.join(', ')}, and not sure of others` : 'Not sure';
}
