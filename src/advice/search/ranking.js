import { FIT, coversQuery, liesInside } from './matches.js';
import { reassures } from './reassurance.js';

/** The places that a match takes, weightiest first. Lower is better. */
function standingOf(match, matches, words) {
  const { name, fit, from } = match;
  const isFull = coversQuery(match, words);
  const isFinished = fit < FIT.beginning;
  return [
    isFull && fit === FIT.whole ? 0 : 1,
    reassures(match) ? 1 : 0,
    !isFull && matches.some((other) => liesInside(match, other)) ? 1 : 0,
    // A shared name goes in order of danger. A half-typed one goes by what was likely meant.
    isFinished ? -name.entry.priority : 1,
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
