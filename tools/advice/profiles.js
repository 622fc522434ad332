import { LIMITS, MIXED_BREED, UNSURE } from '@forewhisker/schema';

import { FACT_VALUES, readFacts } from '../../src/advice/facts.js';
import { byCode } from '../../src/advice/library.js';
import { readSituation } from '../../src/advice/situation.js';
import { shiftDays, shiftMonths } from '../../src/utils/days.js';

// Made-up profiles for trying conditions on. A profile is a cat's fields with `weights` and `checks`.

const TODAY = '2027-03-01';

const USUAL = {
  name: 'Miso',
  sex: 'female',
  neutered: 'yes',
  birthDate: shiftMonths(TODAY, -36),
  breedCode: MIXED_BREED,
  diet: 'mixed',
  waterBowls: 2,
  hasFountain: false,
  living: 'indoor',
  plants: [],
  cleaners: [],
  weights: [{ kg: 4, measuredOn: TODAY }],
  checks: [],
};

export function libraryOf(content) {
  return Object.fromEntries(Object.entries(content).map(([file, table]) => [file, byCode(table)]));
}

export function engineInput(changes) {
  const { weights, checks, ...cat } = { ...USUAL, ...changes };
  return { cat, weights, checks, today: TODAY };
}

export function factsOf(changes, library) {
  return readFacts(readSituation(engineInput(changes), library));
}

function weightHistories() {
  return [0.2, 0.5, 1, 2, 3, 4, 5, 6, 8, 11, 15].flatMap((kg) => {
    const latest = { kg, measuredOn: TODAY };
    const earlier = [0.5, 0.8, 0.88, 0.95, 1, 1.03, 1.08, 1.2, 2].flatMap((ratio) =>
      [3, 10, 60, 200].map((days) => ({ kg: kg * ratio, measuredOn: shiftDays(TODAY, -days) })),
    );
    return [[latest], ...earlier.map((entry) => [entry, latest])];
  });
}

/** The values to try for each field. Ages include those on either side of the given `numbers`. */
export function choicesFor(library, numbers) {
  const ages = [
    2,
    8,
    36,
    144,
    ...numbers.flatMap((number) => [-1, 0, 1].map((step) => Math.round(number) + step)),
  ];
  const picks = (table) => [
    [],
    [UNSURE],
    [...table.keys()],
    ...[...table.keys()].map((code) => [code]),
  ];
  const { lifeStage, ...words } = FACT_VALUES;
  return {
    ...words,
    birthDate: ages
      .filter((months) => months >= 0 && months <= LIMITS.maxAgeYears * 12)
      .map((months) => shiftMonths(TODAY, -months)),
    breedCode: ['from_a_newer_version', ...library.breeds.keys()],
    waterBowls: Array.from({ length: LIMITS.maxWaterBowls + 1 }, (_, count) => count),
    hasFountain: [false, true],
    plants: picks(library.plants),
    cleaners: picks(library.cleaners),
    weights: [[], ...weightHistories()],
    checks: [[], [{ id: 'check', signs: ['male_straining'], createdAt: `${TODAY}T10:00:00.000Z` }]],
  };
}
