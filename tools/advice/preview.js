import { resolve } from 'node:path';

import { UNSURE } from '@forewhisker/schema';

import { buildReport } from '../../src/advice/buildReport.js';
import { BREEDS, CLEANERS, PLANTS, SIGNS } from '../../src/advice/library.js';
import { readCases } from './cases.js';
import { InputError } from './InputError.js';

const SHOWN = [
  'adviceCode',
  'state',
  'severity',
  'score',
  'urgent',
  'title',
  'action',
  'reason',
  'mechanism',
];

/** How a report departs from a case's `expect`. */
function findUnmetExpectations({ lifeStage, open, queued }, expect) {
  const openCodes = open.map(({ adviceCode }) => adviceCode);
  const codes = [...openCodes, ...queued.map(({ adviceCode }) => adviceCode)];
  const found = { lifeStage, first: codes[0], open: openCodes };
  return [
    ...Object.keys(found)
      .filter((key) => expect[key] && String(expect[key]) !== String(found[key]))
      .map((key) => `${key} to be ${expect[key]}`),
    ...(expect.has ?? []).filter((code) => !codes.includes(code)).map((code) => `to find ${code}`),
    ...(expect.lacks ?? []).filter((code) => codes.includes(code)).map((code) => `no ${code}`),
  ];
}

// The engine passes over a code that it does not know, which would hide a typing slip here.
function unknownCodes({ cat, checks }) {
  const unknown = (codes, table) => codes.filter((code) => code !== UNSURE && !table.has(code));
  return [
    ...unknown([cat.breedCode], BREEDS),
    ...unknown(cat.plants, PLANTS),
    ...unknown(cat.cleaners, CLEANERS),
    ...checks.flatMap(({ signs }) => unknown(signs, SIGNS)),
  ];
}

function describe({ name, lifeStage, recommendations }) {
  const lines = recommendations.map((one, index) => {
    const heading = `${index + 1}. ${one.title} (${one.adviceCode}, ${one.severity}, ${one.score})`;
    if (one.state === 'queued') return `${heading}: waiting`;
    return `${heading}\n   Do:  ${one.action}\n   Why: ${one.reason}\n   How: ${one.mechanism}`;
  });
  return [`# ${name} (${lifeStage})`, ...lines].join('\n');
}

export function preview(args) {
  if (args.length !== 1) throw new InputError('Give one file of cases: preview FILE');
  let hasFaults = false;

  // npm runs a script from the project's root, and keeps where the editor was in INIT_CWD.
  const data = readCases(resolve(process.env.INIT_CWD ?? '', args[0])).map((one) => {
    const report = buildReport({ ...one, locale: 'en-GB' });
    for (const code of unknownCodes(one))
      console.error(`${one.name}: "${code}" is not in the library`);
    for (const unmet of findUnmetExpectations(report, one.expect)) {
      console.error(`${one.name}: expected ${unmet}`);
      hasFaults = true;
    }
    return {
      name: one.name,
      lifeStage: report.lifeStage,
      recommendations: [...report.open, ...report.queued].map((found) =>
        Object.fromEntries(SHOWN.map((key) => [key, found[key]])),
      ),
    };
  });
  return { data, text: () => data.map(describe).join('\n\n'), hasFaults };
}
