import { buildReport } from '../../src/advice/buildReport.js';
import { shiftDays, shiftMonths } from '../../src/utils/days.js';
import { instantOn } from '../../src/utils/moments.js';
import { engineInput } from '../../tools/advice/profiles.js';

export const { today: TODAY } = engineInput({});

export const aged = (months) => ({ birthDate: shiftMonths(TODAY, -months) });

/** Entries from `[daysAgo, kg]` pairs. */
export const weighed = (...pairs) => ({
  weights: pairs.map(([days, kg]) => ({ kg, measuredOn: shiftDays(TODAY, -days) })),
});

/** The report for a plain three-year-old, with `changes` to its profile, weights or checks. */
export const reportOn = (changes, more) =>
  buildReport({ ...engineInput(changes), locale: 'en-GB', ...more });

export const active = ({ open, queued }) => [...open, ...queued];
export const itemOn = (code, ...input) =>
  active(reportOn(...input)).find(({ adviceCode }) => adviceCode === code);

export const closedDaysAgo = (days, { adviceCode, covers }, time = '12:00') => ({
  adviceCode,
  covers,
  state: 'done',
  closedAt: instantOn(shiftDays(TODAY, -days), time).toISOString(),
});
