import { isAlsoDescription } from './labelWords.js';
import { FIT, coversQuery, liesInside } from './matches.js';
import { reassures } from './reassurance.js';

const isFinished = (match) => match.fit < FIT.beginning;

/** The places that a match takes, weightiest first. Lower is better. */
function standingOf(match, matches, words) {
  const { name, fit, from, to } = match;
  const isPart = !coversQuery(match, words);
  const isDescription =
    isPart &&
    words.slice(from, to).every(isAlsoDescription) &&
    matches.some((other) => isFinished(other) && (other.to <= from || to <= other.from));
  const isInsideAnother = isPart && matches.some((other) => liesInside(match, other));
  return [
    !isPart && fit === FIT.whole ? 0 : 1,
    isDescription ? 1 : 0,
    reassures(match) ? 1 : 0,
    isInsideAnother ? 1 : 0,
    // A shared name goes in order of danger. A half-typed one goes by what was likely meant.
    isFinished(match) ? -name.entry.priority : 1,
    name.isShown ? 0 : 1,
    fit,
    from,
    name.order,
  ];
}

function byStanding({ standing: a }, { standing: b }) {
  for (let at = 0; at < a.length; at++) {
    if (a[at] !== b[at]) return a[at] - b[at];
  }
  return 0;
}

/** Each matched row once, best first. */
export function rankRows(matches, words) {
  const best = new Map();
  for (const match of matches) {
    const placed = { name: match.name, standing: standingOf(match, matches, words) };
    const rival = best.get(match.name.entry);
    if (!rival || byStanding(placed, rival) < 0) best.set(match.name.entry, placed);
  }
  return [...best.values()].sort(byStanding).map(({ name }) => ({
    ...name.entry.row,
    matchedName: name.isShown ? undefined : name.text,
  }));
}
