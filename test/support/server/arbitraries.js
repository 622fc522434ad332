import * as schema from '@forewhisker/schema';
import * as fc from 'fast-check';

const { LIMITS } = schema;

const AWKWARD = ["'", '"', '\\', '$1', '$$', ':id', '?', '%', '{a,b}', 'NULL', '\n', 'ミケ', '🐈‍⬛'];

const text = (maxLength) =>
  fc
    .oneof(
      fc.string({ unit: 'grapheme', maxLength }),
      fc.string({ unit: 'binary', maxLength }),
      fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength: 6 }),
    )
    .filter((value) => schema.fields.text(maxLength).safeParse(value).data?.length > 0);

const timestamp = fc
  .date({ min: new Date('1900-01-01Z'), max: new Date('2999-12-31Z'), noInvalidDate: true })
  .map((date) => date.toISOString());
const day = timestamp.map((value) => value.slice(0, 10));
const code = fc.oneof(fc.stringMatching(/^[\w.:-]{1,80}$/), fc.constant('NULL'));
const codes = fc.array(code);
const oneOf = (values) => fc.constantFrom(...values);

const FIELDS = {
  cat: {
    name: text(LIMITS.catName),
    sex: oneOf(schema.SEXES),
    neutered: oneOf(schema.NEUTERED),
    birthDate: day,
    birthDateEstimated: fc.boolean(),
    breedCode: code,
    diet: oneOf(schema.DIETS),
    waterBowls: fc.nat(LIMITS.maxWaterBowls),
    hasFountain: fc.boolean(),
    living: oneOf(schema.LIVING),
    plants: codes,
    cleaners: codes,
    photoKey: fc.option(fc.uuid()),
    vetPhone: fc.option(fc.stringMatching(/^\+?\d{3} \d{4,8}$/)),
    createdAt: timestamp,
  },
  weight: {
    kg: fc.double({ min: LIMITS.minKg, max: LIMITS.maxKg, noNaN: true }),
    measuredOn: day,
    createdAt: fc.option(timestamp),
  },
  recommendation: {
    adviceCode: code,
    state: oneOf(schema.CLOSED_STATES),
    score: fc.nat(1000),
    urgent: fc.boolean(),
    covers: codes,
    createdAt: timestamp,
    closedAt: timestamp,
  },
  visit: {
    date: day,
    clinicName: fc.oneof(text(LIMITS.text), fc.constant('')),
    reason: text(LIMITS.text),
    notes: text(LIMITS.notes),
    photoKeys: fc.array(fc.uuid(), { maxLength: LIMITS.visitPhotos }),
  },
  reminder: {
    title: text(LIMITS.text),
    dueAt: timestamp,
    repeat: oneOf(schema.REPEATS),
    every: fc.integer({ min: 1, max: LIMITS.maxRepeatEvery }),
    adviceCode: fc.option(code),
  },
  urgentCheck: { signs: fc.array(code, { minLength: 1 }), createdAt: timestamp },
};

/** For each record type, any valid values for all of its fields but the ids. */
export const anyFieldsByType = fc.record(
  Object.fromEntries(
    schema.RECORD_TYPES.map((type) => [type, fc.record({ ...FIELDS[type], updatedAt: timestamp })]),
  ),
);
