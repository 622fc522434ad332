import { memoize } from './memoize.js';

const KG_PER = { kg: 1, lb: 0.45359237, g: 0.001, oz: 0.45359237 / 16 };

// Kilograms show every stored gram. Two decimals of a pound hide the rounding to the gram, so
// 10 lb reads back as 10 lb.
const FORMATS = {
  kg: memoize(
    (locale) =>
      new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 3 }),
  ),
  lb: memoize((locale) => new Intl.NumberFormat(locale, { maximumFractionDigits: 2 })),
};

export const WEIGHT_UNITS = Object.keys(FORMATS);

export function toGrams(kg) {
  return Math.round(kg * 1000);
}

/** An amount in kg, lb, g or oz, as kilograms to the gram. */
export function toKg(amount, unit) {
  return toGrams(amount * KG_PER[unit]) / 1000;
}

export function fromKg(kg, unit) {
  return kg / KG_PER[unit];
}

/** "4.6", or "4,6". With no locale, the phone's own. */
export function formatAmount(kg, unit, locale) {
  return FORMATS[unit](locale).format(fromKg(kg, unit));
}

/** "4.6 kg". */
export function formatWeight(kg, unit, locale) {
  return `${formatAmount(kg, unit, locale)} ${unit}`;
}

export function describeRange([lowest, highest], unit) {
  return `Ideal range, a rough guide: ${formatAmount(lowest, unit)} to ${formatWeight(highest, unit)}`;
}
