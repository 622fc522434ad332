import { dayOf, daysBetween, shiftDays } from '../utils/days.js';
import { toGrams } from '../utils/weightUnits.js';

const HIDDEN_DAYS = 180;
const LOSS_STEP_PERCENT = 5;

const codesLeadingTo = (item, rows) =>
  rows.filter((row) => row.adviceCode === item.code).map((row) => row.code);

/**
 * What an item is about, for the items whose `covers` names one of these. Closing an item hides
 * only what it was about then, so a new hazard, check or loss brings it back.
 */
export const COVERS = {
  plants: (item, { plants }) => codesLeadingTo(item, plants),
  cleaners: (item, { cleaners }) => codesLeadingTo(item, cleaners),
  urgentChecks: (_item, { checks }) => checks.map((check) => check.id),
  lossSteps: (_item, { trend }) =>
    Array.from(
      { length: Math.floor(-trend.loss.percent / LOSS_STEP_PERCENT) },
      (_, step) => `${(step + 1) * LOSS_STEP_PERCENT}`,
    ),
  latestWeight: (_item, { trend: { latest } }) =>
    latest ? [`${latest.measuredOn}:${toGrams(latest.kg)}`] : [],
};

/** The day on which a closed item may come back. */
export function returnsOn(closing) {
  return shiftDays(dayOf(closing.closedAt), HIDDEN_DAYS + 1);
}

/**
 * Sets a matching item against the cat's closed recommendations. `covers` is what it has left to
 * say or, when `closedBy` lists the records that hide it, all that it would say.
 */
export function applyClosings(item, situation, closed) {
  const subjects = item.covers ? COVERS[item.covers](item, situation) : [];
  const inForce = closed.filter(
    (closing) =>
      closing.adviceCode === item.code &&
      // An urgent check is one event: once dealt with, it never returns.
      (item.severity === 'urgent' ||
        daysBetween(dayOf(closing.closedAt), situation.today) <= HIDDEN_DAYS),
  );
  if (inForce.length === 0) return { covers: subjects, closedBy: inForce };

  const hidden = new Set(inForce.flatMap((closing) => closing.covers));
  const fresh = subjects.filter((subject) => !hidden.has(subject));
  return fresh.length > 0
    ? { covers: fresh, closedBy: [] }
    : { covers: subjects, closedBy: inForce };
}

/** The records to delete to reopen one: two phones may each have closed the same thing. */
export function closingsLike(closing, closed) {
  return closed.filter(
    (other) =>
      other.adviceCode === closing.adviceCode &&
      (closing.covers.length === 0 || other.covers.some((code) => closing.covers.includes(code))),
  );
}
