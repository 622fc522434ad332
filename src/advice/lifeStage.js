import { monthsBetween } from '../utils/days.js';

export const LIFE_STAGES = ['kitten', 'adult', 'senior'];

const ADULT_FROM_MONTHS = 12;
const SENIOR_FROM_MONTHS = 11 * 12;

export function lifeStageOn(birthDate, today) {
  const months = monthsBetween(birthDate, today);
  if (months < ADULT_FROM_MONTHS) return 'kitten';
  return months < SENIOR_FROM_MONTHS ? 'adult' : 'senior';
}
