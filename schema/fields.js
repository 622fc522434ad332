import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod/v3';

import { LIMITS } from './limits.js';

// PostgreSQL cannot hold NUL or half of a surrogate pair, so neither could come back as typed.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

// One visible character can be any number of code units, which would make a length limit no limit
// on size. The longest emoji sequences take 15.
const UNITS_PER_CHARACTER = 16;

const fitsIn = (max) => (value) =>
  value.length <= max ||
  (value.length <= max * UNITS_PER_CHARACTER && countGraphemes(value) <= max);

/** An owner's text: trimmed, otherwise as typed, and counted as people count characters. */
export function text(max, { missing } = {}) {
  return z
    .string()
    .trim()
    .min(missing ? 1 : 0, missing)
    .refine(fitsIn(max), `Use at most ${max} characters.`)
    .refine((value) => !UNSTORABLE.test(value), 'This holds a character that cannot be saved.');
}

export function choice(values, message) {
  return z.enum(values, { errorMap: () => ({ message }) });
}

export const id = z.string().uuid().toLowerCase();

const inKnownYears = z.string().regex(/^(19|2\d)/, 'Use a year from 1900 to 2999.');

/** A calendar day, `YYYY-MM-DD`. It never passes through a time zone. */
export const day = z.string().date('This is not a day in the calendar.').pipe(inKnownYears);

/** An instant, normalised to UTC with milliseconds so that two of them compare as strings. */
export const timestamp = z
  .string()
  .datetime({ offset: true })
  .refine((value) => !Number.isNaN(Date.parse(value)), 'This is not a time in the calendar.')
  .transform((value) => new Date(value).toISOString())
  .pipe(inKnownYears);

/** A key into the bundled content. Only its form is checked: a newer app may know more codes. */
export const code = z.string().regex(/^[\w.:-]{1,80}$/, 'This is not a code.');

export const codes = z.array(code).max(LIMITS.codes);

/** A field that may be left out, and is then stored as null. */
export const orNull = (schema) => schema.nullable().default(null);
