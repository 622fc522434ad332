import { daysBetween } from '../utils/days.js';
import { lifeStageOn } from './lifeStage.js';
import { compareEntries } from './weightTrend.js';

const USUAL_RATIO = 1.35;
// A kitten adds about 15 g a day, and a large one twice that.
const KITTEN_KG_A_DAY = 0.03;

function isFar(cat, earlier, later) {
  const isGrowing = lifeStageOn(cat.birthDate, earlier.measuredOn) === 'kitten';
  const days = Math.min(daysBetween(earlier.measuredOn, later.measuredOn), 180);
  const growth = isGrowing ? days * KITTEN_KG_A_DAY : 0;
  return later.kg > earlier.kg * USUAL_RATIO + growth || later.kg < earlier.kg / USUAL_RATIO;
}

/**
 * The neighbouring entry that makes this one look like a slip, such as a moved decimal point or
 * pounds typed as kilograms. Undefined when it fits either neighbour, or has none.
 */
export function contradictingEntry(cat, entry, others) {
  const sorted = [...others].sort(compareEntries);
  const before = sorted.findLast(({ measuredOn }) => measuredOn <= entry.measuredOn);
  const after = sorted.find(({ measuredOn }) => measuredOn > entry.measuredOn);
  const fits = (before && !isFar(cat, before, entry)) || (after && !isFar(cat, entry, after));
  return fits ? undefined : (before ?? after);
}
