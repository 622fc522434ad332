import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';

const DAY_MS = 24 * 60 * 60 * 1000;

export const PERIODS = {
  weekly: { unit: 'week', add: addWeeks, days: 7 },
  monthly: { unit: 'month', add: addMonths, days: 30.44 },
  yearly: { unit: 'year', add: addYears, days: 365.25 },
};

/**
 * A reminder's first occurrence after an instant, in milliseconds, or undefined if it has none.
 * Each is counted from the first date on the local clock, so 31 January leads to 28 February and
 * then to 31 March, and 08:00 stays 08:00 when the clocks change.
 */
export function occurrenceAfter({ dueAt, repeat, every }, after) {
  const first = Date.parse(dueAt);
  if (first > after) return first;
  const period = PERIODS[repeat];
  if (!period) return undefined;

  const occurrence = (count) => period.add(first, count * every).getTime();
  let count = Math.max(1, Math.floor((after - first) / (period.days * every * DAY_MS)) - 1);
  while (occurrence(count) <= after) count += 1;
  return occurrence(count);
}

/** Reminders with the time that each is next due, soonest first. A past one-off stays due. */
export function byNextDue(reminders, now) {
  return reminders
    .map((reminder) => {
      const next = occurrenceAfter(reminder, now);
      return { reminder, due: next ?? Date.parse(reminder.dueAt), isDue: next === undefined };
    })
    .sort((a, b) => a.due - b.due);
}

/** "Once", "Every week", "Every 3 months". */
export function describeRepeat({ repeat, every }) {
  const unit = PERIODS[repeat]?.unit;
  if (!unit) return 'Once';
  return every === 1 ? `Every ${unit}` : `Every ${every} ${unit}s`;
}
