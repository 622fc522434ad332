import { BREEDS } from './library.js';

/** A rough `[lowest, highest]` in kg for a grown cat of this breed and sex. A kitten has none. */
export function idealRange(cat, lifeStage) {
  return lifeStage === 'kitten' ? undefined : BREEDS.get(cat.breedCode)?.idealKg[cat.sex];
}
