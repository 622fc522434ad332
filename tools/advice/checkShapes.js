import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json' with { type: 'json' };
import { fields, LIMITS, REPEATS } from '@forewhisker/schema';
import { z } from 'zod/v3';

import { SEVERITIES } from '../../src/advice/buildReport.js';
import { COVERS } from '../../src/advice/covers.js';
import { LIFE_STAGES } from '../../src/advice/lifeStage.js';

const TOPICS = ['urgent', 'water', 'weight', 'plants', 'cleaners', 'breed', 'care', 'diet'];

const { code } = fields;
const line = (max) => z.string().trim().min(1, 'is empty').max(max, `is over ${max} characters`);
const names = z.array(line(80));
const version = z.number().int().positive();
const icon = z
  .string()
  .refine((name) => Object.hasOwn(glyphs, name), 'is not a MaterialCommunityIcons name');
const rule = z.union([z.literal(true), z.record(z.unknown())], {
  message: 'must be true or a JsonLogic rule',
});
const kg = z.number().min(LIMITS.minKg).max(LIMITS.maxKg);
const range = z.tuple([kg, kg]).refine(([lowest, highest]) => lowest < highest, 'must rise');

const wording = (max) =>
  z.union(
    [
      line(max),
      z
        .array(z.strictObject({ when: rule.optional(), text: line(max) }))
        .refine(
          (list) => list.findIndex(({ when }) => !when) === Math.max(0, list.length - 1),
          'needs a "when" on every text but the last',
        ),
    ],
    { message: 'must be a text, or a list of { when, text }' },
  );

const table = (item, more) =>
  z.strictObject({ version, items: z.array(z.strictObject({ code, ...item })), ...more });

const SHAPES = {
  advice: table({
    version,
    title: line(32),
    topic: z.enum(TOPICS),
    icon,
    severity: z.enum(Object.keys(SEVERITIES)),
    baseScore: z.number().int().min(0),
    lifeStages: z.array(z.enum(LIFE_STAGES)).min(1, 'needs at least one stage'),
    condition: rule,
    covers: z.enum(Object.keys(COVERS)).optional(),
    action: wording(80),
    reason: wording(100),
    mechanism: wording(450),
    tips: z.array(line(120)).min(1).max(3),
    watchFor: z.array(line(80)).min(1).max(4),
    whenToCall: line(170),
    safetyFacts: line(350).optional(),
    reminder: z
      .strictObject({
        title: line(LIMITS.text),
        inDays: z.number().int().positive(),
        repeat: z.enum(REPEATS),
        every: z.number().int().min(1).max(LIMITS.maxRepeatEvery).optional(),
      })
      .optional(),
    askVet: line(80),
    sources: z.array(code).min(1, 'needs at least one source'),
  }),
  sources: table({ title: line(80), url: z.string().url().startsWith('http') }),
  'urgent-signs': table(
    { group: code, label: line(110), why: line(100), firstAid: line(100).optional() },
    { groups: z.array(z.strictObject({ code, title: line(32), icon })) },
  ),
  plants: table(
    {
      name: line(50),
      botanicalName: line(60),
      unshownNames: names.optional(),
      otherNames: names,
      inSentence: line(50).optional(),
      adviceCode: code.nullable(),
      danger: z.enum(['life-threatening', 'serious', 'mild']).optional(),
      note: line(80).optional(),
    },
    { credit: line(300), commonest: z.array(code).length(12), distinctiveNames: names },
  ),
  cleaners: table({
    name: line(50),
    ingredients: names,
    otherNames: names,
    inSentence: line(50).optional(),
    adviceCode: code.nullable(),
  }),
  breeds: table({
    name: line(50),
    otherNames: names,
    inSentence: line(50),
    idealKg: z.strictObject({ female: range, male: range }),
    ceilingKg: kg.nullable(),
    adviceCodes: z.array(code),
    note: line(80).optional(),
  }),
};

/** Missing, unknown and mistyped fields, and over-long lines. */
export function checkShapes(content) {
  return Object.entries(SHAPES).flatMap(([file, shape]) =>
    (shape.safeParse(content[file]).error?.issues ?? []).map(({ path, message, keys = [] }) => {
      const [list, index, ...rest] = path;
      return list === 'items'
        ? {
            file,
            item: content[file].items[index].code ?? `item ${index + 1}`,
            field: [...rest, ...keys].join('.'),
            message,
          }
        : { file, item: 'the file', field: [...path, ...keys].join('.'), message };
    }),
  );
}
