import { LIMITS, MIXED_BREED } from '@forewhisker/schema';

import { monthsBetween } from '../utils/days.js';
import { AGE_RANGE, ageParts, parseAge } from '../utils/parseAge.js';
import { parseDay } from '../utils/parseDay.js';
import { checkFields, gather } from './reading.js';
import { readWeight, weightValues } from './weightValues.js';

/** A new cat starts from the household of a `housemate`, if it has one. Null is "not answered". */
export function newCatValues(housemate, unit, today) {
  return {
    step: 0,
    name: '',
    sex: null,
    neutered: null,
    birthDateEstimated: true,
    birthDate: '',
    age: '',
    ageUnit: 'years',
    breedCode: MIXED_BREED,
    ...weightValues({ measuredOn: today }, unit),
    diet: null,
    waterBowls: housemate?.waterBowls ?? 1,
    hasFountain: housemate?.hasFountain ?? null,
    living: null,
    plants: housemate?.plants ?? null,
    cleaners: housemate?.cleaners ?? null,
    shared: [],
  };
}

export function savedCatValues(cat, latestWeight, unit, today) {
  const age = ageParts(cat.birthDate, today);
  return {
    ...cat,
    savedBirthDate: cat.birthDate,
    age: String(age.amount),
    ageUnit: age.unit,
    ...weightValues({ kg: latestWeight?.kg, measuredOn: today }, unit),
    vetPhone: cat.vetPhone ?? '',
    shared: [],
  };
}

function readAge({ age, ageUnit }, start, today) {
  // An estimate becomes a birth date once. Saving it again must not make the cat younger.
  const isUnchanged = start.savedBirthDate && age === start.age && ageUnit === start.ageUnit;
  return isUnchanged ? { value: start.savedBirthDate } : parseAge(age, ageUnit, today);
}

function readBirthDate({ birthDate }, start, today) {
  const { value, error } = parseDay(birthDate, today);
  if (error || value === start.savedBirthDate) return { value, error };
  if (value > today) return { error: 'That day has not come yet.' };
  return monthsBetween(value, today) >= (LIMITS.maxAgeYears + 1) * 12
    ? { error: AGE_RANGE }
    : { value };
}

const readBirth = (values, ...rest) =>
  (values.birthDateEstimated ? readAge : readBirthDate)(values, ...rest);

const plain =
  (...names) =>
  (values) =>
    gather(checkFields('cat', values, names));

const picks = (value, what) =>
  value ? { value } : { error: `Tick any ${what}, or choose None or Not sure.` };

/** For each step, `(values, start, today)` gives `{ fields, errors }`. */
export const STEP_READERS = {
  basics: (values, start, today) =>
    gather({
      ...checkFields('cat', values, ['name', 'sex', 'neutered', 'birthDateEstimated']),
      [values.birthDateEstimated ? 'age' : 'birthDate']: {
        ...readBirth(values, start, today),
        as: 'birthDate',
      },
    }),
  breed: plain('breedCode'),
  weight: (values, start, today) =>
    readWeight(values, readBirth(values, start, today).value, today),
  diet: plain('diet'),
  water: plain('waterBowls', 'hasFountain'),
  living: plain('living'),
  plants: ({ plants }) => gather({ plants: picks(plants, 'plants') }),
  cleaners: ({ cleaners }) => gather({ cleaners: picks(cleaners, 'products') }),
  vet: ({ vetPhone }) => plain('vetPhone')({ vetPhone: vetPhone.trim() || null }),
};

/** The edits that save a cat: its `fields`, any new weight, and the lists `shared` with `others`. */
export function catEdits({
  id,
  isNew,
  fields: { kg, measuredOn, ...fields },
  addsWeight,
  shared,
  others,
}) {
  const household = Object.fromEntries(shared.map((name) => [name, fields[name]]));
  return [
    { type: 'cat', id, isNew, fields },
    { type: 'weight', fields: addsWeight ? { catId: id, kg, measuredOn } : {} },
    ...others.map((other) => ({ type: 'cat', id: other.id, fields: household })),
  ].filter((edit) => Object.keys(edit.fields).length > 0);
}
