import { daysBetween, shiftDays } from '../utils/days.js';
import { compareText } from '../utils/sorting.js';
import { toGrams } from '../utils/weightUnits.js';

const GAIN_WINDOW_DAYS = 90;
const LOSS_WINDOW_DAYS = 365;
const GROWTH_GAP_DAYS = 7;

const NO_CHANGE = { grams: 0, percent: 0, days: 0 };

/** Oldest first; within a day, in the order saved. */
export function compareEntries(a, b) {
  return (
    compareText(a.measuredOn, b.measuredOn) ||
    compareText(a.createdAt ?? '', b.createdAt ?? '') ||
    compareText(a.id, b.id)
  );
}

/** The entry that counts on each day, which is the one saved last. In no particular order. */
export function dailyEntries(weights) {
  const byDay = new Map();
  for (const entry of weights) {
    const rival = byDay.get(entry.measuredOn);
    if (!rival || compareEntries(entry, rival) >= 0) byDay.set(entry.measuredOn, entry);
  }
  return [...byDay.values()];
}

export function changeBetween(from, to) {
  if (!from) return NO_CHANGE;
  const grams = toGrams(to.kg) - toGrams(from.kg);
  return {
    from,
    to,
    grams,
    percent: (grams * 100) / toGrams(from.kg),
    days: daysBetween(from.measuredOn, to.measuredOn),
  };
}

function best(entries, counts, beats) {
  let winner;
  for (const entry of entries) {
    if (counts(entry.measuredOn) && (!winner || beats(entry, winner))) winner = entry;
  }
  return winner;
}

const later = (a, b) => a.measuredOn > b.measuredOn;
const earlier = (a, b) => a.measuredOn < b.measuredOn;
const heavier = (a, b) => a.kg > b.kg || (a.kg === b.kg && later(a, b));

/** The latest entry, and how it compares with the earlier one that each weight rule looks at. */
export function weightTrend(weights, today) {
  const entries = dailyEntries(weights);
  // A phone further east may already be on tomorrow. Anything later comes from a wrong clock.
  const tomorrow = shiftDays(today, 1);
  const latest = best(entries, (day) => day <= tomorrow, later);
  if (!latest) return { latest, gain: NO_CHANGE, loss: NO_CHANGE, growth: NO_CHANGE };

  const since = (start) => (day) => day >= start && day < latest.measuredOn;
  const until = (end) => (day) => day <= end;
  const changeFrom = (counts, beats) => changeBetween(best(entries, counts, beats), latest);
  return {
    latest,
    gain: changeFrom(since(shiftDays(today, -GAIN_WINDOW_DAYS)), earlier),
    loss: changeFrom(since(shiftDays(latest.measuredOn, -LOSS_WINDOW_DAYS)), heavier),
    growth: changeFrom(until(shiftDays(latest.measuredOn, -GROWTH_GAP_DAYS)), later),
  };
}
