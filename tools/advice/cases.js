import { describeIssue, fields, recordSchemas } from '@forewhisker/schema';
import { z } from 'zod/v3';

import { LIFE_STAGES } from '../../src/advice/lifeStage.js';
import { dayOf } from '../../src/utils/days.js';
import { parseDay } from '../../src/utils/parseDay.js';
import { parseWeight } from '../../src/utils/parseWeight.js';
import { WEIGHT_UNITS } from '../../src/utils/weightUnits.js';
import { readJson } from './files.js';
import { InputError } from './InputError.js';

const { cat, weight, recommendation } = recordSchemas;

/** Lets a value be text as an owner would type it, read by one of the forms' parsers. */
const typed = (parse, schema) =>
  z.preprocess((input, context) => {
    const { value, error } = typeof input === 'string' ? parse(input) : { value: input };
    if (error)
      context.addIssue({
        code: 'custom',
        message: `${JSON.stringify(input.slice(0, 40))}: ${error}`,
        fatal: true,
      });
    return value;
  }, schema);

const day = typed((text) => parseDay(text, dayOf(Date.now()), 'en-GB'), fields.day);
const word = (schema) => typed((text) => ({ value: text.trim().toLowerCase() }), schema);
const code = word(fields.code);
const codes = z.array(code);
// RFC 3339 allows a space in place of the T between date and time.
const timestamp = typed((text) => ({ value: text.trim().replace(' ', 'T') }), fields.timestamp);

const CASE = z
  .object({
    name: z.string().trim(),
    today: day,
    unit: word(z.enum(WEIGHT_UNITS).default('kg')),
    cat: z.object({
      ...cat.pick({ name: true, birthDateEstimated: true, waterBowls: true, hasFountain: true })
        .shape,
      ...Object.fromEntries(
        ['sex', 'neutered', 'diet', 'living'].map((name) => [name, word(cat.shape[name])]),
      ),
      birthDate: day,
      breedCode: code,
      plants: codes,
      cleaners: codes,
    }),
    weights: z.array(
      z.object({
        kg: typed((text) => parseWeight(text, 'kg', 'en-GB'), weight.shape.kg),
        measuredOn: day,
      }),
    ),
    closed: z
      .array(
        z.object({
          adviceCode: code,
          state: word(recommendation.shape.state),
          closedAt: timestamp,
          covers: codes.default([]),
        }),
      )
      .default([]),
    checks: z.array(z.object({ id: code, signs: codes.min(1), createdAt: timestamp })).default([]),
    expect: z
      .strictObject({
        lifeStage: word(z.enum(LIFE_STAGES)),
        first: code,
        open: codes,
        has: codes,
        lacks: codes,
      })
      .partial()
      .default({}),
  })
  .refine(({ cat: { birthDate }, today }) => birthDate <= today, {
    path: ['cat', 'birthDate'],
    message: 'This is after today.',
  });

/** The cases in a preview file, each ready for the engine. */
export function readCases(path) {
  const cases = readJson(path);
  if (!Array.isArray(cases)) throw new InputError(`${path} must hold a list of cases.`);
  return cases.map((one, index) => {
    const { data, error } = CASE.safeParse(one);
    if (error) throw new InputError(`${path}: case ${index + 1}: ${describeIssue(error)}`);
    return data;
  });
}
