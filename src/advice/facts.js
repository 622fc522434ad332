import { DIETS, LIVING, NEUTERED, SEXES, UNSURE } from '@forewhisker/schema';

import { monthsBetween } from '../utils/days.js';
import { toGrams } from '../utils/weightUnits.js';
import { LIFE_STAGES } from './lifeStage.js';

export const OPERATORS = ['and', 'or', '!', '===', '!==', '<', '<=', '>', '>=', 'in', 'var'];

/** The values that each fact holding one word can take. */
export const FACT_VALUES = {
  lifeStage: LIFE_STAGES,
  sex: SEXES,
  neutered: NEUTERED,
  diet: DIETS,
  living: LIVING,
};

/**
 * The closed table of facts that a condition may use. None is ever missing: JsonLogic would read
 * a missing number as less than any other.
 */
export function readFacts(situation) {
  const { cat, breed, trend, today } = situation;
  return {
    lifeStage: situation.lifeStage,
    ageMonths: monthsBetween(cat.birthDate, today),
    sex: cat.sex,
    neutered: cat.neutered,
    diet: cat.diet,
    living: cat.living,
    waterBowls: cat.waterBowls,
    hasFountain: cat.hasFountain,
    waterSources: cat.waterBowls + (cat.hasFountain ? 1 : 0),

    breedCode: cat.breedCode,
    breedRisks: breed?.adviceCodes ?? [],
    breedHasCeiling: Boolean(breed?.ceilingKg),
    plantRisks: situation.plants.map((plant) => plant.adviceCode),
    gravePlantRisks: situation.plants
      .filter((plant) => plant.danger === 'life-threatening')
      .map((plant) => plant.adviceCode),
    plantsUnsure: cat.plants.includes(UNSURE),
    cleaners: cat.cleaners,
    cleanerRisks: situation.cleaners.map((cleaner) => cleaner.adviceCode),

    latestGrams: toGrams(trend.latest?.kg ?? 0),
    ceilingGrams: toGrams(situation.ceilingKg),
    gainPercent: trend.gain.percent,
    lossPercent: -trend.loss.percent,
    lossGrams: -trend.loss.grams,
    growthGrams: trend.growth.grams,
    growthDays: trend.growth.days,

    urgentCheckCount: situation.checks.length,
  };
}
