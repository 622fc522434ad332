import { formatDay } from '../utils/dateFormats.js';
import { parseDay } from '../utils/parseDay.js';
import { parseWeight } from '../utils/parseWeight.js';
import { formatAmount } from '../utils/weightUnits.js';
import { gather } from './reading.js';

/** `weight` is null until typed in, so an untouched `savedKg` never drifts through a conversion. */
export function weightValues({ kg, measuredOn }, unit) {
  return { weight: kg ? null : '', savedKg: kg, unit, measuredOn };
}

export function weightText({ weight, savedKg, unit }) {
  return weight ?? formatAmount(savedKg, unit);
}

function readKg(values) {
  const { savedKg, unit } = values;
  const { value, error } = parseWeight(weightText(values), unit);
  const isUnchanged =
    values.weight === null ||
    (savedKg && formatAmount(value, unit) === formatAmount(savedKg, unit));
  return isUnchanged ? { value: savedKg } : { value, error };
}

function readDay(text, birthDate, today) {
  const { value, error } = parseDay(text, today);
  if (value > today) {
    return {
      error:
        'That day has not come yet. To record a change over time, give the earlier entry an earlier date.',
    };
  }
  if (value < birthDate)
    return { error: `That is before the birth date, ${formatDay(birthDate)}.` };
  return { value, error };
}

export function readWeight(values, birthDate, today) {
  return gather({
    weight: { ...readKg(values), as: 'kg' },
    measuredOn: readDay(values.measuredOn, birthDate, today),
  });
}
