import jsonLogic from 'json-logic-js';

import { compareText } from '../utils/sorting.js';
import { applyClosings } from './covers.js';
import { readFacts } from './facts.js';
import { LIBRARY } from './library.js';
import { signsOf } from './signs.js';
import { readSituation } from './situation.js';
import { fillText } from './wording.js';

const MAX_OPEN = 3;

/** Each `maxBase` stops short of the next bonus, so a lower severity never outranks a higher. */
export const SEVERITIES = {
  urgent: { bonus: 100, maxBase: 99 },
  high: { bonus: 50, maxBase: 49 },
  medium: { bonus: 20, maxBase: 29 },
  low: { bonus: 0, maxBase: 19 },
};

const byRank = (a, b) => b.score - a.score || compareText(a.adviceCode, b.adviceCode);

function recommend(item, facts, situation, closed) {
  const { covers, closedBy } = applyClosings(item, situation, closed);
  const urgent = item.severity === 'urgent';
  const signs = urgent ? signsOf(situation.checks.filter(({ id }) => covers.includes(id))) : [];
  const subject = { covers, signs };
  return {
    item,
    adviceCode: item.code,
    state: closedBy[0]?.state ?? 'queued',
    severity: item.severity,
    score: item.baseScore + SEVERITIES[item.severity].bonus,
    urgent,
    title: item.title,
    action: fillText(item.action, facts, situation, subject),
    reason: fillText(item.reason, facts, situation, subject),
    mechanism: fillText(item.mechanism, facts, situation, subject),
    covers,
    signs,
    closedBy,
  };
}

/**
 * The whole engine, as a pure function of one cat's records and the day. `closed` holds its done
 * and dismissed recommendations; `unit` and `locale` shape only the figures in the text.
 *
 * `matches` is every item that applies, in rank order; `open` and `queued` are those not closed.
 */
export function buildReport(
  { cat, weights, closed = [], checks = [], today, unit = 'kg', locale },
  library = LIBRARY,
) {
  const situation = readSituation({ cat, weights, checks, today, unit, locale }, library);
  const facts = readFacts(situation);

  const matches = [];
  for (const item of library.advice.values()) {
    if (item.lifeStages.includes(facts.lifeStage) && jsonLogic.apply(item.condition, facts)) {
      matches.push(recommend(item, facts, situation, closed));
    }
  }
  matches.sort(byRank);

  const queued = matches.filter(({ state }) => state === 'queued');
  const open = queued.splice(0, MAX_OPEN);
  for (const recommendation of open) recommendation.state = 'open';

  return {
    lifeStage: facts.lifeStage,
    evaluatedOn: today,
    latestWeight: situation.trend.latest,
    matches,
    open,
    queued,
  };
}
