import { buildReport } from '../../src/advice/buildReport.js';
import { faultsIn } from './faults.js';
import { choicesFor, engineInput, factsOf, libraryOf } from './profiles.js';
import { FILLED_FIELDS, operationsIn } from './rules.js';

const GAP = /undefined|NaN|^ | [ .,]/;

function* combinations([first, ...rest]) {
  if (!first) {
    yield {};
    return;
  }
  const [field, values] = first;
  for (const others of combinations(rest)) {
    for (const value of values) yield { ...others, [field]: value };
  }
}

/** For each field that bears on a condition, one value for each way in which it can. */
function choicesThatMatter(item, library) {
  const operations = [...operationsIn(item.condition)];
  const used = [
    'lifeStage',
    ...operations.flatMap(([operator, [fact]]) => (operator === 'var' ? fact : [])),
  ];
  const numbers = operations.flatMap(([, operands]) => operands.flat().filter(Number.isFinite));

  return Object.entries(choicesFor(library, numbers)).flatMap(([field, values]) => {
    const effectOf = (value) => JSON.stringify(factsOf({ [field]: value }, library), used);
    const distinct = new Map(values.map((value) => [effectOf(value), value]));
    return distinct.size > 1 ? [[field, [...distinct.values()]]] : [];
  });
}

/** Items that no profile reaches, urgency without a sign, and text that cannot be filled in. */
export function checkReach(content) {
  const library = libraryOf(content);
  const blank = Object.fromEntries(FILLED_FIELDS.map((field) => [field, '']));
  const barest = Object.entries(choicesFor(library, [])).map(([field, [value]]) => ({
    [field]: value,
  }));

  return faultsIn(content, 'advice', function* (item) {
    function matchOn(profile, texts) {
      const advice = new Map([[item.code, { ...item, ...blank, ...texts }]]);
      return buildReport(engineInput(profile), { ...library, advice }).matches[0];
    }
    function hasGap(profile, field) {
      try {
        return GAP.test(matchOn(profile, { [field]: item[field] })?.[field] ?? '');
      } catch {
        return true;
      }
    }

    const reaching = [...combinations(choicesThatMatter(item, library))].filter((profile) =>
      matchOn(profile),
    );
    if (reaching.length === 0) yield ['condition', 'no profile can reach this item'];
    if (item.severity === 'urgent' && reaching.some((profile) => !profile.checks?.length)) {
      yield ['severity', 'only a ticked sign may make an item urgent'];
    }

    const trials = reaching.flatMap((profile) => barest.map((bare) => ({ ...profile, ...bare })));
    for (const field of FILLED_FIELDS) {
      if (trials.some((profile) => hasGap(profile, field))) {
        yield [field, 'uses a placeholder that some matching cats have no value for'];
      }
    }
  });
}
