import { LIMITS } from '@forewhisker/schema';

import { daysBetween, monthsBetween, shiftDays, shiftMonths } from './days.js';
import { readAmounts } from './typedText.js';

export const AGE_UNITS = ['weeks', 'months', 'years'];
export const AGE_RANGE = `Enter an age from 0 to ${LIMITS.maxAgeYears} years.`;

const UNIT_WORDS = {
  weeks: /^(w|wks?|weeks?)$/,
  months: /^(m|mos?|mths?|months?)$/,
  years: /^(y|yrs?|years?)$/,
};
const PER_YEAR = { weeks: 52.18, months: 12, years: 1 };

/** A typed age, such as "9" weeks or "1,5" years, as a birth date. A unit in the text wins. */
export function parseAge(text, fieldUnit, today, locale) {
  const [age, ...more] = readAmounts(text, locale);
  const unit = age?.word ? AGE_UNITS.find((name) => UNIT_WORDS[name].test(age.word)) : fieldUnit;
  if (!age || !unit || more.length > 0) return { error: 'Enter the age as one number, such as 3.' };
  if (age.amount / PER_YEAR[unit] > LIMITS.maxAgeYears) return { error: AGE_RANGE };

  if (unit === 'weeks') return { value: shiftDays(today, -Math.round(age.amount * 7)) };
  const months = unit === 'years' ? Math.round(age.amount * 12) : age.amount;
  return {
    value: shiftDays(shiftMonths(today, -Math.floor(months)), -Math.round((months % 1) * 30)),
  };
}

/** A birth date as the amount and unit that an owner would give for it today. */
export function ageParts(birthDate, today) {
  const months = monthsBetween(birthDate, today);
  if (months >= 24) return { amount: Math.floor(months / 12), unit: 'years' };
  if (months >= 4) return { amount: months, unit: 'months' };
  return { amount: Math.max(0, Math.floor(daysBetween(birthDate, today) / 7)), unit: 'weeks' };
}
