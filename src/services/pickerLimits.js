import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

/** Limits are whole days, and never cross: the system's picker throws when they do. */
export function pickerLimits({ mode, minimumDate, maximumDate }) {
  if (mode !== 'date') return {};
  const first = minimumDate ? startOfDay(minimumDate) : undefined;
  const last = maximumDate ? endOfDay(maximumDate) : undefined;
  return { minimumDate: first > last ? undefined : first, maximumDate: last };
}
