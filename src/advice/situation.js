import { lifeStageOn } from './lifeStage.js';
import { weightTrend } from './weightTrend.js';

const DEFAULT_CEILING_KG = 6;

function knownRows(codes, table) {
  return [...new Set(codes)].sort().flatMap((code) => table.get(code) ?? []);
}

/** A cat's records, looked up in the library once for the facts, the wording and the covers. */
export function readSituation({ cat, weights, checks, today, unit, locale }, library) {
  const breed = library.breeds.get(cat.breedCode);
  return {
    cat,
    checks,
    today,
    unit,
    locale,
    breed,
    ceilingKg: breed?.ceilingKg ?? DEFAULT_CEILING_KG,
    lifeStage: lifeStageOn(cat.birthDate, today),
    plants: knownRows(cat.plants, library.plants),
    cleaners: knownRows(cat.cleaners, library.cleaners),
    trend: weightTrend(weights, today),
  };
}
