import jsonLogic from 'json-logic-js';

import { describeAge } from '../utils/age.js';
import { memoize } from '../utils/memoize.js';
import { formatAmount, formatWeight } from '../utils/weightUnits.js';
import { counted, listed } from '../utils/words.js';

const weight = (kg, { unit, locale }) => formatWeight(kg, unit, locale);

/** "60 days", "6 months". */
function describeSpan(days) {
  return days <= 90 ? counted(days, 'day') : counted(Math.round(days / 30.44), 'month');
}

/** "from 4.0 to 4.6 kg in 60 days". */
export function describeChange({ from, to, days }, style) {
  const start = formatAmount(from.kg, style.unit, style.locale);
  return `from ${start} to ${weight(to.kg, style)} in ${describeSpan(days)}`;
}

export function describePercent({ percent }) {
  const whole = Math.round(Math.abs(percent));
  return whole === 0 ? 'under 1%' : `${whole}%`;
}

const named = (rows, covers) =>
  listed(rows.filter((row) => covers.includes(row.code)).map((row) => row.inSentence));

const midSentence = (label) => label[0].toLowerCase() + label.slice(1);

/** The closed table of `{placeholders}` that an action, a reason or a mechanism may use. */
export const PLACEHOLDERS = {
  name: ({ cat }) => cat.name,
  they: ({ cat }) => (cat.sex === 'male' ? 'he' : 'she'),
  them: ({ cat }) => (cat.sex === 'male' ? 'him' : 'her'),
  their: ({ cat }) => (cat.sex === 'male' ? 'his' : 'her'),
  age: ({ cat, today }) => describeAge(cat, today),
  breed: ({ breed }) => breed.inSentence,
  bowls: ({ cat }) => (cat.waterBowls === 1 ? 'one water bowl' : `${cat.waterBowls} water bowls`),
  plants: ({ plants }, { covers }) => named(plants, covers),
  cleaners: ({ cleaners }, { covers }) => named(cleaners, covers),
  signs: (_situation, { signs }) => signs.map((sign) => midSentence(sign.label)).join('; '),
  weight: (situation) => weight(situation.trend.latest.kg, situation),
  ceiling: (situation) => weight(situation.ceilingKg, situation),
  gain: (situation) => describeChange(situation.trend.gain, situation),
  gainPercent: ({ trend }) => describePercent(trend.gain),
  loss: (situation) => describeChange(situation.trend.loss, situation),
  lossPercent: ({ trend }) => describePercent(trend.loss),
  growth: (situation) => describeChange(situation.trend.growth, situation),
  growthDays: ({ trend }) => describeSpan(trend.growth.days),
};

export const PLACEHOLDER = /\{(\w+)\}/g;

// Splitting on a capture group puts literal text at even indexes and placeholder names at odd ones.
const splitTemplate = memoize((template) => template.split(PLACEHOLDER));

/**
 * Interpolates `wording`: a template, or a list of `{ when, text }` whose first match is used.
 * Inserted values are not scanned again, so braces in a cat's name are preserved.
 */
export function fillText(wording, facts, situation, subject) {
  const template = Array.isArray(wording)
    ? wording.find(({ when = true }) => jsonLogic.apply(when, facts)).text
    : wording;
  return splitTemplate(template).reduce(
    (text, part, index) => text + (index % 2 === 0 ? part : PLACEHOLDERS[part](situation, subject)),
  );
}
