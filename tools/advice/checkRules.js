import { SEVERITIES } from '../../src/advice/buildReport.js';
import { FACT_VALUES, OPERATORS } from '../../src/advice/facts.js';
import { PLACEHOLDER, PLACEHOLDERS } from '../../src/advice/wording.js';
import { faultsIn } from './faults.js';
import { factsOf, libraryOf } from './profiles.js';
import { FILLED_FIELDS, operationsIn, variantsOf } from './rules.js';

const isLiteral = (operand) => operand === null || typeof operand !== 'object';

function valuesByFact(content) {
  const column = (file, field) => content[file].items.flatMap((row) => row[field]);
  return {
    ...FACT_VALUES,
    breedCode: column('breeds', 'code'),
    breedRisks: column('breeds', 'adviceCodes'),
    plantRisks: column('plants', 'adviceCode'),
    gravePlantRisks: column('plants', 'adviceCode'),
    cleaners: column('cleaners', 'code'),
    cleanerRisks: column('cleaners', 'adviceCode'),
  };
}

/** Unknown operators, facts, values and placeholders, and scores out of bounds. */
export function checkRules(content) {
  const facts = factsOf({}, libraryOf(content));
  const values = valuesByFact(content);
  const canBe = (fact, value) =>
    values[fact]?.includes(value) ?? typeof value === typeof facts[fact];

  function* faultsOfRule(rule) {
    for (const [operator, operands] of operationsIn(rule)) {
      if (!OPERATORS.includes(operator)) yield `"${operator}" is not an operator`;
      if (operator === 'var' && !Object.hasOwn(facts, operands[0]))
        yield `"${operands[0]}" is not a fact`;

      const fact = operands.find((operand) => Object.hasOwn(facts, operand?.var))?.var;
      for (const value of fact ? operands.flat().filter(isLiteral) : []) {
        if (!canBe(fact, value)) yield `${fact} is never ${JSON.stringify(value)}`;
      }
    }
  }

  return faultsIn(content, 'advice', function* (item) {
    const { maxBase } = SEVERITIES[item.severity];
    if (item.baseScore > maxBase) yield ['baseScore', `is at most ${maxBase} for ${item.severity}`];
    for (const message of faultsOfRule(item.condition)) yield ['condition', message];

    for (const field of FILLED_FIELDS) {
      for (const { when, text } of variantsOf(item[field])) {
        for (const message of faultsOfRule(when)) yield [field, message];
        for (const [whole, name] of text.matchAll(PLACEHOLDER)) {
          if (!Object.hasOwn(PLACEHOLDERS, name)) yield [field, `${whole} is not a placeholder`];
        }
      }
    }
  });
}
