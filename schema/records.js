import { z } from 'zod/v3';

import { choice, code, codes, day, id, orNull, text, timestamp } from './fields.js';
import { LIMITS } from './limits.js';

export const SEXES = ['female', 'male'];
export const NEUTERED = ['yes', 'no', 'unknown'];
export const DIETS = ['dry', 'wet', 'mixed', 'raw', 'homecooked'];
export const LIVING = ['indoor', 'outdoor', 'both'];
export const REPEATS = ['none', 'weekly', 'monthly', 'yearly'];
export const CLOSED_STATES = ['done', 'dismissed'];

/** In `plants` or `cleaners`: the owner does not know what is in the home. */
export const UNSURE = 'unsure';
export const MIXED_BREED = 'mixed';

const wholeNumber = (min, max) => {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.number({ message }).int(message).min(min, message).max(max, message);
};

const WEIGHT_RANGE = `Enter a weight from ${LIMITS.minKg} to ${LIMITS.maxKg} kg.`;
const kg = z
  .number({ message: WEIGHT_RANGE })
  .min(LIMITS.minKg, WEIGHT_RANGE)
  .max(LIMITS.maxKg, WEIGHT_RANGE)
  .transform((value) => Math.round(value * 1000) / 1000);

const phoneNumber = text(LIMITS.text).refine(
  (value) => /^\+?\d{3,20}$/.test(value.replace(/[\s()./\u2010-\u2015\u202a-\u202e-]/g, '')),
  'Enter one phone number in digits, such as 020 7946 0123.',
);

/** What every record has, and all that a delete needs. */
export const recordStub = z.object({ id, updatedAt: timestamp });
const catChild = recordStub.extend({ catId: id });

export const recordSchemas = {
  cat: recordStub.extend({
    ownerId: orNull(z.string().max(LIMITS.text)),
    name: text(LIMITS.catName, { missing: 'Enter your cat’s name.' }),
    sex: choice(SEXES, 'Choose female or male.'),
    neutered: choice(NEUTERED, 'Choose yes, no or not sure.'),
    birthDate: day,
    birthDateEstimated: z.boolean().default(false),
    breedCode: code,
    diet: choice(DIETS, 'Choose the closest diet.'),
    waterBowls: wholeNumber(0, LIMITS.maxWaterBowls),
    hasFountain: z.boolean({ message: 'Choose yes or no.' }),
    living: choice(LIVING, 'Choose indoor, outdoor or both.'),
    plants: codes,
    cleaners: codes,
    photoKey: orNull(id),
    vetPhone: orNull(phoneNumber),
    createdAt: timestamp,
  }),

  weight: catChild.extend({ kg, measuredOn: day, createdAt: orNull(timestamp) }),

  // Open and queued recommendations are derived on each phone; only closed ones are records.
  recommendation: catChild.extend({
    adviceCode: code,
    state: choice(CLOSED_STATES, 'Only done and dismissed recommendations are stored.'),
    score: wholeNumber(0, 1000),
    urgent: z.boolean(),
    covers: codes.default([]),
    createdAt: timestamp,
    closedAt: timestamp,
  }),

  visit: catChild.extend({
    date: day,
    clinicName: text(LIMITS.text),
    reason: text(LIMITS.text, { missing: 'Enter the reason for the visit.' }),
    notes: text(LIMITS.notes),
    photoKeys: z
      .array(id)
      .max(LIMITS.visitPhotos, `A visit holds at most ${LIMITS.visitPhotos} photos.`),
  }),

  // `dueAt` is the first occurrence. A notification's id belongs to one phone and is no field here.
  reminder: catChild.extend({
    title: text(LIMITS.text, { missing: 'Enter what to be reminded of.' }),
    dueAt: timestamp,
    repeat: choice(REPEATS, 'Choose how often it repeats.'),
    every: wholeNumber(1, LIMITS.maxRepeatEvery).default(1),
    adviceCode: orNull(code),
  }),

  urgentCheck: catChild.extend({
    signs: codes.min(1, 'Tick at least one sign.'),
    createdAt: timestamp,
  }),
};

export const RECORD_TYPES = Object.keys(recordSchemas);
export const CHILD_TYPES = RECORD_TYPES.filter((type) => type !== 'cat');

export function photoKeysOf(record) {
  return record.photoKeys ?? (record.photoKey ? [record.photoKey] : []);
}

/** The first thing wrong with a refused value, as one line that names the field. */
export function describeIssue({ issues: [{ path, message }] }) {
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}
