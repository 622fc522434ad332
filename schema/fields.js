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

const SUPPORTED_YEAR_PATTERN = /^(19|2\d)/;
// Compiled once: `z.string().datetime()` compiles this pattern again for every value.
const TIMESTAMP_PATTERN = z.datetimeRegex({ offset: true });
const NORMALISED_SUFFIX_PATTERN = /\.\d{3}Z$/;

/** A calendar day, `YYYY-MM-DD`. It never passes through a time zone. */
export const day = z
  .string()
  .date('This is not a day in the calendar.')
  .regex(SUPPORTED_YEAR_PATTERN, 'Use a year from 1900 to 2999.');

function normaliseTimestamp(value, context) {
  // `toJSON` returns null for an invalid date, such as one with an offset of +99:99.
  const normalised = NORMALISED_SUFFIX_PATTERN.test(value) ? value : new Date(value).toJSON();
  if (normalised !== null && SUPPORTED_YEAR_PATTERN.test(normalised)) return normalised;
  context.addIssue({ code: 'custom', message: 'Use a valid time in a year from 1900 to 2999.' });
  return z.NEVER;
}

/** An instant, normalised to UTC with milliseconds so that two of them compare as strings. */
export const timestamp = z
  .string()
  .regex(TIMESTAMP_PATTERN, 'Expected an ISO 8601 timestamp with a UTC offset.')
  .transform(normaliseTimestamp);

/** A key into the bundled content. Only its form is checked: a newer app may know more codes. */
export const code = z.string().regex(/^[\w.:-]{1,80}$/, 'This is not a code.');

export const codes = z.array(code).max(LIMITS.codes);

/** A field that may be left out, and is then stored as null. */
export const orNull = (schema) => schema.nullable().default(null);
