import { counted } from './words.js';

// How each stored choice is put to the owner.

export const SEX_WORDS = { female: 'Female', male: 'Male' };
export const STAGE_WORDS = { kitten: 'Kitten', adult: 'Adult', senior: 'Senior' };
export const DIET_WORDS = {
  dry: 'Dry only',
  wet: 'Wet only',
  mixed: 'Mixed',
  raw: 'Raw',
  homecooked: 'Home-cooked',
};
export const LIVING_WORDS = { indoor: 'Indoor', outdoor: 'Outdoor', both: 'Indoor and outdoor' };
export const CLOSED_WORDS = { done: 'Done', dismissed: 'Not relevant' };

const NEUTERED_WORDS = { yes: 'neutered', no: 'not neutered', unknown: 'not sure if neutered' };

export const NOT_A_VET =
  'Forewhisker does not replace a veterinarian. It helps you notice things early and prepare for visits.';

export function describeSex({ sex, neutered }) {
  return `${SEX_WORDS[sex]}, ${NEUTERED_WORDS[neutered]}`;
}

export function describeWater({ waterBowls, hasFountain }) {
  const bowls = waterBowls === 0 ? 'No bowl' : counted(waterBowls, 'bowl');
  return `${bowls}, ${hasFountain ? 'a' : 'no'} fountain`;
}
