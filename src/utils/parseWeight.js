import { LIMITS } from '@forewhisker/schema';

import { readAmounts } from './typedText.js';
import { formatAmount, fromKg, toGrams, toKg } from './weightUnits.js';

const UNIT_WORDS = {
  kg: /^(kgs?|kilos?|kilogram(me)?s?)$/,
  lb: /^(lbs?|pounds?)$/,
  g: /^(gr?|gram(me)?s?)$/,
  oz: /^(oz|ounces?)$/,
};
const SMALLER_UNIT = { kg: 'g', lb: 'oz' };
const EXAMPLE_KG = { kg: 4.2, lb: toKg(9.5, 'lb') };

// Rounded inwards, so that both ends of the range in the message are accepted.
function describeLimits(unit, locale) {
  const lowest = Math.ceil(fromKg(LIMITS.minKg, unit) * 100) / 100;
  const highest = Math.floor(fromKg(LIMITS.maxKg, unit));
  return `${lowest.toLocaleString(locale)} to ${highest.toLocaleString(locale)} ${unit}`;
}

const isInRange = (kg) => kg >= LIMITS.minKg && kg <= LIMITS.maxKg;
const unitNamed = (word) => Object.keys(UNIT_WORDS).find((unit) => UNIT_WORDS[unit].test(word));

function totalKg([first, second, ...more], fieldUnit) {
  const unit = first?.word ? unitNamed(first.word) : fieldUnit;
  if (!first || !unit || more.length > 0) return undefined;
  if (!second) return toKg(first.amount, unit);

  const smaller = SMALLER_UNIT[unit];
  if (!first.word || !smaller || unitNamed(second.word) !== smaller) return undefined;
  return toGrams(toKg(first.amount, unit) + toKg(second.amount, smaller)) / 1000;
}

/**
 * A typed weight in kg to the gram. A unit in the text wins over the field's. When a refused
 * figure would make sense in grams, `suggestion` holds that reading in kg.
 */
export function parseWeight(text, unit, locale) {
  const amounts = readAmounts(text, locale);
  const kg = totalKg(amounts, unit);
  if (kg === undefined) {
    const example = formatAmount(EXAMPLE_KG[unit], unit, locale);
    return { error: `Enter the weight as one number, such as ${example}.` };
  }
  if (isInRange(kg)) return { value: kg };

  const asGrams = toKg(amounts[0].amount, 'g');
  return {
    error: `Enter a weight from ${describeLimits(unit, locale)}.`,
    suggestion: isInRange(asGrams) ? asGrams : undefined,
  };
}
